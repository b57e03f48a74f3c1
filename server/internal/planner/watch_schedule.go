package planner

import (
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/wearer"
)

// WatchSchedule is the payload of syncTasks. It replaces all that the watch has.
type WatchSchedule struct {
	TimeZone string      `json:"timeZone"`
	Tasks    []WatchTask `json:"tasks"`
	// Occurrences are those of today and tomorrow. Each overrides its task on its date, so that an
	// edit cannot make the watch ask for a second dose.
	Occurrences []WatchOccurrence `json:"occurrences"`
}

// WatchTask is a task that repeats or is dated today or later. It applies from StartDate on.
type WatchTask struct {
	ID        uuid.UUID      `json:"id"`
	Title     string         `json:"title"`
	Category  string         `json:"category"`
	Time      string         `json:"time"`
	Repeat    api.RepeatRule `json:"repeat"`
	Date      *string        `json:"date"`
	Note      *string        `json:"note"`
	StartDate string         `json:"startDate"`
}

// WatchOccurrence is a task on one date.
type WatchOccurrence struct {
	TaskID   uuid.UUID `json:"taskId"`
	Date     string    `json:"date"`
	Title    string    `json:"title"`
	Category string    `json:"category"`
	Time     string    `json:"time"`
	Note     *string   `json:"note"`
	IsDone   bool      `json:"isDone"`
}

func (s *Service) buildWatchSchedule(ctx context.Context, wearerID uuid.UUID, _ json.RawMessage) (any, error) {
	target, err := wearer.Get(ctx, s.DB, wearerID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, outbox.ErrObsolete
	}
	if err != nil {
		return nil, err
	}
	now, err := s.getLocalTime(target)
	if err != nil {
		return nil, err
	}
	versions, err := listActiveVersions(ctx, s.DB, wearerID, now.today)
	if err != nil {
		return nil, err
	}
	payload := WatchSchedule{TimeZone: target.TimeZone, Tasks: []WatchTask{}, Occurrences: []WatchOccurrence{}}
	for _, current := range versions {
		payload.Tasks = append(payload.Tasks, WatchTask{
			ID: current.TaskID, Title: current.Title, Category: current.Category, Time: current.formatTime(), Note: current.Note,
			Repeat: current.getRepeat(), Date: current.formatSingleDate(), StartDate: formatDate(current.StartDate),
		})
	}
	for _, date := range []time.Time{now.today, now.today.Add(day)} {
		occurrences, err := listOccurrences(ctx, s.DB, wearerID, date)
		if err != nil {
			return nil, err
		}
		for _, item := range occurrences {
			payload.Occurrences = append(payload.Occurrences, WatchOccurrence{
				TaskID: item.TaskID, Date: formatDate(date), Title: item.Title, Category: item.Category, Time: item.formatTime(),
				Note: item.Note, IsDone: item.doneAt != nil,
			})
		}
	}
	return payload, nil
}
