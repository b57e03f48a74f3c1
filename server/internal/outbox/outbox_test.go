package outbox_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/push"
)

// failPushes makes each push fail with err and returns the attempt count.
func failPushes(server *apptest.Server, err error) *atomic.Int32 {
	var attemptCount atomic.Int32
	server.Pushes.Intercept(func(context.Context, fake.Push) error {
		attemptCount.Add(1)
		return err
	})
	return &attemptCount
}

// createStall returns an interceptor that hangs, and a channel that gets a value for each call.
func createStall[Item any]() (func(context.Context, Item) error, chan struct{}) {
	calls := make(chan struct{}, 100)
	return func(ctx context.Context, _ Item) error {
		calls <- struct{}{}
		<-ctx.Done()
		return ctx.Err()
	}, calls
}

func TestFailedPush_IsLoggedAndRetriedTwice(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	attemptCount := failPushes(server, errors.New("relay is down"))

	circle.PostSOSRecord()
	for range 5 {
		server.AdvanceClock(10 * time.Second)
	}

	require.EqualValues(t, 3, attemptCount.Load())
	require.Equal(t, 3, strings.Count(server.GetLogs(), `msg="send failed" kind=alert_new`))
}

func TestFailedPush_ArrivesOnARetry(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	failPushes(server, errors.New("relay is down"))
	circle.PostSOSRecord()
	server.DrainOutbox()

	server.Pushes.Intercept(nil)
	server.AdvanceClock(time.Second)

	require.Len(t, server.ListPushes(push.TypeAlertNew), 1)
}

func TestFailedPush_WithoutReminderOutlastsARelayRestart(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	failPushes(server, errors.New("relay is down"))
	circle.PostVitalsRecord(10, false, server.Clock.Now()).RequireSuccess()
	for range 4 {
		server.AdvanceClock(5 * time.Second)
	}

	server.Pushes.Intercept(nil)
	server.AdvanceClock(15 * time.Second)

	require.Len(t, server.ListPushes(push.TypeBatteryLow), 1)
}

func TestRejectedPush_IsNotRetried(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	attemptCount := failPushes(server, fmt.Errorf("bad token: %w", outbox.ErrRejected))

	circle.PostSOSRecord()
	server.AdvanceClock(10 * time.Second)

	require.EqualValues(t, 1, attemptCount.Load())
}

func TestRestart_SOSCommittedJustBeforeIsStillPushed(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	stall, calls := createStall[fake.Push]()
	server.Pushes.Intercept(stall)
	circle.PostSOSRecord()
	<-calls

	server.Restart()
	server.Pushes.Intercept(nil)
	server.AdvanceClock(6 * time.Second)

	require.Len(t, server.ListPushes(push.TypeAlertNew), 1)
}

func TestRestart_ExpiredLeaseIsNotAFailedAttempt(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	stall, calls := createStall[fake.Push]()
	server.Pushes.Intercept(stall)
	circle.PostSOSRecord()
	<-calls
	server.Restart()

	attemptCount := failPushes(server, errors.New("relay is down"))
	for range 4 {
		server.AdvanceClock(10 * time.Second)
	}

	require.EqualValues(t, 3, attemptCount.Load())
}

func TestLanes_HangingMailDoesNotHoldUpAPush(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	stallMail, mailCalls := createStall[mail.Message]()
	server.Mails.Intercept(stallMail)
	circle.Admin.Post(circle.Path+"/invites", apptest.JSON{"target": "lee@example.com"}).RequireSuccess()
	<-mailCalls
	stallPush, pushCalls := createStall[fake.Push]()
	server.Pushes.Intercept(stallPush)

	circle.PostSOSRecord()
	<-pushCalls

	require.NotContains(t, server.GetLogs(), "kind=invite_mail", "the mail attempt ended before the push started")
}

func TestQueuedPush_IsDroppedWhenTheRightIsLost(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Daniel Whitfield", nil)
	failPushes(server, errors.New("relay is down"))
	circle.PostSOSRecord()
	server.DrainOutbox()

	circle.Admin.Request(http.MethodDelete, circle.GetMemberPath(member), nil).RequireSuccess()
	server.Pushes.Intercept(nil)
	server.AdvanceClock(time.Second)

	require.Empty(t, member.ListPushes(push.TypeAlertNew))
	require.Len(t, circle.Admin.ListPushes(push.TypeAlertNew), 1)
}

func TestQueuedMail_IsDroppedWhenTheRightIsLost(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	member := circle.AddMember("Daniel Whitfield", nil)
	server.Mails.Intercept(func(context.Context, mail.Message) error { return errors.New("SMTP server is down") })
	circle.PostSOSRecord()
	server.AdvanceClock(3 * time.Minute)

	circle.SetRights(member, apptest.JSON{"alerts": false})
	server.Mails.Intercept(nil)
	server.AdvanceClock(time.Second)

	require.Len(t, server.ListMails(), 1)
	require.Equal(t, circle.Admin.Email, server.ListMails()[0].To)
}

func TestQueuedCommand_ExpiresAfterItsLifetime(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.Commands.Intercept(func(context.Context, command.Command) error { return errors.New("gateway is down") })
	circle.PostSOSRecord()
	server.DrainOutbox()

	server.Commands.Intercept(nil)
	server.AdvanceClock(90 * time.Second)

	require.Empty(t, server.ListCommands(command.TypeRequestLocation))
}

func TestQueuedCommand_CarriesTheStateAtSendTime(t *testing.T) {
	server := apptest.StartServer(t)
	circle := server.CreateCircle()
	server.Commands.Intercept(func(context.Context, command.Command) error { return errors.New("gateway is down") })
	alertPath := circle.PostSOSRecord()
	circle.Admin.Post(alertPath+"/ack", nil).RequireSuccess()
	circle.Admin.Post(alertPath+"/resolve", nil).RequireSuccess()
	server.DrainOutbox()

	server.Commands.Intercept(nil)
	server.AdvanceClock(time.Second)

	firstCommand := server.ListCommands(command.TypeUpdateAlertStatus)[0]
	require.Contains(t, string(apptest.EncodeJSON(t, firstCommand.Payload)), `"status":"resolved"`)
}

func TestFinishedJobs_LeaveNoRows(t *testing.T) {
	server := apptest.StartServer(t)
	server.CreateCircle().PostSOSRecord()

	server.DrainOutbox()

	require.Zero(t, server.CountRows("outbox"))
}
