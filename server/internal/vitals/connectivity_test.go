package vitals_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/push"
)

func TestConnectivity_OneOfflinePushAcrossInstancesAndRestart(t *testing.T) {
	f := startFixture(t)
	instances := []*apptest.Server{f.Server, f.StartInstance()}
	f.postLevels(time.Minute, false, 80)

	f.Clock.Advance(61 * time.Minute)
	for _, err := range apptest.RunConcurrently(2, func(index int) error { return instances[index].App.RunDueJobs(t.Context()) }) {
		require.NoError(t, err)
	}
	f.Restart()
	f.AdvanceClock(2 * time.Hour)

	require.Len(t, f.ListPushes(push.TypeWatchOffline), 1)
	require.True(t, f.getVitals().IsOffline)
}

func TestConnectivity_AnyRecordTypePostponesTheOutage(t *testing.T) {
	f := startFixture(t)
	f.AdvanceClock(30 * time.Minute)
	f.circle.PostLocationRecord(41.88, -87.63, f.Clock.Now()).RequireSuccess()

	f.AdvanceClock(59 * time.Minute)
	require.Empty(t, f.ListPushes(push.TypeWatchOffline))
	require.False(t, f.getVitals().IsOffline)

	f.AdvanceClock(2 * time.Minute)
	require.Len(t, f.ListPushes(push.TypeWatchOffline), 1)
}

func TestConnectivity_EachOutageHasOneOfflineAndOneOnlinePush(t *testing.T) {
	f := startFixture(t)
	for outageCount := 1; outageCount <= 2; outageCount++ {
		f.AdvanceClock(61 * time.Minute)
		f.postLevels(time.Minute, false, 80, 79)
		f.AdvanceClock(0)

		require.Len(t, f.ListPushes(push.TypeWatchOffline), outageCount)
		require.Len(t, f.ListPushes(push.TypeWatchOnline), outageCount)
	}
}

func TestConnectivity_UnsentOfflinePushIsCancelledWhenTheWatchIsBack(t *testing.T) {
	f := startFixture(t)
	f.Pushes.Intercept(func(context.Context, fake.Push) error { return errors.New("the relay is unreachable") })
	f.AdvanceClock(61 * time.Minute)
	f.Pushes.Intercept(nil)

	f.postLevels(0, false, 80)
	f.AdvanceClock(0)
	f.AdvanceClock(time.Minute)

	require.Len(t, f.ListPushes(push.TypeWatchOnline), 1)
	require.Empty(t, f.ListPushes(push.TypeWatchOffline))
}

func TestConnectivity_OldBufferedRecordDoesNotEndAnOutage(t *testing.T) {
	f := startFixture(t)
	f.AdvanceClock(3 * time.Hour)

	f.circle.PostVitalsRecord(80, false, f.Clock.Now().Add(-61*time.Minute)).RequireSuccess()
	f.AdvanceClock(time.Minute)

	require.Empty(t, f.ListPushes(push.TypeWatchOnline))
	require.Len(t, f.ListPushes(push.TypeWatchOffline), 1)
	require.True(t, f.getVitals().IsOffline)
}

func TestConnectivity_DisconnectedWatchCausesNoPush(t *testing.T) {
	f := startFixture(t)
	f.disconnectWatch()

	f.AdvanceClock(2 * time.Hour)

	require.Empty(t, f.ListPushes(push.TypeWatchOffline))
}

func TestConnectivity_OneRunChecksMoreWatchesThanOneBatch(t *testing.T) {
	f := startFixture(t)
	f.ExecSQL(`INSERT INTO wearers (id, name, birth_year, phone, time_zone, watch_imei, paired_at, last_report_at, connectivity_check_at, created_at)
		SELECT gen_random_uuid(), 'Wearer', 1941, '+13125550100', 'UTC', serial::text, $1, $1, $1, $1 FROM generate_series(1, 60) AS serial`, f.Clock.Now())

	f.AdvanceClock(61 * time.Minute)

	require.Equal(t, 61, f.CountRows("wearers WHERE is_offline_notified AND connectivity_check_at IS NULL"))
}
