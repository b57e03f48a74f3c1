package seed

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"kinbell.app/server/dev/apiclient"
	"kinbell.app/server/internal/api"
)

const taskHistoryDays = 6

type sampleTask struct {
	title        string
	category     api.TaskCategory
	hour, minute int
	// weekdays is nil for a daily task.
	weekdays      []int
	note          string
	missedDaysAgo []int
}

var sampleTasks = []sampleTask{
	{"Medication", api.TaskCategoryMedication, 7, 30, nil, "", nil},
	{"Drink water", api.TaskCategoryWater, 8, 0, nil, "", []int{0, 4}},
	{"Short walk", api.TaskCategoryWalk, 9, 0, []int{0, 2, 4}, "Around the block, with the cane", nil},
	{"Drink water", api.TaskCategoryWater, 13, 0, nil, "", []int{2}},
	{"Evening pills", api.TaskCategoryMedication, 19, 0, nil, "With food", []int{3}},
}

func (s *seeder) scheduleTasks() {
	for index, sample := range sampleTasks {
		body := apiclient.JSON{
			"title": sample.title, "category": sample.category, "time": fmt.Sprintf("%02d:%02d", sample.hour, sample.minute),
			"repeat": "daily", "note": sample.note,
		}
		if sample.weekdays != nil {
			body["repeat"] = sample.weekdays
		}
		var task api.Task
		s.schedule(s.getLocalTime(taskHistoryDays, 6, index), func(ctx context.Context) error {
			return s.sendRequest(ctx, anna, http.MethodPost, s.getCirclePath()+"/tasks", body, &task)
		})

		for daysAgo := range taskHistoryDays + 1 {
			dueAt := s.getLocalTime(daysAgo, sample.hour, sample.minute)
			isDue := sample.weekdays == nil || slices.Contains(sample.weekdays, int(dueAt.Weekday()))
			if isDue && !slices.Contains(sample.missedDaysAgo, daysAgo) {
				s.schedule(dueAt.Add(time.Duration(2+index+daysAgo)*time.Minute), func(ctx context.Context) error {
					return s.Simulator.PostTaskDone(ctx, s.imei, task.ID, dueAt.Format(time.DateOnly))
				})
			}
		}
	}
}
