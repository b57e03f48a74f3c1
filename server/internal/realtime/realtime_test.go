package realtime_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestPublish_SOSOnOneInstanceReachesASocketOnAnother(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	socket := circle.Admin.OpenSocketOn(server.StartInstance())

	alertPath := circle.PostSOSRecord()

	var actual api.AlertSummary
	require.NoError(t, json.Unmarshal(socket.WaitForFrame(api.ServerFrameTypeAlertNew).Payload, &actual))
	require.Equal(t, apptest.Decode[api.AlertSummary](circle.Admin.Get(alertPath)), actual)
}

func TestAnnounce_ReachesASocketThatOpenedBeforeItsUserJoined(t *testing.T) {
	server := apptest.StartServer(t)
	user := server.CreateUser("Anna Whitfield")
	socket := user.OpenSocket()
	circle := user.CreateCircle()

	circle.PostVitalsRecord(80, false, server.Clock.Now()).RequireSuccess()

	require.JSONEq(t, `{"wearerId": "`+circle.ID.String()+`"}`, string(socket.WaitForFrame(api.ServerFrameTypeVitalsNew).Payload))
}

func TestSocket_StartsWithAHeartbeatThatCarriesTheServerTime(t *testing.T) {
	server := apptest.StartServer(t)
	conn, _ := server.DialSocket(server.CreateUser("Anna Whitfield").GetSession().AccessToken)

	_, data, err := conn.ReadMessage()

	require.NoError(t, err)
	require.JSONEq(t, `{"type": "connection:heartbeat", "payload": {"serverTime": "2027-01-10T15:00:00Z"}}`, string(data))
}

func TestSocket_SelectsTheProtocolAndNotTheToken(t *testing.T) {
	server := apptest.StartServer(t)

	require.Equal(t, "kinbell.v1", server.CreateUser("Anna Whitfield").OpenSocket().Conn.Subprotocol())
}

func TestSocket_ClosesAtSignOut(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")
	socket := user.OpenSocket()

	user.Post("/auth/logout", apptest.JSON{"refreshToken": user.GetSession().RefreshToken}).RequireSuccess()

	socket.RequireClosed()
}

func TestSocket_ClosesWhenTheListenerLosesItsConnection(t *testing.T) {
	server := apptest.StartServer(t)
	socket := server.CreateUser("Anna Whitfield").OpenSocket()

	server.ExecSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	socket.RequireClosed()
}

func TestSocket_EleventhOfAUserClosesTheOldest(t *testing.T) {
	user := apptest.StartServer(t).CreateUser("Anna Whitfield")
	oldest := user.OpenSocket()

	for range 10 {
		user.OpenSocket()
	}

	oldest.RequireClosed()
}

func TestSocket_ClosesOnAFrameOver4KB(t *testing.T) {
	socket := apptest.StartServer(t).CreateUser("Anna Whitfield").OpenSocket()

	require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, []byte(strings.Repeat("x", 4097))))

	socket.RequireClosed()
}

func TestSocket_AnswersAnUnknownFrameTypeWithAnError(t *testing.T) {
	socket := apptest.StartServer(t).CreateUser("Anna Whitfield").OpenSocket()

	result := socket.SendRequest("alert:delete", "1", nil)

	require.False(t, result.Ok)
	require.Contains(t, *result.Error.Fields, "type")
}

func TestSocket_RefusesAnInvalidToken(t *testing.T) {
	_, status := apptest.StartServer(t).DialSocket("invalid")

	require.Equal(t, http.StatusUnauthorized, status)
}
