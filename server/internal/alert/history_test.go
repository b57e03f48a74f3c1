package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

const day = 24 * time.Hour

func (c testCircle) listAlerts(query string) ([]string, *string) {
	page := apptest.Decode[api.AlertPage](c.anna.Get(c.Path + "/alerts" + query))
	paths := []string{}
	for _, item := range page.Items {
		paths = append(paths, "/alerts/"+item.ID.String())
	}
	return paths, page.NextCursor
}

func TestList_PagingWhileAlertsArriveNeitherRepeatsNorSkips(t *testing.T) {
	circle := createTestCircle(t)
	var expected []string
	for index := range 65 {
		expected = append(expected, circle.postSOSPayload(apptest.JSON{"at": getTime(-time.Duration(index) * time.Second)}))
	}

	actual, nextCursor := circle.listAlerts("")
	for nextCursor != nil {
		circle.server.AdvanceClock(time.Second)
		circle.PostSOSRecord()
		var paths []string
		paths, nextCursor = circle.listAlerts("?cursor=" + *nextCursor)
		actual = append(actual, paths...)
	}

	require.Equal(t, expected, actual)
}

func TestList_PagesThroughAlertsWithTheSameTime(t *testing.T) {
	circle := createTestCircle(t)
	var expected []string
	for index := range 35 {
		expected = append(expected, circle.postSOSPayload(apptest.JSON{"at": index}))
	}

	firstPage, nextCursor := circle.listAlerts("")
	secondPage, _ := circle.listAlerts("?cursor=" + *nextCursor)

	require.ElementsMatch(t, expected, append(firstPage, secondPage...))
}

func TestList_FiltersByStatus(t *testing.T) {
	circle := createTestCircle(t)
	circle.postSOSPayload(apptest.JSON{"at": getTime(-time.Second)})
	alertPath := circle.PostSOSRecord()
	circle.anna.Post(alertPath+"/ack", nil).RequireSuccess()

	actual, _ := circle.listAlerts("?status=acknowledged")

	require.Equal(t, []string{alertPath}, actual)
}

func TestList_InvalidParameterIsNamed(t *testing.T) {
	circle := createTestCircle(t)

	circle.anna.Get(circle.Path + "/alerts?status=closed").RequireInvalidField("status")
	circle.anna.Get(circle.Path + "/alerts?cursor=abc").RequireInvalidField("cursor")
}

func TestGetStats_CoversTheLast30Days(t *testing.T) {
	circle := createTestCircle(t)
	circle.anna.Post(circle.PostSOSRecord()+"/resolve", apptest.JSON{"outcome": "false_alarm"}).RequireSuccess()
	circle.server.AdvanceClock(31 * day)
	for outcome, delay := range map[string]time.Duration{"helped": 20 * time.Second, "false_alarm": 48 * time.Second, "emergency_services": 200 * time.Second} {
		alertPath := circle.PostSOSRecord()
		circle.server.AdvanceClock(delay)
		circle.anna.Post(alertPath+"/ack", nil).RequireSuccess()
		circle.anna.Post(alertPath+"/resolve", apptest.JSON{"outcome": outcome}).RequireSuccess()
	}

	actual := apptest.Decode[api.AlertStats](circle.anna.Get(circle.Path + "/alert-stats"))

	require.Equal(t, api.AlertStats{AlertCount: 3, MedianAcknowledgeSec: new(48), FalseAlarmCount: 1}, actual)
}

func TestGetStats_HasNoMedianWithoutAnAcknowledgement(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()

	require.Equal(t, api.AlertStats{AlertCount: 1}, apptest.Decode[api.AlertStats](circle.anna.Get(circle.Path+"/alert-stats")))
}

func TestRetention_AlertKeepsItsPositionAt23Months(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostLocationRecord(41.5, -87.5, getTime(-time.Minute)).RequireSuccess()
	alertPath := circle.PostSOSRecord()
	circle.server.AdvanceClock(day)
	circle.PostLocationRecord(42, -88, getTime(day)).RequireSuccess()

	circle.server.AdvanceClock(apptest.StartTime.AddDate(0, 23, 0).Sub(circle.server.Clock.Now()))

	expected := &api.Fix{Lat: 41.5, Lng: -87.5, AccuracyM: new(8), Source: new(api.FixSourceGps), TakenAt: getTime(-time.Minute)}
	require.Equal(t, expected, circle.getAlert(alertPath).Fix)
}

func TestRetention_AlertIsGoneAt25Months(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()

	circle.server.AdvanceClock(apptest.StartTime.AddDate(0, 25, 0).Sub(apptest.StartTime))

	require.Zero(t, circle.server.CountRows("alerts"))
}
