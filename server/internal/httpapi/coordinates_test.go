package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

const (
	testLat = 41.887766
	testLng = -87.633221
	// coordinatePattern also matches the coordinates rounded to two decimals, and no timestamp.
	coordinatePattern = `(^|[^:\d])(41\.8[89]|87\.63)`
)

// postPositions sends coordinates in a location record, in an SOS and in a newer location record.
func postPositions(s *scenario) {
	s.PostLocationRecord(testLat, testLng, s.server.Clock.Now())
	s.server.AdvanceClock(time.Minute)
	s.alertPath = apptest.GetAlertPath(s.PostRecord("sos", apptest.JSON{"at": s.server.Clock.Now(), "lat": testLat, "lng": testLng}))
	s.server.AdvanceClock(3 * time.Minute)
	s.PostLocationRecord(testLat, testLng, s.server.Clock.Now())
}

// collectOutputs returns by source all that the caller can read while an alert runs its course.
func collectOutputs(s *scenario, socket *apptest.Socket) map[string]string {
	outputs := map[string]string{}
	for route := range routeRows {
		if strings.HasPrefix(route, http.MethodGet) {
			outputs[route] = string(s.callRoute(route).Body)
		}
	}
	for _, route := range []string{"POST /alerts/{id}/ack", "POST /alerts/{id}/request-backup", "POST /alerts/{id}/resolve"} {
		outputs[route] = string(s.callRoute(route).RequireSuccess().Body)
	}
	mails := s.server.ListMails()
	require.NotEmpty(s.t, mails)
	outputs["mail"] = string(apptest.EncodeJSON(s.t, mails))
	outputs["pushes"] = string(apptest.EncodeJSON(s.t, s.server.Pushes.List()))
	outputs["socket"] = string(apptest.EncodeJSON(s.t, socket.ReadPublishedFrames()))
	outputs["logs"] = s.server.GetLogs()
	return outputs
}

func TestCoordinates_AppearOnlyInResponsesWithLocationRight(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceLocation, callerAdmin, nil)
	socket := s.caller.OpenSocket()
	postPositions(s)

	outputs := collectOutputs(s, socket)

	for _, route := range []string{"GET /circles/{id}/location", "GET /circles/{id}/summary", "GET /alerts/{id}"} {
		require.Regexp(t, coordinatePattern, outputs[route], route)
	}
	for _, source := range []string{"mail", "pushes", "socket", "logs"} {
		require.NotRegexp(t, coordinatePattern, outputs[source], source)
	}
}

func TestCoordinates_AppearNowhereWithoutLocationRight(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceLocation, callerWithoutRight, nil)
	socket := s.caller.OpenSocket()
	postPositions(s)

	for source, output := range collectOutputs(s, socket) {
		require.NotRegexp(t, coordinatePattern, output, source)
	}
}

func TestCoordinates_StoredEarlierAppearNowhereWithSharingOff(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceLocation, callerAdmin, nil)
	socket := s.caller.OpenSocket()
	postPositions(s)

	s.SetWatchRights(apptest.JSON{"shareLocation": false})

	for source, output := range collectOutputs(s, socket) {
		require.NotRegexp(t, coordinatePattern, output, source)
	}
}

func TestCoordinates_AreNotStoredWithSharingOff(t *testing.T) {
	s := createScenario(t, apptest.StartServer(t), audienceLocation, callerAdmin, nil)
	s.SetWatchRights(apptest.JSON{"shareLocation": false})

	postPositions(s)

	var dump string
	require.NoError(t, s.server.DB.QueryRow(t.Context(), "SELECT schema_to_xml('public', false, false, '')::text").Scan(&dump))
	require.Contains(t, dump, string(api.AlertTypeEmergency))
	require.NotRegexp(t, coordinatePattern, dump)
}
