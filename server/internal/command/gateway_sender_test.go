package command_test

import (
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/outbox"
)

func sendToGateway(t *testing.T, handle http.HandlerFunc) error {
	t.Helper()
	gateway := httptest.NewServer(handle)
	defer gateway.Close()
	return command.NewGatewaySender(gateway.URL+"/commands", "secret").Send(t.Context(), command.Command{
		ID:   uuid.MustParse("00000000-0000-0000-0000-000000000001"),
		IMEI: "350000000000006", Type: command.TypeSendMessage, Payload: map[string]string{"text": "Té à 5 \"o'clock\""},
	})
}

func TestGatewaySender_PostsCommandWithBearerToken(t *testing.T) {
	var request *http.Request
	var body []byte

	err := sendToGateway(t, func(w http.ResponseWriter, r *http.Request) {
		request = r
		body, _ = io.ReadAll(r.Body)
		w.WriteHeader(http.StatusAccepted)
	})

	require.NoError(t, err)
	assert.Equal(t, "POST /commands", request.Method+" "+request.URL.Path)
	assert.Equal(t, "Bearer secret", request.Header.Get("Authorization"))
	assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
	assert.JSONEq(t, `{"id":"00000000-0000-0000-0000-000000000001","imei":"350000000000006","type":"sendMessage",
		"payload":{"text":"Té à 5 \"o'clock\""}}`, string(body))
}

func TestGatewaySender_OnlyClientErrorsOtherThan408And429AreFinal(t *testing.T) {
	for status, expectedIsFinal := range map[int]bool{400: true, 401: true, 404: true, 408: false, 429: false, 500: false, 503: false} {
		err := sendToGateway(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(status) })

		require.Error(t, err)
		assert.Equal(t, expectedIsFinal, errors.Is(err, outbox.ErrRejected), "status %d", status)
	}
}

func TestGatewaySender_RedirectIsNotADelivery(t *testing.T) {
	err := sendToGateway(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/commands" {
			http.Redirect(w, r, "/login", http.StatusFound)
		}
	})

	require.EqualError(t, err, "the watch gateway answered status 302")
}
