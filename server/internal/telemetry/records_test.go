package telemetry_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
)

var nextYear = apptest.StartTime.AddDate(1, 0, 0)

func getVitals(circle *apptest.Circle) api.Vitals {
	return apptest.Decode[api.Vitals](circle.Admin.Get(circle.Path + "/vitals"))
}

func getFix(circle *apptest.Circle) *api.Fix {
	return apptest.Decode[api.Location](circle.Admin.Get(circle.Path + "/location")).Fix
}

// createPayload returns a valid payload of recordType with overrides applied.
func createPayload(recordType string, overrides apptest.JSON) apptest.JSON {
	payload := map[string]apptest.JSON{
		"vitals":   {"batteryPct": 80, "charging": false, "wifi": true, "cell": true, "bars": 3, "at": apptest.StartTime},
		"location": {"lat": 41.88, "lng": -87.63, "accuracyM": 8, "source": "gps", "takenAt": apptest.StartTime},
	}[recordType]
	maps.Copy(payload, overrides)
	return payload
}

func TestPostRecord_RefusesEachMissingField(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	for _, recordType := range []string{"vitals", "location"} {
		for field := range createPayload(recordType, nil) {
			payload := createPayload(recordType, nil)
			delete(payload, field)
			circle.PostRecord(recordType, payload).RequireInvalidField(field)
		}
	}
}

func TestPostRecord_RefusesInvalidValues(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	cases := []struct {
		recordType, field string
		value             any
	}{
		{"vitals", "batteryPct", 101}, {"vitals", "batteryPct", -1}, {"vitals", "batteryPct", "80"}, {"vitals", "batteryPct", nil},
		{"vitals", "bars", 5}, {"vitals", "charging", "yes"}, {"vitals", "at", "yesterday"},
		{"location", "lat", 90.1}, {"location", "lng", -180.1}, {"location", "accuracyM", -1}, {"location", "accuracyM", 1e12},
		{"location", "source", "radio"}, {"location", "takenAt", "2027-01-10"},
	}
	for _, invalid := range cases {
		circle.PostRecord(invalid.recordType, createPayload(invalid.recordType, apptest.JSON{invalid.field: invalid.value})).RequireInvalidField(invalid.field)
	}
	require.Zero(t, server.CountRows("vitals_reports")+server.CountRows("location_fixes"))
}

func TestPostVitals_StoresZeroValuesAndIgnoresUnknownFields(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostRecord("vitals", createPayload("vitals", apptest.JSON{"batteryPct": 0, "wifi": false, "cell": false, "bars": 0, "firmware": "2.1"})).RequireSuccess()

	require.Equal(t, &api.VitalsReport{ReportedAt: apptest.StartTime}, getVitals(circle).Report)
}

func TestPostVitals_CleansAndTruncatesWifiName(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostRecord("vitals", createPayload("vitals", apptest.JSON{"wifiName": "\x00" + strings.Repeat("é", 100)})).RequireSuccess()

	require.Equal(t, strings.Repeat("é", 64), *getVitals(circle).Report.WifiName)
}

func TestPostLocation_AcceptsZeroLatitudeAndFractionalAccuracy(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostRecord("location", createPayload("location", apptest.JSON{"lat": 0, "accuracyM": 8.2, "source": "wifi"})).RequireSuccess()

	require.Equal(t, &api.Fix{Lat: 0, Lng: -87.63, AccuracyM: new(9), Source: new(api.FixSourceWifi), TakenAt: apptest.StartTime}, getFix(circle))
}

func TestPostLocation_ZeroCoordinatesKeepThePreviousFix(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.PostLocationRecord(41.88, -87.63, server.Clock.Now()).RequireSuccess()
	server.AdvanceClock(time.Minute)

	circle.PostLocationRecord(0, 0, server.Clock.Now()).RequireInvalidField("lat")

	require.Equal(t, apptest.StartTime, getFix(circle).TakenAt)
}

func TestPostLocation_FutureFixDoesNotHideLaterFixes(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.PostLocationRecord(41.88, -87.63, nextYear).RequireSuccess()
	require.Equal(t, apptest.StartTime, getFix(circle).TakenAt)
	server.AdvanceClock(time.Minute)

	circle.PostLocationRecord(42, -88, server.Clock.Now()).RequireSuccess()

	require.InDelta(t, 42, getFix(circle).Lat, 0)
}

func TestPostRecord_RepeatChangesNothing(t *testing.T) {
	sentTimes := map[string]time.Time{
		"past time":                         apptest.StartTime,
		"future time":                       nextYear,
		"future time that has since passed": apptest.StartTime.Add(time.Minute),
	}
	for name, sentTime := range sentTimes {
		t.Run(name, func(t *testing.T) {
			server := apptest.StartServer(t)
			circle := server.CreateCircle()
			circle.PostVitalsRecord(80, false, sentTime).RequireSuccess()
			circle.PostLocationRecord(41.88, -87.63, sentTime).RequireSuccess()
			expectedVitals, expectedFix := getVitals(circle), getFix(circle)
			server.AdvanceClock(5 * time.Minute)

			circle.PostVitalsRecord(10, false, sentTime).RequireSuccess()
			circle.PostLocationRecord(42, -88, sentTime).RequireSuccess()

			require.Equal(t, expectedVitals, getVitals(circle))
			require.Equal(t, expectedFix, getFix(circle))
		})
	}
}

func TestPostLocation_CompletesTheFixOfAnSOSWithTheSameTime(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	circle.PostRecord("sos", apptest.JSON{"kind": "emergency", "at": apptest.StartTime, "lat": 41.88, "lng": -87.63}).RequireSuccess()
	require.Nil(t, getFix(circle).AccuracyM)

	circle.PostLocationRecord(41.88, -87.63, apptest.StartTime).RequireSuccess()

	require.Equal(t, new(8), getFix(circle).AccuracyM)
}

func TestPostLocation_WithSharingOffStoresOnlyTheContact(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.SetWatchRights(apptest.JSON{"shareLocation": false})
	server.AdvanceClock(time.Minute)

	circle.PostLocationRecord(41.88, -87.63, server.Clock.Now()).RequireSuccess()

	require.Zero(t, server.CountRows("location_fixes"))
	require.Equal(t, server.Clock.Now(), *getVitals(circle).LastReportAt)
}

func TestPostRecord_LastReportTimeIsNeverEarlierThanPairing(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()

	circle.PostVitalsRecord(80, false, apptest.StartTime.Add(-2*time.Hour)).RequireSuccess()

	require.Equal(t, apptest.StartTime, *getVitals(circle).LastReportAt)
}

func TestPostRecord_UnpairedWatchIsRefused(t *testing.T) {
	server := apptest.StartServer(t)
	for _, recordType := range []string{"vitals", "location"} {
		server.PostRecord(fake.CreateIMEI(0), recordType, createPayload(recordType, nil)).RequireError(http.StatusConflict, api.ErrorCodeWatchNotPaired)
	}
}

func TestPostRecord_EventsReachOnlyPermittedMembersOnAnotherInstance(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Ben Whitfield", apptest.JSON{"location": false, "vitals": false})
	otherInstance := server.StartInstance()
	adminSocket, memberSocket := circle.Admin.OpenSocketOn(otherInstance), member.OpenSocketOn(otherInstance)
	expectedPayload := `{"wearerId": "` + circle.ID.String() + `"}`

	circle.PostVitalsRecord(80, false, apptest.StartTime).RequireSuccess()
	require.JSONEq(t, expectedPayload, string(adminSocket.WaitForFrame(api.ServerFrameTypeVitalsNew).Payload))
	circle.PostLocationRecord(41.88, -87.63, apptest.StartTime).RequireSuccess()
	require.JSONEq(t, expectedPayload, string(adminSocket.WaitForFrame(api.ServerFrameTypeFixNew).Payload))

	require.Empty(t, memberSocket.ReadPublishedFrames())
}
