package planner_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/planner"
)

func TestCreateTask_StoresNormalizedFields(t *testing.T) {
	f := createFixture(t)

	created := f.createTask(apptest.JSON{"title": " Short walk\u200b", "category": "walk", "time": "9:05", "repeat": []int{4, 0, 4}, "date": today, "note": "  "})

	expected := api.Task{
		ID: created.ID, WearerID: f.circle.ID, Title: "Short walk", Category: api.TaskCategoryWalk, Time: "09:05",
		Repeat: api.RepeatRule{Kind: api.RepeatKindWeekdays, Weekdays: []int{0, 4}}, CreatedBy: &f.circle.Admin.ID,
	}
	assert.Equal(t, expected, created)
	assert.Equal(t, expected, apptest.Decode[api.Task](f.circle.Admin.Get(getTaskPath(created))))
}

func TestCreateTask_InvalidFieldIsNamed(t *testing.T) {
	f := createFixture(t)
	invalidBodies := map[string][]apptest.JSON{
		"title":    {{"title": " "}, {"title": strings.Repeat("a", 61)}, {"title": "a\x00b"}},
		"category": {{"category": "nap"}},
		"time":     {{"time": "24:00"}, {"time": "9 am"}},
		"repeat":   {{"repeat": "weekly"}, {"repeat": []int{}}, {"repeat": []int{7}}, {"repeat": nil}},
		"note":     {{"note": strings.Repeat("a", 201)}},
		"date":     {{"repeat": "none"}, {"repeat": "none", "date": yesterday}, {"repeat": "none", "date": "2027-02-30"}, {"repeat": "none", "date": "2100-01-01"}},
	}

	for field, bodies := range invalidBodies {
		for _, overrides := range bodies {
			f.postTask(overrides).RequireInvalidField(field)
		}
	}

	assert.Zero(t, f.CountRows("tasks"))
}

func TestCreateTask_ConcurrentRequestsStopAtLimit(t *testing.T) {
	f := createFixture(t)

	responses := apptest.RunConcurrently(planner.MaxActiveTasks+3, func(int) apptest.Response { return f.postTask(nil) })

	refused := slices.DeleteFunc(responses, func(response apptest.Response) bool { return response.Status == http.StatusCreated })
	require.Len(t, refused, 3)
	refused[0].RequireError(http.StatusConflict, api.ErrorCodeTaskLimitReached)
}

func TestTaskLimit_CountsOnlyRepeatingAndUpcomingTasks(t *testing.T) {
	f := createFixture(t)
	pastTask := f.createTask(apptest.JSON{"repeat": "none", "date": today})
	f.deleteTask(f.createTask(nil))
	f.AdvanceClock(24 * time.Hour)
	var activeTask api.Task
	for range planner.MaxActiveTasks {
		activeTask = f.createTask(nil)
	}

	f.updateTask(activeTask, apptest.JSON{"title": "Evening pills"})
	f.putTask(pastTask, nil).RequireError(http.StatusConflict, api.ErrorCodeTaskLimitReached)
}

func TestTasks_MemberWithoutPlanEditCanOnlyRead(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	member := f.circle.AddMember("Daniel Whitfield", nil)

	member.Get(f.circle.Path + "/occurrences").RequireSuccess()
	member.Get(getTaskPath(task)).RequireSuccess()
	member.Post(f.circle.Path+"/tasks", buildTaskBody(nil)).RequireError(http.StatusForbidden, api.ErrorCodeNotPermitted)
	member.Request(http.MethodPut, getTaskPath(task), buildTaskBody(nil)).RequireError(http.StatusForbidden, api.ErrorCodeNotPermitted)
	member.Request(http.MethodDelete, getTaskPath(task), nil).RequireError(http.StatusForbidden, api.ErrorCodeNotPermitted)
}

func TestTasks_UserOutsideCircleGetsNotFound(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	outsider := f.CreateUser("Olga Berg")

	outsider.Get(f.circle.Path+"/occurrences").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	outsider.Get(getTaskPath(task)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	outsider.Request(http.MethodDelete, getTaskPath(task), nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUpdateTask_LeavesPastDaysUnchanged(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(apptest.JSON{"note": "With food"})
	f.postTaskDone(task, today).RequireSuccess()
	f.AdvanceClock(48 * time.Hour)
	expected := slices.Concat(f.listOccurrences(today), f.listOccurrences(tomorrow))

	f.updateTask(task, apptest.JSON{"title": "Walk", "category": "walk", "time": "16:00", "repeat": []int{2}})

	require.Len(t, expected, 2)
	assert.Equal(t, expected, slices.Concat(f.listOccurrences(today), f.listOccurrences(tomorrow)))
	assert.Equal(t, []string{"16:00 Walk pending"}, f.describeDay("2027-01-12"))
	assert.Empty(t, f.describeDay("2027-01-13"))
}

func TestUpdateTask_DueOccurrenceIsNeitherChangedNorRepeated(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.AdvanceClock(time.Hour)

	f.updateTask(task, apptest.JSON{"title": "Evening pills", "time": "20:00"})
	f.updateTask(task, apptest.JSON{"title": "Night pills", "time": "22:00"})

	assert.Equal(t, []string{"10:00 Medication pending"}, f.describeDay(today))
	assert.Equal(t, []string{"22:00 Night pills pending"}, f.describeDay(tomorrow))
}

func TestUpdateTask_OccurrenceDoneEarlyIsNeitherChangedNorRepeated(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.postTaskDone(task, today).RequireSuccess()

	f.updateTask(task, apptest.JSON{"title": "Evening pills", "time": "20:00"})

	assert.Equal(t, []string{"10:00 Medication done"}, f.describeDay(today))
}

func TestUpdateTask_OccurrenceMovedIntoPastStaysPendingForAnHour(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(apptest.JSON{"time": "20:00"})
	f.AdvanceClock(6 * time.Hour)

	f.updateTask(task, apptest.JSON{"time": "10:00"})

	assert.Equal(t, []string{"10:00 Medication pending"}, f.describeDay(today))
	assert.Equal(t, parseTime(t, "2027-01-10T16:00:00-06:00"), f.getOnlyOccurrence(today).MissedAt)
}

func TestUpdateTask_SingleDateCanMoveEarlier(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(apptest.JSON{"repeat": "none", "date": "2027-01-20"})

	f.updateTask(task, apptest.JSON{"repeat": "none", "date": tomorrow})

	assert.Len(t, f.listOccurrences(tomorrow), 1)
	assert.Empty(t, f.listOccurrences("2027-01-20"))
}

func TestUpdateTask_ConcurrentEditsYieldOneOccurrence(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return f.putTask(task, apptest.JSON{"time": "11:00"}) })

	for _, response := range responses {
		response.RequireSuccess()
	}
	assert.Equal(t, []string{"11:00 Medication pending"}, f.describeDay(today))
}

func TestDeleteTask_LeavesDueOccurrencesUnchanged(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.postTaskDone(task, today).RequireSuccess()
	f.AdvanceClock(25 * time.Hour)
	expected := []api.Occurrence{f.getOnlyOccurrence(today), f.getOnlyOccurrence(tomorrow)}
	expected[0].IsTaskDeleted, expected[1].IsTaskDeleted = true, true

	f.deleteTask(task)

	assert.Equal(t, expected, slices.Concat(f.listOccurrences(today), f.listOccurrences(tomorrow)))
	assert.Empty(t, f.listOccurrences("2027-01-12"))
}

func TestDeleteTask_RemovesOccurrenceThatIsNotDue(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)

	f.deleteTask(task)

	assert.Empty(t, f.listOccurrences(today))
	f.circle.Admin.Get(getTaskPath(task)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.putTask(task, nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteCircle_RemovesPlannerRows(t *testing.T) {
	f := createFixture(t)
	f.postTaskDone(f.createTask(nil), today).RequireSuccess()

	f.circle.Admin.Request(http.MethodDelete, f.circle.Path, nil).RequireSuccess()

	assert.Zero(t, f.CountRows("tasks")+f.CountRows("task_versions")+f.CountRows("task_completions"))
}

func TestTasks_EachChangePublishesTaskUpdate(t *testing.T) {
	f := createFixture(t)
	socket := f.circle.AddMember("Daniel Whitfield", nil).OpenSocket()

	task := f.createTask(nil)
	f.updateTask(task, apptest.JSON{"time": "11:00"})
	f.postTaskDone(task, today).RequireSuccess()
	f.deleteTask(task)

	frames := socket.ReadPublishedFrames()
	require.Len(t, frames, 4)
	for _, frame := range frames {
		assert.Equal(t, api.ServerFrameTypeTaskUpdate, frame.Type)
		assert.JSONEq(t, `{"wearerId":"`+f.circle.ID.String()+`"}`, string(frame.Payload))
	}
}
