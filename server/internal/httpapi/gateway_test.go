package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
)

func TestPostWatchRecord_WrongTokenIsRefused(t *testing.T) {
	server := apptest.StartServer(t)

	response := server.Request(http.MethodPost, "/gateway/records", apptest.JSON{}, http.Header{"Authorization": {"Bearer other"}})

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestPostWatchRecord_InvalidEnvelopeNamesTheField(t *testing.T) {
	server := apptest.StartServer(t)

	server.PostRecord("490154203237519", "sos", nil).RequireInvalidField("imei")
	server.PostRecord(fake.CreateIMEI(1), "fall", nil).RequireInvalidField("type")
}

func TestPostWatchRecord_BodyOver8MBIsRefused(t *testing.T) {
	server := apptest.StartServer(t)

	response := server.PostRecord(fake.CreateIMEI(1), "msg", apptest.JSON{"text": strings.Repeat("x", 8<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func FuzzPostWatchRecord(f *testing.F) {
	for _, recordType := range []string{"sos", "pairing", "location", "vitals", "msg", "delivered", "ack", "taskDone"} {
		f.Add(recordType, []byte(`null`))
		f.Add(recordType, []byte(`{"at":"0000-01-01T00:00:00Z","takenAt":"2027-01-10T15:00:00Z","lat":1,"lng":2,"accuracyM":9999999999,`+
			`"source":"gps","batteryPct":5,"charging":false,"wifi":true,"wifiName":"\u0000","cell":true,"bars":1,"text":"\u0000a",`+
			`"messageId":"`+uuid.Max.String()+`","taskId":"`+uuid.Max.String()+`","date":"2027-01-10"}`))
	}
	server := apptest.StartServer(f)
	circle := server.CreateCircle()
	f.Fuzz(func(t *testing.T, recordType string, payload []byte) {
		server.ReportTo(t)
		if !json.Valid(payload) {
			payload = apptest.EncodeJSON(t, string(payload))
		}
		response := circle.PostRecord(recordType, json.RawMessage(payload))

		require.Less(t, response.Status, http.StatusInternalServerError)
		require.True(t, recordType != "sos" || response.Status == http.StatusOK, "sos got %s", response.Body)
	})
}

func FuzzClientFrame(f *testing.F) {
	for _, frame := range []string{
		`{"type":"message:send","id":"` + uuid.Max.String() + `","payload":{"wearerId":"WEARER","text":"a\u0000"}}`,
		`{"type":"locate:request","id":"1","payload":{"wearerId":"WEARER"}}`,
		`{"type":"locate:request","id":"1","payload":[]}`, `{"type":7}`, `null`, ``,
	} {
		f.Add(frame)
	}
	server := apptest.StartServer(f)
	circle := server.CreateCircle()
	socket := circle.Admin.OpenSocket()
	f.Fuzz(func(t *testing.T, frame string) {
		server.ReportTo(t)
		data := []byte(strings.Replace(frame, "WEARER", circle.ID.String(), 1))

		require.NoError(t, socket.Conn.WriteMessage(websocket.TextMessage, data[:min(len(data), 4096)]))

		require.NotContains(t, string(socket.WaitForFrame(api.ServerFrameTypeRequestAck).Payload), `"code":"internal_error"`)
	})
}
