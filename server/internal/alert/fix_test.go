package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
)

func TestFix_OwnCoordinatesWinOverOtherFixes(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(0), "lat": 41.5, "lng": -87.5})

	circle.PostLocationRecord(42, -88, getTime(-time.Second)).RequireSuccess()

	require.Equal(t, &api.Fix{Lat: 41.5, Lng: -87.5, TakenAt: getTime(0)}, circle.getAlert(alertPath).Fix)
}

func TestFix_NearestEarlierFixIsAttached(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostLocationRecord(41, -87, getTime(-4*time.Minute)).RequireSuccess()
	circle.PostLocationRecord(42, -88, getTime(-2*time.Minute)).RequireSuccess()

	require.Equal(t, getTime(-2*time.Minute), circle.getAlert(circle.PostSOSRecord()).Fix.TakenAt)
}

func TestFix_NearerLaterFixReplacesIt(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostLocationRecord(41, -87, getTime(-2*time.Minute)).RequireSuccess()
	alertPath := circle.PostSOSRecord()
	circle.server.AdvanceClock(20 * time.Second)

	circle.PostLocationRecord(42, -88, getTime(20*time.Second)).RequireSuccess()

	require.Equal(t, getTime(20*time.Second), circle.getAlert(alertPath).Fix.TakenAt)
}

func TestFix_OlderThanFiveMinutesIsOnlyTheLastKnownPosition(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostLocationRecord(41, -87, getTime(-6*time.Minute)).RequireSuccess()

	alert := circle.getAlert(circle.PostSOSRecord())

	require.Nil(t, alert.Fix)
	require.Equal(t, getTime(-6*time.Minute), alert.NewerFix.TakenAt)
}

func TestFix_NewerPositionShowsUntilTheAlertIsResolved(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(0), "lat": 41.5, "lng": -87.5})
	circle.server.AdvanceClock(8 * time.Minute)
	circle.PostLocationRecord(42, -88, getTime(8*time.Minute)).RequireSuccess()
	require.Equal(t, getTime(8*time.Minute), circle.getAlert(alertPath).NewerFix.TakenAt)

	circle.anna.Post(alertPath+"/resolve", nil).RequireSuccess()

	require.Nil(t, circle.getAlert(alertPath).NewerFix)
}

func TestFix_EachPressAsksTheWatchForAFix(t *testing.T) {
	circle := createTestCircle(t)

	circle.PostSOSRecord()
	circle.server.AdvanceClock(time.Second)
	circle.PostSOSRecord()

	require.Len(t, circle.server.ListCommands(command.TypeRequestLocation), 2)
}

func TestFix_IsHiddenWithoutTheLocationRight(t *testing.T) {
	circle := createTestCircle(t)
	circle.SetRights(circle.daniel, apptest.JSON{"location": false})
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(0), "lat": 41.5, "lng": -87.5})

	alert := apptest.Decode[api.Alert](circle.daniel.Get(alertPath))

	require.Equal(t, api.LocationAccessNotPermitted, alert.LocationAccess)
	require.Nil(t, alert.Fix)
	require.Nil(t, alert.NewerFix)
}

func TestFix_IsNotStoredWithSharingOff(t *testing.T) {
	circle := createTestCircle(t)
	circle.SetWatchRights(apptest.JSON{"shareLocation": false})
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(0), "lat": 41.5, "lng": -87.5})

	circle.SetWatchRights(apptest.JSON{"shareLocation": true})

	require.Nil(t, circle.getAlert(alertPath).Fix)
	require.Zero(t, circle.server.CountRows("location_fixes"))
}
