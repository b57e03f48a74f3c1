package telemetry_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/telemetry"
	"kinbell.app/server/internal/wearer"
)

func getPastTime(seconds int) time.Time {
	return apptest.StartTime.Add(-time.Duration(seconds) * time.Second)
}

func waitForLockWaiter(t *testing.T, server *apptest.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		return server.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, 10*time.Second, 5*time.Millisecond)
}

func TestWrite_FailingRecordDoesNotFailOthers(t *testing.T) {
	server := apptest.StartServer(t)
	circles := []*apptest.Circle{server.CreateCircle(), server.CreateCircle()}
	server.ExecSQL("ALTER TABLE vitals_reports ADD CHECK (battery_pct <> 60)")

	statuses := apptest.RunConcurrently(40, func(index int) int {
		return circles[index%2].PostVitalsRecord(40+index, false, getPastTime(index)).Status
	})

	for index, status := range statuses {
		if index == 20 {
			require.Equal(t, http.StatusInternalServerError, status)
		} else {
			require.Equal(t, http.StatusOK, status, "record %d", index)
		}
	}
	require.Equal(t, 39, server.CountRows("vitals_reports"))
}

func TestWrite_ConcurrentLowReportsOnTwoInstancesGiveOnePush(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	instances := []*apptest.Server{server, server.StartInstance()}

	for _, response := range apptest.RunConcurrently(40, func(index int) apptest.Response {
		return instances[index%2].PostRecord(circle.IMEI, "vitals", createPayload("vitals", apptest.JSON{"batteryPct": 12, "at": getPastTime(index)}))
	}) {
		response.RequireSuccess()
	}

	instances[1].DrainOutbox()
	require.Equal(t, 40, server.CountRows("vitals_reports"))
	require.Len(t, server.ListPushes(push.TypeBatteryLow), 1)
}

func TestWrite_LockedWearerDoesNotBlockAnotherSOS(t *testing.T) {
	server := apptest.StartServer(t)
	lockedCircle, otherCircle := server.CreateCircle(), server.CreateCircle()
	circles := []*apptest.Circle{lockedCircle, otherCircle}
	responses := make(chan []apptest.Response, 1)

	require.NoError(t, server.DB.Transact(t.Context(), func(tx *postgres.Tx) error {
		if _, err := wearer.Lock(t.Context(), tx, lockedCircle.ID); err != nil {
			return err
		}
		go func() {
			responses <- apptest.RunConcurrently(40, func(index int) apptest.Response {
				return circles[index%2].PostVitalsRecord(80, false, getPastTime(index))
			})
		}()
		waitForLockWaiter(t, server)
		otherCircle.PostSOSRecord()
		return nil
	}))

	for _, response := range <-responses {
		response.RequireSuccess()
	}
	require.Equal(t, 40, server.CountRows("vitals_reports"))
}

func TestWrite_FullQueueIsRefusedAtOnce(t *testing.T) {
	stoppedWriter := telemetry.NewWriter(infra.Dependencies{}, nil, nil)
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	record := telemetry.Record{IMEI: fake.CreateIMEI(1), Report: &telemetry.Report{}}
	for range 2000 {
		require.ErrorIs(t, stoppedWriter.Write(cancelledCtx, record), context.Canceled)
	}

	err := stoppedWriter.Write(t.Context(), record)

	require.True(t, apperror.HasCode(err, api.ErrorCodeUnavailable), "got %v", err)
}
