package message_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/outbox"
)

var errGatewayDown = errors.New("gateway is down")

func (h testThread) failCommands(err error) {
	h.server.Commands.Intercept(func(context.Context, command.Command) error { return err })
}

func TestSendMessage_SendsTrimmedTextToWatch(t *testing.T) {
	thread := startThread(t)

	messageID := thread.sendMessage("  Drink water please\n")

	commands := thread.server.ListCommands(command.TypeSendMessage)
	require.Len(t, commands, 1)
	require.Equal(t, thread.IMEI, commands[0].IMEI)
	expected := message.CommandPayload{MessageID: messageID, Text: "Drink water please", SenderName: "Anna Whitfield", SentAt: apptest.StartTime}
	require.Equal(t, expected, commands[0].Payload)
}

func TestSendMessage_PublishesOnlyToMembersWithMessageRight(t *testing.T) {
	thread := startThread(t)
	permitted := thread.AddMember("Ben Whitfield", nil)
	excluded := thread.AddMember("Carl Ortiz", apptest.JSON{"message": false})
	permittedSocket, excludedSocket := permitted.OpenSocket(), excluded.OpenSocket()

	thread.sendMessage("Hello")

	require.Contains(t, string(permittedSocket.WaitForFrame(api.ServerFrameTypeMessageNew).Payload), "Hello")
	require.Empty(t, excludedSocket.ReadPublishedFrames())
}

func TestSendMessage_RetryReturnsStoredMessage(t *testing.T) {
	thread := startThread(t)
	messageID := thread.sendMessage("Hello")
	thread.server.DrainOutbox()
	thread.postStatusRecord("delivered", messageID).RequireSuccess()
	thread.SetWatchRights(apptest.JSON{"receiveMessages": false})

	result := thread.requestSend(thread.socket, messageID, "Hello")

	require.Equal(t, api.MessageStatusDelivered, result.Message.Status)
	require.Equal(t, []string{"Hello"}, thread.listCommandTexts())
}

func TestSendMessage_ConcurrentRetriesOnTwoInstancesStoreOneMessage(t *testing.T) {
	thread := startThread(t)
	sockets := []*apptest.Socket{thread.socket, thread.Admin.OpenSocketOn(thread.server.StartInstance())}
	messageID := uuid.New()

	results := apptest.RunConcurrently(2, func(index int) bool { return thread.requestSend(sockets[index], messageID, "Hello").Ok })

	require.Equal(t, []bool{true, true}, results)
	require.Len(t, thread.listMessages(), 1)
}

func TestSendMessage_RefusesIDOfAnotherUser(t *testing.T) {
	thread := startThread(t)
	messageID := thread.sendMessage("Hello")
	member := thread.AddMember("Ben Whitfield", nil)

	result := thread.requestSend(member.OpenSocket(), messageID, "Other text")

	requireRefusal(t, result, api.ErrorCodeInvalidRequest)
	require.Equal(t, []string{"Hello"}, listBodies(thread.listMessages()))
}

func TestSendMessage_Accepts160CharactersOfAnyScript(t *testing.T) {
	thread := startThread(t)

	for _, character := range []string{"é", "水", "😀", "<"} {
		text := strings.Repeat(character, 160)
		thread.sendMessage(text)
		require.Equal(t, text, *thread.listMessages()[0].Body)
	}
}

func TestSendMessage_RefusesInvalidText(t *testing.T) {
	thread := startThread(t)

	for _, text := range []string{"", " \n\u200b\u3000", strings.Repeat("a", 161), "a\x00b"} {
		requireRefusal(t, thread.requestSend(thread.socket, uuid.New(), text), api.ErrorCodeInvalidRequest)
	}
	require.Empty(t, thread.listMessages())
}

func TestSendMessage_RefusedWhileReceiveMessagesIsOff(t *testing.T) {
	thread := startThread(t)
	thread.SetWatchRights(apptest.JSON{"receiveMessages": false})

	requireRefusal(t, thread.requestSend(thread.socket, uuid.New(), "Hello"), api.ErrorCodeMessagesDisabled)
}

func TestSendMessage_RefusedWithoutWatch(t *testing.T) {
	thread := startThread(t)
	thread.Admin.Request(http.MethodDelete, thread.Path+"/watch", nil).RequireSuccess()

	requireRefusal(t, thread.requestSend(thread.socket, uuid.New(), "Hello"), api.ErrorCodeWatchNotPaired)
}

func TestSendMessage_RefusedWithoutMessageRight(t *testing.T) {
	thread := startThread(t)
	member := thread.AddMember("Carl Ortiz", apptest.JSON{"message": false})

	requireRefusal(t, thread.requestSend(member.OpenSocket(), uuid.New(), "Hello"), api.ErrorCodeNotPermitted)
}

func TestSendMessage_LimitsEachUserTo60PerMinute(t *testing.T) {
	thread := startThread(t)
	member := thread.AddMember("Ben Whitfield", nil)
	for range 60 {
		thread.sendMessage("Hello")
	}

	requireRefusal(t, thread.requestSend(thread.socket, uuid.New(), "Hello"), api.ErrorCodeRateLimited)
	require.True(t, thread.requestSend(member.OpenSocket(), uuid.New(), "Hello").Ok)
}

func TestSendMessage_CommandsKeepOrderAcrossOutageAndRestart(t *testing.T) {
	thread := startThread(t)
	texts := []string{"one", "two", "three", "four", "five"}
	thread.failCommands(errGatewayDown)
	for _, text := range texts {
		thread.sendMessage(text)
	}
	thread.server.DrainOutbox()

	thread.server.Restart()
	thread.server.Commands.Intercept(nil)
	thread.server.AdvanceClock(time.Minute)

	require.Equal(t, texts, thread.listCommandTexts())
}

func TestSendMessage_RejectedCommandFailsOnlyItsMessage(t *testing.T) {
	thread := startThread(t)
	thread.failCommands(outbox.ErrRejected)
	thread.sendMessage("Rejected")
	require.Equal(t, api.MessageStatusFailed, thread.getLatestStatus())

	thread.server.Commands.Intercept(nil)
	thread.sendMessage("Accepted")

	require.Equal(t, []string{"Accepted"}, thread.listCommandTexts())
}

func TestSendMessage_ExpiredCommandFailsMessage(t *testing.T) {
	thread := startThread(t)
	thread.failCommands(errGatewayDown)
	thread.sendMessage("Hello")

	thread.server.AdvanceClock(23 * time.Hour)
	require.Equal(t, api.MessageStatusSent, thread.getLatestStatus())
	thread.server.AdvanceClock(time.Hour)

	require.Equal(t, api.MessageStatusFailed, thread.getLatestStatus())
}

func TestSendMessage_TurningOffReceiveMessagesFailsQueuedMessage(t *testing.T) {
	thread := startThread(t)
	thread.failCommands(errGatewayDown)
	thread.sendMessage("Hello")
	thread.server.DrainOutbox()

	thread.SetWatchRights(apptest.JSON{"receiveMessages": false})
	thread.server.Commands.Intercept(nil)
	thread.server.AdvanceClock(time.Minute)

	require.Equal(t, api.MessageStatusFailed, thread.getLatestStatus())
	require.Empty(t, thread.listCommandTexts())
}

func TestSendMessage_DisconnectingWatchFailsUndeliveredMessage(t *testing.T) {
	thread := startThread(t)
	thread.postStatusRecord("delivered", thread.sendMessage("Delivered")).RequireSuccess()
	thread.sendMessage("Undelivered")

	thread.Admin.Request(http.MethodDelete, thread.Path+"/watch", nil).RequireSuccess()

	messages := thread.listMessages()
	require.Equal(t, api.MessageStatusFailed, messages[0].Status)
	require.Equal(t, api.MessageStatusDelivered, messages[1].Status)
}
