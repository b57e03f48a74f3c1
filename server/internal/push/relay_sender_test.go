package push_test

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/push"
)

var (
	relayWearerID = uuid.MustParse("00000000-0000-0000-0000-00000000000a")
	relayAlertID  = uuid.MustParse("00000000-0000-0000-0000-00000000000b")
	alertData     = push.Data{Type: push.TypeAlertNew, WearerID: &relayWearerID, AlertID: &relayAlertID}
	messageData   = push.Data{Type: push.TypeMessageNew, WearerID: &relayWearerID}
)

type testRelay struct {
	config       push.RelayConfig
	status       int
	responseBody string
	requestBody  []byte
}

func startTestRelay(t *testing.T) *testRelay {
	t.Helper()
	relay := &testRelay{status: http.StatusOK, responseBody: `{"success":"ok","counts":1,"logs":[]}`}
	mux := http.NewServeMux()
	mux.HandleFunc("POST /api/push", func(w http.ResponseWriter, r *http.Request) {
		relay.requestBody, _ = io.ReadAll(r.Body)
		w.WriteHeader(relay.status)
		_, _ = io.WriteString(w, relay.responseBody)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	relay.config = push.RelayConfig{URL: server.URL, BundleID: "com.kinbell.app"}
	return relay
}

func (r *testRelay) sendPush(ctx context.Context, platform api.Platform, body string, data push.Data) error {
	sender := push.NewRelaySender(r.config, fake.NewStoppedClock(time.Unix(1_800_000_000, 0)))
	return sender.Send(ctx, push.Token{Value: "device-token", Platform: platform}, "SOS", body, data)
}

// captureNotification sends a push and returns its item of the request, without the random notif_id.
func (r *testRelay) captureNotification(t *testing.T, platform api.Platform, body string, data push.Data) map[string]any {
	t.Helper()
	require.NoError(t, r.sendPush(t.Context(), platform, body, data))
	var request map[string][]map[string]any
	require.NoError(t, json.Unmarshal(r.requestBody, &request))
	require.Len(t, request["notifications"], 1)
	notification := request["notifications"][0]
	require.NotEmpty(t, notification["notif_id"])
	delete(notification, "notif_id")
	return notification
}

func assertJSON(t *testing.T, expected string, actual any) {
	t.Helper()
	data, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.JSONEq(t, expected, string(data))
}

func TestRelaySender_IOSAlertIsTimeSensitive(t *testing.T) {
	notification := startTestRelay(t).captureNotification(t, api.PlatformIos, "Rosé needs help", alertData)

	assertJSON(t, `{
		"platform": 1, "tokens": ["device-token"], "topic": "com.kinbell.app", "title": "SOS", "message": "Rosé needs help",
		"priority": "high", "push_type": "alert", "interruption_level": "time-sensitive", "sound": "default",
		"collapse_id": "alert-00000000-0000-0000-0000-00000000000b", "expiration": 1800086400,
		"data": {"body": {"type": "alert_new", "wearerId": "00000000-0000-0000-0000-00000000000a", "alertId": "00000000-0000-0000-0000-00000000000b"}}
	}`, notification)
}

func TestRelaySender_AndroidAlertHasChannelAndNoTopic(t *testing.T) {
	notification := startTestRelay(t).captureNotification(t, api.PlatformAndroid, "Rose needs help", alertData)

	assertJSON(t, `{
		"platform": 2, "tokens": ["device-token"], "title": "SOS", "message": "Rose needs help", "priority": "high",
		"android": {"priority": "high", "ttl": "86400s", "notification": {"channel_id": "alerts_v1", "tag": "alert-00000000-0000-0000-0000-00000000000b"}},
		"data": {
			"tag": "alert-00000000-0000-0000-0000-00000000000b",
			"body": {"type": "alert_new", "wearerId": "00000000-0000-0000-0000-00000000000a", "alertId": "00000000-0000-0000-0000-00000000000b"}
		}
	}`, notification)
}

func TestRelaySender_CriticalAlertsApplyOnlyToTheAlertChannel(t *testing.T) {
	relay := startTestRelay(t)
	relay.config.HasCriticalAlerts = true

	alert := relay.captureNotification(t, api.PlatformIos, "Rose needs help", alertData)
	message := relay.captureNotification(t, api.PlatformIos, "Hello", messageData)

	assertJSON(t, `["critical", {"critical": 1, "name": "default", "volume": 1}]`, []any{alert["interruption_level"], alert["sound"]})
	assertJSON(t, `["active", "default"]`, []any{message["interruption_level"], message["sound"]})
}

func TestRelaySender_MessageReplacesNoNotification(t *testing.T) {
	relay := startTestRelay(t)

	assert.NotContains(t, relay.captureNotification(t, api.PlatformIos, "Hello", messageData), "collapse_id")
	assertJSON(t, `{"priority": "high", "ttl": "86400s", "notification": {"channel_id": "messages_v1"}}`,
		relay.captureNotification(t, api.PlatformAndroid, "Hello", messageData)["android"])
}

func TestRelaySender_LongBodyFitsTheProviderLimit(t *testing.T) {
	relay := startTestRelay(t)
	for _, character := range []string{"😀", "<"} {
		notification := relay.captureNotification(t, api.PlatformIos, strings.Repeat(character, 1000), messageData)

		assert.Equal(t, strings.Repeat(character, 399)+"…", notification["message"])
		assert.Less(t, len(relay.requestBody), 4096)
	}
}

func TestRelaySender_AcceptsURLWithPathOrTrailingSlash(t *testing.T) {
	for _, suffix := range []string{"/", "/api/push", "/api/push/"} {
		relay := startTestRelay(t)
		relay.config.URL += suffix

		assert.NoError(t, relay.sendPush(t.Context(), api.PlatformIos, "Hello", messageData), suffix)
	}
}

func TestRelaySender_ClassifiesProviderErrors(t *testing.T) {
	for providerError, expected := range map[string]struct{ isFinal, isUnregistered bool }{
		"Unregistered":                    {true, true},
		"ExpiredToken":                    {true, true},
		"Requested entity was not found.": {true, true},
		"BadDeviceToken":                  {true, false},
		"timeout for device-token":        {false, false},
	} {
		relay := startTestRelay(t)
		relay.responseBody = `{"success":"ok","counts":1,"logs":[{"type":"failed-push","token":"dev***ken","error":"` + providerError + `"}]}`

		err := relay.sendPush(t.Context(), api.PlatformIos, "Hello", messageData)

		require.Error(t, err)
		assert.Equal(t, expected.isFinal, errors.Is(err, outbox.ErrRejected), providerError)
		assert.Equal(t, expected.isUnregistered, errors.Is(err, push.ErrTokenUnregistered), providerError)
		assert.NotContains(t, err.Error(), "device-token")
	}
}

func TestRelaySender_UnconfirmedPushIsRetryable(t *testing.T) {
	for expectedError, response := range map[string]testRelay{
		"status 503":           {status: 503},
		"platform ios enabled": {status: 200, responseBody: `{"success":"ok","counts":0,"logs":[]}`},
		"decode the response":  {status: 200, responseBody: "<html>"},
	} {
		relay := startTestRelay(t)
		relay.status, relay.responseBody = response.status, response.responseBody

		err := relay.sendPush(t.Context(), api.PlatformIos, "Hello", messageData)

		require.ErrorContains(t, err, expectedError)
		assert.NotErrorIs(t, err, outbox.ErrRejected)
	}
}
