package message_test

import (
	"encoding/json"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/push"
)

func (h testThread) readPublishedStatuses() []api.MessageStatus {
	statuses := []api.MessageStatus{}
	for _, frame := range h.socket.ReadPublishedFrames() {
		if frame.Type == api.ServerFrameTypeMessageStatus {
			var change api.MessageStatusChange
			require.NoError(h.t, json.Unmarshal(frame.Payload, &change))
			statuses = append(statuses, change.Status)
		}
	}
	return statuses
}

func TestAck_PushesOnceToSenderOnly(t *testing.T) {
	thread := startThread(t)
	thread.AddMember("Ben Whitfield", nil)
	messageID := thread.sendMessage("Drink water please")

	thread.postStatusRecord("ack", messageID).RequireSuccess()
	thread.postStatusRecord("ack", messageID).RequireSuccess()

	pushes := thread.server.ListPushes(push.TypeMessageAcknowledged)
	require.Len(t, pushes, 1)
	require.Equal(t, thread.Admin.PushToken, pushes[0].Token)
	require.Equal(t, "Rose acknowledged your message", pushes[0].Title)
	require.Equal(t, "Drink water please", pushes[0].Body)
}

func TestAck_TimeIsNeverBeforeMessage(t *testing.T) {
	thread := startThread(t)
	messageID := thread.sendMessage("Hello")

	thread.PostRecord("ack", apptest.JSON{"messageId": messageID, "at": apptest.StartTime.Add(-time.Hour)}).RequireSuccess()

	require.Equal(t, apptest.StartTime, *thread.listMessages()[0].AcknowledgedAt)
}

func TestAck_RefusesMessageOfAnotherWearer(t *testing.T) {
	thread := startThread(t)
	otherThread := createThread(t, thread.server)
	messageID := thread.sendMessage("Hello")

	otherThread.postStatusRecord("ack", messageID).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	require.Equal(t, api.MessageStatusSent, thread.getLatestStatus())
}

func TestAck_RefusesMessageFromWearer(t *testing.T) {
	thread := startThread(t)

	response := thread.postStatusRecord("ack", thread.postTextRecord("Hello", apptest.StartTime))

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestAck_NamesInvalidMessageID(t *testing.T) {
	startThread(t).PostRecord("ack", apptest.JSON{"messageId": "42", "at": apptest.StartTime}).RequireInvalidField("messageId")
}

func TestDelivered_ReplacesFailed(t *testing.T) {
	thread := startThread(t)
	thread.failCommands(outbox.ErrRejected)
	messageID := thread.sendMessage("Hello")
	require.Equal(t, api.MessageStatusFailed, thread.getLatestStatus())

	thread.postStatusRecord("delivered", messageID).RequireSuccess()

	require.Equal(t, api.MessageStatusDelivered, thread.getLatestStatus())
}

// Each round posts a random batch of records concurrently, while the command may be rejected.
func TestStatus_NeverMovesBackwardForAnyRecordOrder(t *testing.T) {
	ranks := map[api.MessageStatus]int{"failed": 1, "delivered": 2, "acknowledged": 3}
	thread := startThread(t)
	random := rand.New(rand.NewPCG(5, 160))

	for range 40 {
		thread.failCommands([]error{nil, outbox.ErrRejected}[random.IntN(2)])
		messageID := thread.sendMessage("Hello")
		recordTypes, expected := []string{}, api.MessageStatusDelivered
		for range 1 + random.IntN(5) {
			if random.IntN(3) == 0 {
				recordTypes, expected = append(recordTypes, "ack"), api.MessageStatusAcknowledged
			} else {
				recordTypes = append(recordTypes, "delivered")
			}
		}

		responses := apptest.RunConcurrently(len(recordTypes), func(index int) apptest.Response {
			return thread.postStatusRecord(recordTypes[index], messageID)
		})

		for _, response := range responses {
			response.RequireSuccess()
		}
		require.Equal(t, expected, thread.getLatestStatus(), "records %v", recordTypes)
		publishedRanks := []int{}
		for _, status := range thread.readPublishedStatuses() {
			publishedRanks = append(publishedRanks, ranks[status])
		}
		require.IsIncreasing(t, publishedRanks, "records %v", recordTypes)
		require.Contains(t, publishedRanks, ranks[expected])
	}
}
