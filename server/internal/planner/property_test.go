package planner_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/api"
)

// clockChanges has one clock change of each kind, and zones at the extremes of the offset range.
var clockChanges = []struct{ timeZone, date string }{
	{"America/New_York", "2027-03-14"}, {"America/New_York", "2027-11-07"}, {"Europe/Berlin", "2027-10-31"},
	{"America/Santiago", "2027-04-04"}, {"America/Santiago", "2027-09-05"}, {"America/Nuuk", "2027-03-27"},
	{"Australia/Lord_Howe", "2027-04-04"}, {"Pacific/Chatham", "2027-09-26"}, {"Asia/Kathmandu", "2028-02-29"},
	{"Pacific/Kiritimati", "2028-12-31"}, {"Pacific/Pago_Pago", "2028-01-01"},
}

const propertyStepCount = 12

// taskModel is the definition that was last saved.
type taskModel struct {
	title, time, singleDate string
	weekdays                []int
}

func generateTaskModel(random *rand.Rand, step int, today time.Time) taskModel {
	// Clock changes happen in these hours.
	hour := []int{23, 0, 1, 2, 3, random.IntN(24)}[random.IntN(6)]
	model := taskModel{title: fmt.Sprintf("Version %d", step), time: fmt.Sprintf("%02d:%02d", hour, 15*random.IntN(4))}
	switch random.IntN(4) {
	case 0:
		model.singleDate = today.AddDate(0, 0, random.IntN(3)).Format(time.DateOnly)
	case 1:
		model.weekdays = random.Perm(7)[:1+random.IntN(6)]
	}
	return model
}

func (m taskModel) buildBody() apptest.JSON {
	body := apptest.JSON{"title": m.title, "time": m.time}
	if m.singleDate != "" {
		body["repeat"], body["date"] = "none", m.singleDate
	} else if m.weekdays != nil {
		body["repeat"] = m.weekdays
	}
	return body
}

func (m taskModel) hasOccurrence(date time.Time) bool {
	if m.singleDate != "" {
		return m.singleDate == date.Format(time.DateOnly)
	}
	return m.weekdays == nil || slices.Contains(m.weekdays, int(date.Weekday()))
}

// findDueAt is the definition of a due time: the first minute whose local time is not before date and timeOfDay.
func findDueAt(date time.Time, timeOfDay string, location *time.Location) time.Time {
	target := date.Format(time.DateOnly) + " " + timeOfDay
	instant := date.Add(-15 * time.Hour)
	for instant.In(location).Format("2006-01-02 15:04") < target {
		instant = instant.Add(time.Minute)
	}
	return instant
}

// TestProperty_EditsAcrossClockChanges applies random edits, completions and zone changes. After each,
// due and done occurrences are unchanged, and the later ones follow the last definition.
func TestProperty_EditsAcrossClockChanges(t *testing.T) {
	for seed, change := range clockChanges {
		t.Run(fmt.Sprintf("seed %d in %s", seed, change.timeZone), func(t *testing.T) {
			random := rand.New(rand.NewPCG(uint64(seed), 0))
			f := createFixture(t)
			f.setTimeZone(change.timeZone)
			changeDate := parseTime(t, change.date+"T00:00:00Z")
			f.DrainOutbox()
			f.Clock.Advance(changeDate.AddDate(0, 0, -2).Sub(f.Clock.Now()))
			model := generateTaskModel(random, 0, f.getTodayDate())
			task := f.createTask(model.buildBody())
			window := listDates(changeDate.AddDate(0, 0, -3), 8)

			for step := 1; step <= propertyStepCount; step++ {
				f.DrainOutbox()
				f.Clock.Advance(time.Duration(15*random.IntN(48)) * time.Minute)
				if day := f.getToday(); len(day.Items) > 0 && random.IntN(4) == 0 {
					f.postTaskDone(task, day.Date).RequireSuccess()
				}
				settled := f.listSettledOccurrences(window)
				firstFutureDate := f.getTodayDate().AddDate(0, 0, 1)

				if step == propertyStepCount {
					f.setTimeZone(clockChanges[random.IntN(len(clockChanges))].timeZone)
				} else {
					model = generateTaskModel(random, step, f.getTodayDate())
					f.updateTask(task, model.buildBody())
				}

				for _, expected := range settled {
					require.Equal(t, expected, f.getOnlyOccurrence(expected.Date), "step %d", step)
				}
				require.LessOrEqual(t, len(f.getToday().Items), 1, "step %d", step)
				f.requireModelOccurrences(model, listDates(firstFutureDate, 3))
			}
		})
	}
}

func listDates(firstDate time.Time, count int) []time.Time {
	dates := make([]time.Time, count)
	for index := range dates {
		dates[index] = firstDate.AddDate(0, 0, index)
	}
	return dates
}

func (f fixture) getTodayDate() time.Time {
	f.t.Helper()
	return parseTime(f.t, f.getToday().Today+"T00:00:00Z")
}

// listSettledOccurrences returns the occurrences on dates that are due or done.
func (f fixture) listSettledOccurrences(dates []time.Time) []api.Occurrence {
	f.t.Helper()
	var occurrences []api.Occurrence
	for _, date := range dates {
		occurrences = append(occurrences, f.listOccurrences(date.Format(time.DateOnly))...)
	}
	return slices.DeleteFunc(occurrences, func(occurrence api.Occurrence) bool {
		return occurrence.DoneAt == nil && occurrence.DueAt.After(f.Clock.Now())
	})
}

func (f fixture) requireModelOccurrences(model taskModel, dates []time.Time) {
	f.t.Helper()
	location, err := time.LoadLocation(f.getToday().TimeZone)
	require.NoError(f.t, err)
	for _, date := range dates {
		dateText := date.Format(time.DateOnly)
		if !model.hasOccurrence(date) {
			require.Empty(f.t, f.listOccurrences(dateText), "%+v on %s", model, dateText)
			continue
		}
		actual := f.getOnlyOccurrence(dateText)
		require.Equal(f.t, model.title, actual.Title, "%+v on %s", model, dateText)
		require.Equal(f.t, findDueAt(date, model.time, location), actual.DueAt, "%+v on %s", model, dateText)
	}
}
