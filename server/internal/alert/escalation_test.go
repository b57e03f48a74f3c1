package alert_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/push"
)

func refusePush(context.Context, fake.Push) error { return errors.New("relay is down") }

func TestEscalation_EmergencyRemindsEachMinuteFor15MinutesThenEvery5(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()

	circle.advanceMinutes(19)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 15)

	circle.advanceMinutes(6)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 17)
}

func TestEscalation_HelpRemindsEvery5Minutes(t *testing.T) {
	circle := createTestCircle(t)
	circle.postSOSPayload(apptest.JSON{"kind": "help", "at": getTime(0)})

	circle.advanceMinutes(14)

	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 2)
}

func TestEscalation_StopsAfter24Hours(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()
	circle.server.AdvanceClock(24 * time.Hour)

	circle.server.AdvanceClock(time.Hour)

	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 1)
}

func TestEscalation_SeveralOpenAlertsShareOneReminder(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()
	circle.server.AdvanceClock(30 * time.Second)
	circle.PostSOSRecord()

	for range 3 {
		circle.server.AdvanceClock(30 * time.Second)
	}

	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 2)
}

func TestEscalation_SharedReminderCountsFromTheFirstPress(t *testing.T) {
	circle := createTestCircle(t)
	circle.PostSOSRecord()
	circle.server.AdvanceClock(30 * time.Second)
	circle.PostSOSRecord()

	circle.server.AdvanceClock(30 * time.Second)

	require.Equal(t, "Nobody has answered 2 alerts. The button was first pressed 1 minute ago.",
		circle.anna.ListPushes(push.TypeAlertReminder)[0].Body)
}

func TestEscalation_TwoInstancesSendOneReminder(t *testing.T) {
	circle := createTestCircle(t)
	instances := []*apptest.Server{circle.server, circle.server.StartInstance()}
	circle.PostSOSRecord()
	circle.server.DrainOutbox()
	circle.server.Clock.Advance(time.Minute)

	failures := apptest.RunConcurrently(2, func(index int) error { return instances[index].App.RunDueJobs(t.Context()) })

	require.NoError(t, errors.Join(failures...))
	require.Len(t, circle.anna.ListPushes(push.TypeAlertReminder), 1)
}

func TestEscalation_AcknowledgementStopsRemindersAndMail(t *testing.T) {
	circle := createTestCircle(t)
	circle.daniel.Post(circle.PostSOSRecord()+"/ack", nil).RequireSuccess()

	circle.advanceMinutes(5)

	require.Empty(t, circle.server.ListPushes(push.TypeAlertReminder))
	require.Empty(t, circle.server.ListMails())
}

func TestEscalation_AcknowledgementCancelsAQueuedReminder(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.server.DrainOutbox()
	circle.server.Pushes.Intercept(refusePush)
	circle.advanceMinutes(1)
	circle.server.Pushes.Intercept(nil)

	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()
	circle.advanceMinutes(1)

	require.Empty(t, circle.server.ListPushes(push.TypeAlertReminder))
}

func TestEscalation_MailsEachMemberOnceAfter3Minutes(t *testing.T) {
	circle := createTestCircle(t)
	circle.AddMember("Sam Okafor", apptest.JSON{"alerts": false})
	circle.PostSOSRecord()
	circle.advanceMinutes(2)
	require.Empty(t, circle.server.ListMails())

	circle.advanceMinutes(3)

	mails := circle.server.ListMails()
	require.Len(t, mails, 2)
	require.ElementsMatch(t, []string{circle.anna.Email, circle.daniel.Email}, []string{mails[0].To, mails[1].To})
}

func TestEscalation_MailsAtOnceWhenNoMemberHasADevice(t *testing.T) {
	circle := createTestCircle(t)
	circle.anna.RegisterDevice(false)
	circle.daniel.RegisterDevice(false)

	circle.PostSOSRecord()

	require.Len(t, circle.server.ListMails(), 2)
}

func TestEscalation_MailsAtOnceWhenEveryFirstPushFails(t *testing.T) {
	circle := createTestCircle(t)
	circle.server.Pushes.Intercept(refusePush)
	alertPath := circle.PostSOSRecord()

	circle.server.AdvanceClock(time.Second)
	circle.server.AdvanceClock(2 * time.Second)

	require.Equal(t, []string{"Rose pressed the button", "Email sent to 2 members"}, circle.listTimelineTexts(alertPath))
}

func TestEscalation_OneSentPushPreventsTheEarlyMail(t *testing.T) {
	circle := createTestCircle(t)
	circle.server.Pushes.Intercept(func(ctx context.Context, sent fake.Push) error {
		if sent.Token == circle.daniel.PushToken {
			return refusePush(ctx, sent)
		}
		return nil
	})
	alertPath := circle.PostSOSRecord()

	circle.server.AdvanceClock(time.Second)
	circle.server.AdvanceClock(2 * time.Second)

	require.Equal(t, []string{"Rose pressed the button", "Alert sent to 1 member"}, circle.listTimelineTexts(alertPath))
}

func TestEscalation_UnresolvedRemindsTheHandlerAfter30Minutes(t *testing.T) {
	circle := createTestCircle(t)
	circle.daniel.Post(circle.PostSOSRecord()+"/ack", nil).RequireSuccess()

	circle.server.AdvanceClock(29 * time.Minute)
	require.Empty(t, circle.server.ListPushes(push.TypeAlertUnresolved))

	circle.advanceMinutes(2)
	require.Len(t, circle.daniel.ListPushes(push.TypeAlertUnresolved), 1)
	require.Empty(t, circle.anna.ListPushes(push.TypeAlertUnresolved))
}

func TestEscalation_UnresolvedRemindsEveryoneOnceAfter60Minutes(t *testing.T) {
	circle := createTestCircle(t)
	circle.daniel.Post(circle.PostSOSRecord()+"/ack", nil).RequireSuccess()

	for range 4 {
		circle.server.AdvanceClock(30 * time.Minute)
	}

	require.Len(t, circle.daniel.ListPushes(push.TypeAlertUnresolved), 2)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertUnresolved), 1)
}

func TestEscalation_ResolvingStopsTheUnresolvedReminders(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()
	circle.daniel.Post(alertPath+"/resolve", nil).RequireSuccess()

	circle.server.AdvanceClock(time.Hour)

	require.Empty(t, circle.server.ListPushes(push.TypeAlertUnresolved))
}

func TestMetrics_ReportTheAgeOfAnUndeliveredAlert(t *testing.T) {
	circle := createTestCircle(t)
	circle.server.Pushes.Intercept(refusePush)
	circle.PostSOSRecord()

	circle.server.AdvanceClock(time.Second)

	families, err := circle.server.App.Metrics.Gather()
	require.NoError(t, err)
	values := map[string]float64{}
	for _, family := range families {
		values[family.GetName()] = family.GetMetric()[0].GetGauge().GetValue()
	}
	require.InDelta(t, 1, values["kinbell_oldest_undelivered_alert_age_seconds"], 0)
}
