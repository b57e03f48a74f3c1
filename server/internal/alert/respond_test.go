package alert_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/push"
)

func TestAcknowledge_TellsOnlyTheOtherMembers(t *testing.T) {
	circle := createTestCircle(t)

	circle.daniel.Post(circle.PostSOSRecord()+"/ack", nil).RequireSuccess()

	require.Equal(t, "Daniel is handling this", circle.anna.ListPushes(push.TypeAlertAcknowledged)[0].Title)
	require.Empty(t, circle.daniel.ListPushes(push.TypeAlertAcknowledged))
}

func TestAcknowledge_TellsTheWatchWhoIsComing(t *testing.T) {
	circle := createTestCircle(t)

	alert := apptest.Decode[api.Alert](circle.daniel.Post(circle.PostSOSRecord()+"/ack", nil))

	commands := circle.server.ListCommands(command.TypeUpdateAlertStatus)
	require.Len(t, commands, 1)
	require.JSONEq(t, fmt.Sprintf(`{"alertId": %q, "status": "acknowledged", "handlerName": "Daniel"}`, alert.ID),
		string(apptest.EncodeJSON(t, commands[0].Payload)))
}

func TestAcknowledge_SecondMemberGetsConflictWithTheHandler(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

	conflict := circle.anna.Post(alertPath+"/ack", nil).RequireError(http.StatusConflict, api.ErrorCodeAlreadyHandled)

	require.Equal(t, &api.Person{ID: &circle.daniel.ID, Name: "Daniel Whitfield"}, conflict.Handler)
}

func TestAcknowledge_RepeatByTheHandlerChangesNothing(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()
	circle.server.AdvanceClock(time.Second)

	alert := apptest.Decode[api.Alert](circle.daniel.Post(alertPath+"/ack", nil))

	require.Equal(t, new(getTime(0)), alert.AcknowledgedAt)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertAcknowledged), 1)
}

func TestAcknowledge_TwentyConcurrentCallsGiveOneHandler(t *testing.T) {
	circle := createTestCircle(t)
	members := []*apptest.User{circle.anna, circle.daniel}
	for len(members) < 20 {
		members = append(members, circle.AddMember("Priya Nair", nil))
	}
	alertPath := circle.PostSOSRecord()

	statuses := apptest.RunConcurrently(20, func(index int) int { return members[index].Post(alertPath+"/ack", nil).Status })

	membersByStatus := map[int][]*apptest.User{}
	for index, status := range statuses {
		membersByStatus[status] = append(membersByStatus[status], members[index])
	}
	require.Len(t, membersByStatus[http.StatusOK], 1)
	require.Len(t, membersByStatus[http.StatusConflict], 19)
	require.Equal(t, &membersByStatus[http.StatusOK][0].ID, circle.getAlert(alertPath).HandledByUserID)
}

func TestAcknowledge_RacingAResolveNeverReopens(t *testing.T) {
	circle := createTestCircle(t)
	actions := []string{"/ack", "/resolve"}
	members := []*apptest.User{circle.daniel, circle.anna}
	for round := range 20 {
		alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-time.Duration(round) * time.Second)})

		statuses := apptest.RunConcurrently(2, func(index int) int { return members[index].Post(alertPath+actions[index], nil).Status })

		require.Contains(t, []int{http.StatusOK, http.StatusConflict}, statuses[0])
		require.Equal(t, api.AlertStatusResolved, circle.getAlert(alertPath).Status)
	}
}

func TestAcknowledge_NamedOthersAreHandledWithOnePush(t *testing.T) {
	circle := createTestCircle(t)
	olderPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-time.Second)})
	alertPath := circle.PostSOSRecord()

	circle.daniel.Post(alertPath+"/ack", apptest.JSON{"otherAlertIds": circle.getAlert(alertPath).OtherOpenAlertIds}).RequireSuccess()

	require.Equal(t, api.AlertStatusAcknowledged, circle.getAlert(olderPath).Status)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertAcknowledged), 1)
}

func TestResolve_LeavesAPressThatTheCallerHasNotSeenOpen(t *testing.T) {
	circle := createTestCircle(t)
	olderPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-2 * time.Second)})
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(-time.Second)})
	seenIDs := circle.getAlert(alertPath).OtherUnresolvedAlertIds
	unseenPath := circle.PostSOSRecord()

	circle.anna.Post(alertPath+"/resolve", apptest.JSON{"otherAlertIds": seenIDs}).RequireSuccess()

	require.Equal(t, api.AlertStatusResolved, circle.getAlert(olderPath).Status)
	require.Equal(t, api.AlertStatusOpen, circle.getAlert(unseenPath).Status)
}

func TestResolve_IgnoresAlertsOfAnotherCircle(t *testing.T) {
	circle := createTestCircle(t)
	otherCircle := circle.server.CreateCircle()
	otherPath := otherCircle.PostSOSRecord()

	body := apptest.JSON{"otherAlertIds": []string{strings.TrimPrefix(otherPath, "/alerts/")}}
	circle.anna.Post(circle.PostSOSRecord()+"/resolve", body).RequireSuccess()

	require.Equal(t, api.AlertStatusOpen, apptest.Decode[api.Alert](otherCircle.Admin.Get(otherPath)).Status)
}

func TestResolve_StoresOutcomeAndTrimmedNote(t *testing.T) {
	circle := createTestCircle(t)

	alert := apptest.Decode[api.Alert](circle.anna.Post(circle.PostSOSRecord()+"/resolve", apptest.JSON{"outcome": "helped", "note": " Not hurt.\n"}))

	require.Equal(t, new(api.AlertOutcomeHelped), alert.Outcome)
	require.Equal(t, new("Not hurt."), alert.ResolvedNote)
}

func TestResolve_TellsTheOthersTheOutcomeWithoutTheNote(t *testing.T) {
	circle := createTestCircle(t)

	circle.anna.Post(circle.PostSOSRecord()+"/resolve", apptest.JSON{"outcome": "false_alarm", "note": "Sat on it"}).RequireSuccess()

	require.Equal(t, "Anna marked it resolved: false alarm.", circle.daniel.ListPushes(push.TypeAlertResolved)[0].Body)
}

func TestResolve_SecondMemberGetsConflict(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.anna.Post(alertPath+"/resolve", nil).RequireSuccess()

	circle.daniel.Post(alertPath+"/resolve", apptest.JSON{"note": "Mine"}).RequireError(http.StatusConflict, api.ErrorCodeAlertResolved)
}

func TestResolve_NoteOver500CharactersIsRefused(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()

	circle.anna.Post(alertPath+"/resolve", apptest.JSON{"note": strings.Repeat("é", 501)}).RequireInvalidField("note")

	require.Equal(t, api.AlertStatusOpen, circle.getAlert(alertPath).Status)
}

func TestRequestBackup_PushesOnceAndKeepsTheStatus(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

	circle.daniel.Post(alertPath+"/request-backup", nil).RequireSuccess()
	alert := apptest.Decode[api.Alert](circle.daniel.Post(alertPath+"/request-backup", nil))

	require.Equal(t, api.AlertStatusAcknowledged, alert.Status)
	require.Len(t, circle.anna.ListPushes(push.TypeAlertBackupRequested), 1)
	require.Empty(t, circle.daniel.ListPushes(push.TypeAlertBackupRequested))
}

func TestRequestBackup_IsOnlyForTheHandler(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

	circle.anna.Post(alertPath+"/request-backup", nil).RequireError(http.StatusConflict, api.ErrorCodeNotHandler)
}

func TestHandleMemberLoss_AsksTheOthersForBackup(t *testing.T) {
	losses := map[string]func(testCircle){
		"handler leaves": func(c testCircle) {
			c.daniel.Request(http.MethodDelete, c.GetMemberPath(c.daniel), nil).RequireSuccess()
		},
		"handler loses the right": func(c testCircle) { c.SetRights(c.daniel, apptest.JSON{"alerts": false}) },
	}
	for name, causeLoss := range losses {
		t.Run(name, func(t *testing.T) {
			circle := createTestCircle(t)
			alertPath := circle.PostSOSRecord()
			circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

			causeLoss(circle)

			require.Len(t, circle.anna.ListPushes(push.TypeAlertBackupRequested), 1)
			require.True(t, circle.getAlert(alertPath).IsHandlerGone)
		})
	}
}

func TestTimeline_ListsEveryStepInOrder(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.postSOSPayload(apptest.JSON{"at": getTime(0), "lat": 41.5, "lng": -87.5})
	circle.advanceMinutes(3)
	for _, action := range []string{"/view", "/view", "/ack", "/request-backup"} {
		circle.daniel.Post(alertPath+action, nil).RequireSuccess()
	}
	circle.anna.Post(alertPath+"/resolve", apptest.JSON{"outcome": "helped"}).RequireSuccess()

	require.Equal(t, []string{
		"Rose pressed the button", "Location attached", "Alert sent to 2 members", "3 reminders sent", "Email sent to 2 members",
		"Daniel opened the alert", "Daniel answered the alert", "Daniel asked for backup", "Anna marked it resolved: Rose got help",
	}, circle.listTimelineTexts(alertPath))
}

func TestTimeline_DoesNotSayThatADepartedHandlerIsHandlingIt(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

	circle.SetRights(circle.daniel, apptest.JSON{"alerts": false})

	require.Contains(t, circle.listTimelineTexts(alertPath), "Daniel answered the alert")
}

func TestTimeline_ShowsADeletedAccountAsFormerMember(t *testing.T) {
	circle := createTestCircle(t)
	alertPath := circle.PostSOSRecord()
	circle.daniel.Post(alertPath+"/ack", nil).RequireSuccess()

	circle.daniel.Request(http.MethodDelete, "/me", apptest.JSON{"password": apptest.Password}).RequireSuccess()

	require.Equal(t, &api.Person{Name: "Former member"}, circle.getAlert(alertPath).Handler)
	require.NotContains(t, strings.Join(circle.listTimelineTexts(alertPath), "\n"), "Daniel")
}
