package planner_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/planner"
)

func (f fixture) listWatchSchedules() []planner.WatchSchedule {
	f.t.Helper()
	var schedules []planner.WatchSchedule
	for _, sent := range f.ListCommands(command.TypeSyncTasks) {
		require.Equal(f.t, f.circle.IMEI, sent.IMEI)
		schedules = append(schedules, sent.Payload.(planner.WatchSchedule))
	}
	require.NotEmpty(f.t, schedules)
	return schedules
}

func (f fixture) getLastWatchSchedule() planner.WatchSchedule {
	f.t.Helper()
	schedules := f.listWatchSchedules()
	return schedules[len(schedules)-1]
}

func TestSyncTasks_EditAfterDueTimeAppliesFromTomorrow(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.AdvanceClock(time.Hour)
	f.postTaskDone(task, today).RequireSuccess()

	f.updateTask(task, apptest.JSON{"title": "Evening pills", "time": "20:00", "note": "With food"})

	id := task.ID.String()
	assert.JSONEq(t, `{
		"timeZone": "America/Chicago",
		"tasks": [{
			"id": "`+id+`", "title": "Evening pills", "category": "medication", "time": "20:00", "repeat": "daily",
			"date": null, "note": "With food", "startDate": "2027-01-11"
		}],
		"occurrences": [
			{"taskId": "`+id+`", "date": "2027-01-10", "title": "Medication", "category": "medication", "time": "10:00", "note": null, "isDone": true},
			{"taskId": "`+id+`", "date": "2027-01-11", "title": "Evening pills", "category": "medication", "time": "20:00", "note": "With food", "isDone": false}
		]
	}`, string(apptest.EncodeJSON(t, f.getLastWatchSchedule())))
}

func TestSyncTasks_DeletingLastTaskSendsEmptySchedule(t *testing.T) {
	f := createFixture(t)

	f.deleteTask(f.createTask(nil))

	assert.JSONEq(t, `{"timeZone": "America/Chicago", "tasks": [], "occurrences": []}`, string(apptest.EncodeJSON(t, f.getLastWatchSchedule())))
}

func TestSyncTasks_RetryCarriesStateAtSendTime(t *testing.T) {
	f := createFixture(t)
	f.DrainOutbox()
	f.Commands.Clear()
	f.Commands.Intercept(func(context.Context, command.Command) error { return errors.New("gateway is unavailable") })
	f.updateTask(f.createTask(nil), apptest.JSON{"title": "Evening pills"})
	f.DrainOutbox()

	f.Commands.Intercept(nil)
	f.AdvanceClock(time.Minute)

	assert.Equal(t, "Evening pills", f.listWatchSchedules()[0].Tasks[0].Title)
}

func TestSyncTasks_TimeZoneChangeReachesWatch(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)
	f.DrainOutbox()

	f.setTimeZone("Asia/Tokyo")

	assert.Equal(t, "Asia/Tokyo", f.getLastWatchSchedule().TimeZone)
}
