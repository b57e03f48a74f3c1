package alert_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func TestRaise_PushesToEachMemberWithTheAlertsRight(t *testing.T) {
	circle := createTestCircle(t)
	sam := circle.AddMember("Sam Okafor", apptest.JSON{"alerts": false})

	alert := circle.getAlert(circle.PostSOSRecord())

	require.Equal(t, []fake.Push{{
		Token: circle.daniel.PushToken,
		Title: "Emergency: Rose",
		Body:  "Rose pressed the button. Nobody is handling this yet.",
		Data:  push.Data{Type: push.TypeAlertNew, WearerID: &circle.ID, AlertID: &alert.ID},
	}}, circle.daniel.ListPushes(push.TypeAlertNew))
	require.Len(t, circle.anna.ListPushes(push.TypeAlertNew), 1)
	require.Empty(t, sam.ListPushes(push.TypeAlertNew))
}

func TestRaise_HelpPressHasItsOwnTitle(t *testing.T) {
	circle := createTestCircle(t)

	circle.postSOSPayload(apptest.JSON{"kind": "help", "at": getTime(0)})

	require.Equal(t, "Rose asked for help", circle.anna.ListPushes(push.TypeAlertNew)[0].Title)
}

func TestRaise_ConcurrentRetriesGiveOneAlertAndOnePushPerDevice(t *testing.T) {
	circle := createTestCircle(t)

	alertPaths := apptest.RunConcurrently(10, func(int) string { return circle.PostSOSRecord() })

	require.Len(t, slices.Compact(alertPaths), 1)
	require.Equal(t, 1, circle.server.CountRows("alerts"))
	require.Len(t, circle.anna.ListPushes(push.TypeAlertNew), 1)
	require.Len(t, circle.daniel.ListPushes(push.TypeAlertNew), 1)
}

func TestRaise_LaterPressIsAnotherAlert(t *testing.T) {
	circle := createTestCircle(t)
	firstPath := circle.PostSOSRecord()
	circle.server.AdvanceClock(time.Second)

	require.NotEqual(t, firstPath, circle.PostSOSRecord())
	require.Len(t, circle.anna.ListPushes(push.TypeAlertNew), 2)
}

func TestRaise_OtherKindAtTheSameTimeIsAnotherAlert(t *testing.T) {
	circle := createTestCircle(t)

	require.NotEqual(t, circle.postSOSPayload(apptest.JSON{"kind": "help", "at": getTime(0)}), circle.PostSOSRecord())
}

func TestRaise_LateRetryReturnsTheResolvedAlert(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.anna.Post(alertPath+"/resolve", nil).RequireSuccess()
	circle.server.AdvanceClock(time.Hour)

	require.Equal(t, alertPath, circle.postSOSPayload(apptest.JSON{"kind": "emergency", "at": "2027-01-10T09:00:00-06:00"}))
}

func TestRaise_ReplacedTimeIsARetryFor60SecondsOnly(t *testing.T) {
	circle := createTestCircle(t)
	payload := apptest.JSON{"at": "1970-01-01T00:00:00Z"}
	alertPath := circle.postSOSPayload(payload)

	circle.server.AdvanceClock(60 * time.Second)
	require.Equal(t, alertPath, circle.postSOSPayload(payload))

	circle.server.AdvanceClock(time.Second)
	require.NotEqual(t, alertPath, circle.postSOSPayload(payload))
}

func TestRaise_ReplacedTimeNeverRepeatsAResolvedAlert(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.postSOSPayload(nil)
	circle.anna.Post(alertPath+"/resolve", nil).RequireSuccess()

	require.NotEqual(t, alertPath, circle.postSOSPayload(nil))
}

func TestRaise_AnyPayloadAlerts(t *testing.T) {
	payloads := map[string]any{
		"coordinates 0,0":  apptest.JSON{"kind": "emergency", "at": getTime(0), "lat": 0, "lng": 0},
		"out of range":     apptest.JSON{"at": getTime(0), "lat": 91, "lng": 10},
		"latitude only":    apptest.JSON{"at": getTime(0), "lat": 41.9},
		"no time":          apptest.JSON{"kind": "emergency"},
		"dated 1970":       apptest.JSON{"at": "1970-01-01T00:00:00Z"},
		"dated next year":  apptest.JSON{"at": "2028-01-10T15:00:00Z"},
		"unknown kind":     apptest.JSON{"kind": "fall", "at": getTime(0)},
		"wrong JSON types": apptest.JSON{"kind": 7, "at": []int{1}, "lat": "north", "lng": true},
		"NUL in strings":   apptest.JSON{"kind": "\x00", "at": "\x00"},
		"null":             nil,
		"string":           "SOS",
		"array":            []int{1, 2},
	}
	server := apptest.StartServer(t)
	for name, payload := range payloads {
		circle := server.CreateCircle()

		alert := apptest.Decode[api.Alert](circle.Admin.Get(apptest.GetAlertPath(circle.PostRecord("sos", payload))))

		require.Equal(t, api.AlertTypeEmergency, alert.Type, name)
		require.Equal(t, getTime(0), alert.PressedAt, name)
		require.Nil(t, alert.Fix, name)
		require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1, name)
	}
}

func TestRaise_TimelineSaysThatTheTimeWasReplaced(t *testing.T) {
	circle := createTestCircle(t)

	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(5*time.Minute + time.Second)})

	require.Contains(t, circle.listTimelineTexts(alertPath), "The watch sent no usable time, so this is when the alert arrived")
}

func TestRaise_LatePressSaysWhenItWasPressed(t *testing.T) {
	circle := createTestCircle(t)

	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-40 * time.Minute)})

	require.Equal(t, getTime(-40*time.Minute), circle.getAlert(alertPath).PressedAt)
	require.Equal(t, "Rose pressed the button 40 minutes ago (Jan 10, 8:20 AM CST). Nobody is handling this yet.",
		circle.anna.ListPushes(push.TypeAlertNew)[0].Body)
}

func TestRaise_BatteryIsTheLastReportBeforeThePress(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostVitalsRecord(80, false, getTime(-50*time.Minute)).RequireSuccess()
	circle.PostVitalsRecord(78, false, getTime(-20*time.Minute)).RequireSuccess()
	circle.PostVitalsRecord(76, false, getTime(0)).RequireSuccess()

	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-10 * time.Minute)})

	require.Equal(t, new(78), circle.getAlert(alertPath).BatteryPct)
}

func TestRaise_BatteryOlderThanAnHourIsUnknown(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostVitalsRecord(80, false, getTime(-61*time.Minute)).RequireSuccess()

	require.Nil(t, circle.getAlert(circle.PostSOSRecord()).BatteryPct)
}

func TestRaise_UnpairedWatchIsRefusedAndLogged(t *testing.T) {
	server := apptest.StartServer(t)

	server.PostRecord(fake.CreateIMEI(1), "sos", nil).RequireError(http.StatusConflict, api.ErrorCodeWatchNotPaired)

	require.Contains(t, server.GetLogs(), `level=ERROR msg="sos from an unpaired watch"`)
}
