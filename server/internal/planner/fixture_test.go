package planner_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// The clock starts on today, a Sunday, at 09:00 in the wearer's zone.
const (
	yesterday = "2027-01-09"
	today     = "2027-01-10"
	tomorrow  = "2027-01-11"
)

type fixture struct {
	*apptest.Server
	circle *apptest.Circle
	t      *testing.T
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apptest.StartServer(t)
	return fixture{server, server.CreateCircle(), t}
}

// buildTaskBody returns a daily medication task at 10:00, with overrides applied.
func buildTaskBody(overrides apptest.JSON) apptest.JSON {
	body := apptest.JSON{"title": "Medication", "category": "medication", "time": "10:00", "repeat": "daily"}
	maps.Copy(body, overrides)
	return body
}

func getTaskPath(task api.Task) string {
	return "/tasks/" + task.ID.String()
}

func (f fixture) postTask(overrides apptest.JSON) apptest.Response {
	f.t.Helper()
	return f.circle.Admin.Post(f.circle.Path+"/tasks", buildTaskBody(overrides))
}

func (f fixture) createTask(overrides apptest.JSON) api.Task {
	f.t.Helper()
	return apptest.Decode[api.Task](f.postTask(overrides))
}

func (f fixture) putTask(task api.Task, overrides apptest.JSON) apptest.Response {
	f.t.Helper()
	return f.circle.Admin.Request(http.MethodPut, getTaskPath(task), buildTaskBody(overrides))
}

func (f fixture) updateTask(task api.Task, overrides apptest.JSON) {
	f.t.Helper()
	f.putTask(task, overrides).RequireSuccess()
}

func (f fixture) deleteTask(task api.Task) {
	f.t.Helper()
	f.circle.Admin.Request(http.MethodDelete, getTaskPath(task), nil).RequireSuccess()
}

func (f fixture) postTaskDone(task api.Task, date string) apptest.Response {
	f.t.Helper()
	return f.circle.PostRecord("taskDone", apptest.JSON{"taskId": task.ID, "date": date, "at": f.Clock.Now()})
}

func (f fixture) setTimeZone(timeZone string) {
	f.t.Helper()
	f.circle.Admin.Request(http.MethodPatch, f.circle.Path, apptest.JSON{"timeZone": timeZone}).RequireSuccess()
}

func (f fixture) advanceClockTo(text string) {
	f.t.Helper()
	f.AdvanceClock(parseTime(f.t, text).Sub(f.Clock.Now()))
}

func (f fixture) getToday() api.PlannerDay {
	f.t.Helper()
	return apptest.Decode[api.PlannerDay](f.circle.Admin.Get(f.circle.Path + "/occurrences"))
}

func (f fixture) listOccurrences(date string) []api.Occurrence {
	f.t.Helper()
	return apptest.Decode[api.PlannerDay](f.circle.Admin.Get(f.circle.Path + "/occurrences?date=" + date)).Items
}

func (f fixture) getOnlyOccurrence(date string) api.Occurrence {
	f.t.Helper()
	occurrences := f.listOccurrences(date)
	require.Len(f.t, occurrences, 1, "occurrences on %s", date)
	return occurrences[0]
}

// describeDay returns "<time> <title> <status>" for each occurrence of date.
func (f fixture) describeDay(date string) []string {
	f.t.Helper()
	var descriptions []string
	for _, occurrence := range f.listOccurrences(date) {
		descriptions = append(descriptions, occurrence.Time+" "+occurrence.Title+" "+string(occurrence.Status))
	}
	return descriptions
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return parsed.UTC()
}
