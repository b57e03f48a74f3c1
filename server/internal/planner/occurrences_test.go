package planner_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

func TestOccurrence_IsPendingThenMissedThenDone(t *testing.T) {
	f := createFixture(t)
	f.advanceClockTo("2027-01-11T08:00:00-06:00")
	task := f.createTask(apptest.JSON{"time": "09:00"})

	f.advanceClockTo("2027-01-11T09:59:59-06:00")
	assert.Equal(t, []string{"09:00 Medication pending"}, f.describeDay(tomorrow))
	f.AdvanceClock(time.Second)
	assert.Equal(t, []string{"09:00 Medication missed"}, f.describeDay(tomorrow))
	f.postTaskDone(task, tomorrow).RequireSuccess()
	assert.Equal(t, []string{"09:00 Medication done"}, f.describeDay(tomorrow))
}

func TestOccurrence_CreatedAfterDueTimeIsPendingForAnHour(t *testing.T) {
	f := createFixture(t)
	f.advanceClockTo("2027-01-10T15:00:00-06:00")

	f.createTask(apptest.JSON{"time": "09:00"})

	f.AdvanceClock(59 * time.Minute)
	assert.Equal(t, []string{"09:00 Medication pending"}, f.describeDay(today))
	f.AdvanceClock(time.Minute)
	assert.Equal(t, []string{"09:00 Medication missed"}, f.describeDay(today))
	assert.Empty(t, f.describeDay(yesterday))
}

func TestGetDay_ListsMatchingTasksInOrderOfTime(t *testing.T) {
	f := createFixture(t)
	f.createTask(apptest.JSON{"title": "Daily", "time": "19:00"})
	f.createTask(apptest.JSON{"title": "Sunday", "time": "12:00", "repeat": []int{0}})
	f.createTask(apptest.JSON{"title": "Once", "time": "07:00", "repeat": "none", "date": tomorrow})

	assert.Equal(t, []string{"12:00 Sunday pending", "19:00 Daily pending"}, f.describeDay(today))
	assert.Equal(t, []string{"07:00 Once pending", "19:00 Daily pending"}, f.describeDay(tomorrow))
	assert.Equal(t, []string{"19:00 Daily pending"}, f.describeDay("2099-12-31"))
}

func TestGetDay_DefaultsToDateOfWearer(t *testing.T) {
	f := createFixture(t)
	f.advanceClockTo("2027-01-11T11:00:00+09:00")

	expected := api.PlannerDay{Date: today, Today: today, TimeZone: "America/Chicago", UTCOffsetMinutes: -360, Items: []api.Occurrence{}}
	assert.Equal(t, expected, f.getToday())
}

func TestGetDay_RefusesInvalidDate(t *testing.T) {
	f := createFixture(t)

	for _, date := range []string{"today", "2027-02-30", "2027-1-5", "2019-12-31", "2100-01-01"} {
		f.circle.Admin.Get(f.circle.Path + "/occurrences?date=" + date).RequireInvalidField("date")
	}
}

func TestGetDay_ShowsDaysOnWhichNoJobRan(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)

	f.Clock.Advance(72 * time.Hour)
	f.Restart()

	for _, date := range []string{today, tomorrow, "2027-01-12"} {
		assert.Equal(t, []string{"10:00 Medication missed"}, f.describeDay(date), date)
	}
}

func TestGetDay_ClockChangeYieldsOneOccurrence(t *testing.T) {
	testCases := []struct{ name, timeZone, time, date, expectedDueAt string }{
		{"skipped in New York", "America/New_York", "02:30", "2027-03-14", "2027-03-14T03:00:00-04:00"},
		{"repeated in New York", "America/New_York", "01:30", "2027-11-07", "2027-11-07T01:30:00-04:00"},
		{"skipped in Berlin", "Europe/Berlin", "02:30", "2027-03-28", "2027-03-28T03:00:00+02:00"},
		{"repeated in Berlin", "Europe/Berlin", "02:30", "2027-10-31", "2027-10-31T02:30:00+02:00"},
		{"skipped midnight", "America/Santiago", "00:00", "2027-09-05", "2027-09-05T01:00:00-03:00"},
		{"skipped half hour", "Australia/Lord_Howe", "02:10", "2027-10-03", "2027-10-03T02:30:00+11:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			f := createFixture(t)
			f.setTimeZone(testCase.timeZone)

			f.createTask(apptest.JSON{"time": testCase.time})

			assert.Equal(t, parseTime(t, testCase.expectedDueAt), f.getOnlyOccurrence(testCase.date).DueAt)
		})
	}
}

func TestTimeZoneChange_MovesOnlyOccurrencesThatAreNotDue(t *testing.T) {
	f := createFixture(t)
	f.createTask(nil)
	f.advanceClockTo("2027-01-10T10:30:00-06:00")
	expected := f.getOnlyOccurrence(today)

	f.setTimeZone("America/Los_Angeles")

	assert.Equal(t, expected, f.getOnlyOccurrence(today))
	assert.Equal(t, parseTime(t, "2027-01-11T10:00:00-08:00"), f.getOnlyOccurrence(tomorrow).DueAt)
}

func TestTaskDone_AfterMidnightMarksItsOwnDate(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(apptest.JSON{"time": "23:30"})
	f.advanceClockTo("2027-01-11T00:10:00-06:00")

	f.postTaskDone(task, today).RequireSuccess()

	assert.Equal(t, []string{"23:30 Medication done"}, f.describeDay(today))
	assert.Equal(t, new("00:10"), f.getOnlyOccurrence(today).DoneTime)
	assert.Equal(t, []string{"23:30 Medication pending"}, f.describeDay(tomorrow))
}

func TestTaskDone_EarliestReportWins(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.AdvanceClock(3 * time.Hour)

	for _, at := range []string{"2027-01-10T10:20:00-06:00", "2027-01-10T10:05:00-06:00", "2027-01-10T10:40:00-06:00"} {
		f.circle.PostRecord("taskDone", apptest.JSON{"taskId": task.ID, "date": today, "at": at}).RequireSuccess()
	}

	assert.Equal(t, new("10:05"), f.getOnlyOccurrence(today).DoneTime)
}

func TestTaskDone_RepeatedRecordWithFutureTimeChangesNothing(t *testing.T) {
	f := createFixture(t)
	payload := apptest.JSON{"taskId": f.createTask(nil).ID, "date": today, "at": "2030-01-01T00:00:00Z"}
	f.circle.PostRecord("taskDone", payload).RequireSuccess()
	f.AdvanceClock(5 * time.Minute)

	f.circle.PostRecord("taskDone", payload).RequireSuccess()

	assert.Equal(t, &apptest.StartTime, f.getOnlyOccurrence(today).DoneAt)
	assert.Equal(t, &apptest.StartTime, apptest.Decode[api.Circle](f.circle.Admin.Get(f.circle.Path)).LastReportAt)
}

func TestTaskDone_DueOccurrenceOfDeletedTaskIsAccepted(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)
	f.AdvanceClock(time.Hour)
	f.deleteTask(task)

	f.postTaskDone(task, today).RequireSuccess()

	assert.Equal(t, []string{"10:00 Medication done"}, f.describeDay(today))
}

func TestTaskDone_FromWatchOfAnotherWearerIsRefused(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)

	response := f.CreateCircle().PostRecord("taskDone", apptest.JSON{"taskId": task.ID, "date": today, "at": f.Clock.Now()})

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	assert.Equal(t, []string{"10:00 Medication pending"}, f.describeDay(today))
}

func TestTaskDone_DateWithoutOccurrenceIsRefused(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(apptest.JSON{"repeat": []int{0, 6}})

	f.postTaskDone(task, yesterday).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	f.postTaskDone(task, tomorrow).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestTaskDone_InvalidFieldIsNamed(t *testing.T) {
	f := createFixture(t)
	task := f.createTask(nil)

	f.circle.PostRecord("taskDone", nil).RequireInvalidField("taskId")
	f.circle.PostRecord("taskDone", apptest.JSON{"taskId": "1", "date": today, "at": f.Clock.Now()}).RequireInvalidField("taskId")
	f.circle.PostRecord("taskDone", apptest.JSON{"taskId": task.ID, "date": today, "at": "noon"}).RequireInvalidField("at")
	f.postTaskDone(task, "01/10/2027").RequireInvalidField("date")
	f.postTaskDone(task, "2027-01-12").RequireInvalidField("date")
}
