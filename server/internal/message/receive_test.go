package message_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func TestTextRecord_PushesToMembersWithMessageRight(t *testing.T) {
	thread := startThread(t)
	thread.AddMember("Carl Ortiz", apptest.JSON{"message": false})

	thread.postTextRecord("Back from my walk", apptest.StartTime)

	pushes := thread.server.ListPushes(push.TypeMessageNew)
	require.Len(t, pushes, 1)
	require.Equal(t, thread.Admin.PushToken, pushes[0].Token)
	require.Equal(t, "Rose Whitfield", pushes[0].Title)
	require.Equal(t, "Back from my walk", pushes[0].Body)
}

func TestTextRecord_RemovesControlCharacters(t *testing.T) {
	thread := startThread(t)

	thread.postTextRecord("\x00 I am\x07 fine\nRose ", apptest.StartTime)

	require.Equal(t, []string{"I am fine\nRose"}, listBodies(thread.listMessages()))
}

func TestTextRecord_CutsLongText(t *testing.T) {
	for _, character := range []string{"😀", "<", `"`} {
		thread := startThread(t)

		thread.postTextRecord(strings.Repeat(character, 1500), apptest.StartTime)

		thread.socket.WaitForFrame(api.ServerFrameTypeMessageNew)
		require.Equal(t, strings.Repeat(character, 1000), *thread.listMessages()[0].Body)
		require.Equal(t, strings.Repeat(character, 119)+"…", thread.server.ListPushes(push.TypeMessageNew)[0].Body)
	}
}

func TestTextRecord_RepeatChangesNothing(t *testing.T) {
	thread := startThread(t)
	futureTime := apptest.StartTime.AddDate(1, 0, 0)
	firstID := thread.postTextRecord("Hello", futureTime)
	thread.server.AdvanceClock(time.Minute)

	secondID := thread.postTextRecord("Hello", futureTime.In(time.FixedZone("", 9*3600)))

	require.Equal(t, firstID, secondID)
	require.Len(t, thread.listMessages(), 1)
	require.Len(t, thread.server.ListPushes(push.TypeMessageNew), 1)
}

func TestTextRecord_KeepsDifferentTextsWithEqualTime(t *testing.T) {
	thread := startThread(t)

	thread.postTextRecord("Yes", apptest.StartTime)
	thread.postTextRecord("Thank you", apptest.StartTime)

	require.Equal(t, []string{"Thank you", "Yes"}, listBodies(thread.listMessages()))
}

func TestTextRecord_ImplausibleTimeBecomesReceiptTime(t *testing.T) {
	thread := startThread(t)

	for _, at := range []time.Time{apptest.StartTime.AddDate(1, 0, 0), time.Unix(0, 0)} {
		messageID := thread.postTextRecord("Hello", at)

		latest := thread.listMessages()[0]
		require.Equal(t, messageID, latest.ID)
		require.Equal(t, apptest.StartTime, latest.CreatedAt)
	}
}

func TestMessageRecord_NamesInvalidField(t *testing.T) {
	thread := startThread(t)
	at := apptest.StartTime

	thread.PostRecord("msg", apptest.JSON{"text": " \x00 ", "at": at}).RequireInvalidField("text")
	thread.PostRecord("msg", apptest.JSON{"text": 7, "at": at}).RequireInvalidField("text")
	thread.PostRecord("msg", apptest.JSON{"text": "Hello"}).RequireInvalidField("at")
	thread.PostRecord("msg", apptest.JSON{"at": at}).RequireInvalidField("payload")
	thread.PostRecord("msg", apptest.JSON{"text": "Hello", "audioBase64": "AAAA", "at": at}).RequireInvalidField("payload")
	thread.PostRecord("msg", apptest.JSON{"audioBase64": "not base64!", "at": at}).RequireInvalidField("audioBase64")
}

func FuzzMessageRecords(f *testing.F) {
	server := apptest.StartServer(f)
	circle := server.CreateCircle()
	for _, payload := range []string{
		`{"text":"Hello \ud83d\u0000","at":"2027-01-10T15:00:00Z"}`,
		`{"text":"Hello","at":"0000-01-01T00:00:00+23:00"}`,
		`{"audioBase64":"SUQzBAAAAAAAAP/j","at":"2027-01-10T15:00:00Z"}`,
		`{"messageId":"00000000-0000-0000-0000-000000000000","at":"9999-12-31T23:59:59-23:00"}`,
		`null`, `[]`,
	} {
		f.Add(payload)
	}
	f.Fuzz(func(t *testing.T, payload string) {
		for _, recordType := range []string{"msg", "delivered", "ack"} {
			body := `{"imei":"` + circle.IMEI + `","type":"` + recordType + `","payload":` + payload + `}`
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/gateway/records", strings.NewReader(body))
			request.Header.Set("Authorization", "Bearer "+apptest.GatewayToken)
			recorder := httptest.NewRecorder()

			server.App.Handler.ServeHTTP(recorder, request)

			require.Less(t, recorder.Code, http.StatusInternalServerError, "%s: %s", recordType, recorder.Body)
		}
	})
}
