package message_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/message"
)

// testThread is a circle whose admin has an open socket.
type testThread struct {
	*apptest.Circle
	t      testing.TB
	server *apptest.Server
	socket *apptest.Socket
}

func startThread(t testing.TB) testThread {
	t.Helper()
	return createThread(t, apptest.StartServer(t))
}

func createThread(t testing.TB, server *apptest.Server) testThread {
	t.Helper()
	circle := server.CreateCircle()
	return testThread{Circle: circle, t: t, server: server, socket: circle.Admin.OpenSocket()}
}

func (h testThread) requestSend(socket *apptest.Socket, messageID uuid.UUID, text string) api.RequestResult {
	return socket.SendRequest("message:send", messageID.String(), apptest.JSON{"wearerId": h.ID, "text": text})
}

func (h testThread) sendMessage(text string) uuid.UUID {
	h.t.Helper()
	result := h.requestSend(h.socket, uuid.New(), text)
	require.Nil(h.t, result.Error)
	return result.Message.ID
}

func (h testThread) postStatusRecord(recordType string, messageID uuid.UUID) apptest.Response {
	return h.PostRecord(recordType, apptest.JSON{"messageId": messageID, "at": h.server.Clock.Now()})
}

func (h testThread) postTextRecord(text string, at any) uuid.UUID {
	h.t.Helper()
	return decodeMessageID(h.PostRecord("msg", apptest.JSON{"text": text, "at": at}))
}

func (h testThread) listMessages() []api.Message {
	h.t.Helper()
	return apptest.Decode[api.MessagePage](h.Admin.Get(h.Path + "/messages")).Items
}

func (h testThread) getLatestStatus() api.MessageStatus {
	h.t.Helper()
	h.server.DrainOutbox()
	return h.listMessages()[0].Status
}

func (h testThread) listCommandTexts() []string {
	texts := []string{}
	for _, sent := range h.server.ListCommands(command.TypeSendMessage) {
		texts = append(texts, sent.Payload.(message.CommandPayload).Text)
	}
	return texts
}

func decodeMessageID(response apptest.Response) uuid.UUID {
	return *apptest.Decode[api.WatchRecordResult](response).MessageID
}

func listBodies(messages []api.Message) []string {
	bodies := []string{}
	for _, listed := range messages {
		bodies = append(bodies, *listed.Body)
	}
	return bodies
}

func requireRefusal(t testing.TB, result api.RequestResult, expectedCode api.ErrorCode) {
	t.Helper()
	require.NotNil(t, result.Error)
	require.Equal(t, expectedCode, result.Error.Code)
}
