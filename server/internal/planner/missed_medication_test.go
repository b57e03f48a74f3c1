package planner_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/push"
)

func (f fixture) listMissedPushBodies() []string {
	var bodies []string
	for _, sent := range f.circle.Admin.ListPushes(push.TypeTaskMissed) {
		bodies = append(bodies, sent.Body)
	}
	return bodies
}

func TestMissedMedication_SendsOnePushAfterAnHour(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)

	f.advanceClockTo("2027-01-10T10:59:59-06:00")
	require.Empty(t, f.ListPushes(push.TypeTaskMissed))
	f.AdvanceClock(time.Second)
	f.AdvanceClock(time.Hour)

	pushes := f.ListPushes(push.TypeTaskMissed)
	require.Len(t, pushes, 1)
	assert.Equal(t, "Rose’s medication", pushes[0].Title)
	assert.Equal(t, "“Medication”, due at 10:00 AM, was not confirmed on the watch.", pushes[0].Body)
	assert.Equal(t, &f.circle.ID, pushes[0].Data.WearerID)
}

func TestMissedMedication_ReachesOnlyMembersWithPreferenceOn(t *testing.T) {
	f := createFixture(t)
	member := f.circle.AddMember("Daniel Whitfield", nil)
	f.circle.Admin.Request(http.MethodPatch, "/me", apptest.JSON{"notificationPreferences": apptest.JSON{"missedMedication": false}}).RequireSuccess()
	f.createTask(nil)

	f.AdvanceClock(2 * time.Hour)

	assert.Len(t, member.ListPushes(push.TypeTaskMissed), 1)
	assert.Empty(t, f.listMissedPushBodies())
}

func TestMissedMedication_DoneOrOtherCategorySendsNothing(t *testing.T) {
	f := createFixture(t)
	f.createTask(apptest.JSON{"category": "water"})
	f.postTaskDone(f.createTask(nil), today).RequireSuccess()

	f.AdvanceClock(2 * time.Hour)

	assert.Empty(t, f.listMissedPushBodies())
}

func TestMissedMedication_CompletionMovesCheckToNextOccurrence(t *testing.T) {
	f := createFixture(t)

	f.postTaskDone(f.createTask(nil), today).RequireSuccess()

	assert.Equal(t, 1, f.CountRows("task_versions WHERE missed_check_at = '2027-01-11T11:00:00-06:00'"))
}

func TestMissedMedication_CompletionOfAnotherDateKeepsTodaysPush(t *testing.T) {
	f := createFixture(t)
	f.postTaskDone(f.createTask(nil), tomorrow).RequireSuccess()

	f.AdvanceClock(2 * time.Hour)

	assert.Len(t, f.listMissedPushBodies(), 1)
}

func TestMissedMedication_UpdatesOpenApps(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)
	socket := f.circle.Admin.OpenSocket()

	f.AdvanceClock(2 * time.Hour)

	assert.JSONEq(t, `{"wearerId": "`+f.circle.ID.String()+`"}`, string(socket.WaitForFrame(api.ServerFrameTypeTaskUpdate).Payload))
}

func TestMissedMedication_DueBeforeCreationSendsNothingUntilNextDay(t *testing.T) {
	f := createFixture(t)
	f.advanceClockTo("2027-01-10T15:00:00-06:00")
	f.createTask(apptest.JSON{"time": "09:00"})

	f.AdvanceClock(2 * time.Hour)
	assert.Empty(t, f.listMissedPushBodies())
	f.advanceClockTo("2027-01-11T10:00:00-06:00")
	assert.Len(t, f.listMissedPushBodies(), 1)
}

func TestMissedMedication_EditAfterDueTimeKeepsOnePushWithOldTitle(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.AdvanceClock(90 * time.Minute)

	f.updateTask(task, apptest.JSON{"title": "Noon pills", "time": "12:00"})
	f.AdvanceClock(4 * time.Hour)

	assert.Equal(t, []string{"“Medication”, due at 10:00 AM, was not confirmed on the watch."}, f.listMissedPushBodies())
}

func TestMissedMedication_EditOrDeleteBeforeDueTimeCancelsPush(t *testing.T) {
	f := createFixture(t)
	f.updateTask(f.createTask(nil), apptest.JSON{"time": "20:00"})
	f.deleteTask(f.createTask(nil))

	f.AdvanceClock(3 * time.Hour)

	assert.Empty(t, f.listMissedPushBodies())
}

func TestMissedMedication_AfterDowntimeSendsOnlyLastDay(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)

	f.advanceClockTo("2027-01-15T08:00:00-06:00")

	assert.Equal(t, []string{"“Medication”, due at 10:00 AM on Thursday, was not confirmed on the watch."}, f.listMissedPushBodies())
}

func TestMissedMedication_ConcurrentInstancesSendOnePushPerOccurrence(t *testing.T) {
	f := createFixture(t)
	instances := []*apptest.Server{f.Server, f.StartInstance(), f.StartInstance()}
	for range 5 {
		f.createTask(nil)
	}
	f.DrainOutbox()
	f.Clock.Advance(2 * time.Hour)

	jobErrors := apptest.RunConcurrently(len(instances), func(index int) error { return instances[index].App.RunDueJobs(t.Context()) })

	assert.Equal(t, []error{nil, nil, nil}, jobErrors)
	assert.Len(t, f.listMissedPushBodies(), 5)
}

func TestMissedMedication_FailingCheckDoesNotBlockOthers(t *testing.T) {
	f := createFixture(t)
	failingTask := f.createTask(apptest.JSON{"time": "09:30"})
	f.createTask(nil)
	f.DrainOutbox()
	f.ExecSQL("UPDATE task_versions SET time_zone = 'Invalid/Zone' WHERE task_id = $1", failingTask.ID)
	f.Clock.Advance(2 * time.Hour)

	require.ErrorContains(t, f.App.RunDueJobs(t.Context()), "Invalid/Zone")

	assert.Len(t, f.listMissedPushBodies(), 1)
}

func TestMissedMedication_FinishedVersionsLeaveJobIndex(t *testing.T) {
	f := createFixture(t)
	f.createTask(apptest.JSON{"repeat": "none", "date": today})
	f.deleteTask(f.createTask(nil))

	f.AdvanceClock(2 * time.Hour)

	assert.Zero(t, f.CountRows("task_versions WHERE missed_check_at IS NOT NULL"))
}
