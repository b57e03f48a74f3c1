package circle_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/push"
)

// interruptGateway makes all later commands fail until the returned function is called.
func interruptGateway(server *apptest.Server) (restore func()) {
	server.DrainOutbox()
	server.Commands.Clear()
	server.Commands.Intercept(func(context.Context, command.Command) error { return errors.New("gateway unavailable") })
	return func() {
		server.DrainOutbox()
		server.Commands.Intercept(nil)
		server.AdvanceClock(10 * time.Minute)
	}
}

func TestUpdateRightsCommand_CarriesStateAtSendTime(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	restoreGateway := interruptGateway(server)
	circle.SetWatchRights(apptest.JSON{"shareLocation": false})
	circle.SetWatchRights(apptest.JSON{"shareLocation": true, "sendAudio": false})

	restoreGateway()

	commands := server.ListCommands(command.TypeUpdateRights)
	require.NotEmpty(t, commands)
	for _, sent := range commands {
		require.Equal(t, api.WatchRights{ReceiveMessages: true, ShareLocation: true}, sent.Payload)
	}
}

func TestDisconnectWatch_KeepsHistoryAndFreesIMEI(t *testing.T) {
	circle := apptest.StartServer(t).CreateCircle()
	alertPath := circle.PostSOSRecord()

	actual := apptest.Decode[api.Circle](circle.Admin.Request(http.MethodDelete, circle.Path+"/watch", nil))

	require.False(t, actual.HasWatch)
	require.Nil(t, actual.LastReportAt)
	circle.Admin.Get(alertPath).RequireSuccess()
	circle.PostRecord("sos", nil).RequireError(http.StatusConflict, api.ErrorCodeWatchNotPaired)
	circle.PostRecord("pairing", nil).RequireSuccess()
}

func TestDisconnectWatch_ReplacesQueuedCommandsWithCancelPairing(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	restoreGateway := interruptGateway(server)
	circle.SetWatchRights(apptest.JSON{"sendAudio": false})

	circle.Admin.Request(http.MethodDelete, circle.Path+"/watch", nil).RequireSuccess()
	restoreGateway()

	commands := server.Commands.List()
	require.Len(t, commands, 1)
	require.Equal(t, command.TypeCancelPairing, commands[0].Type)
	require.Equal(t, circle.IMEI, commands[0].IMEI)
}

func TestDisconnectWatch_SendsNoOfflinePush(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()

	circle.Admin.Request(http.MethodDelete, circle.Path+"/watch", nil).RequireSuccess()
	server.AdvanceClock(2 * time.Hour)

	require.Empty(t, server.ListPushes(push.TypeWatchOffline))
}

func TestReplaceWatch_MovesCircleToNewIMEI(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	circle.SetWatchRights(apptest.JSON{"sendAudio": false})
	server.AdvanceClock(time.Minute)
	server.Commands.Clear()
	imei, code := server.RequestPairingCode()

	actual := apptest.Decode[api.Circle](circle.Admin.Request(http.MethodPut, circle.Path+"/watch", apptest.JSON{"imei": imei, "code": code}))

	require.Equal(t, imei, *actual.WatchIMEI)
	require.Equal(t, server.Clock.Now(), *actual.PairedAt)
	server.DrainOutbox()
	recipients := map[command.Type]string{}
	for _, sent := range server.Commands.List() {
		recipients[sent.Type] = sent.IMEI
	}
	require.Equal(t, map[command.Type]string{
		command.TypeCancelPairing: circle.IMEI, command.TypeConfirmPairing: imei, command.TypeUpdateRights: imei, command.TypeSyncTasks: imei,
	}, recipients)
}

func TestReplaceWatch_ExpiredCodeKeepsCurrentWatch(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	imei, code := server.RequestPairingCode()
	server.AdvanceClock(10 * time.Minute)

	response := circle.Admin.Request(http.MethodPut, circle.Path+"/watch", apptest.JSON{"imei": imei, "code": code})

	response.RequireError(http.StatusGone, api.ErrorCodeCodeExpired)
	circle.PostRecord("sos", nil).RequireSuccess()
}
