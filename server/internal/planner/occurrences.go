package planner

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/planner/plannerdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

// errRepeatedRecord rolls back the transaction of a record that was already stored.
var errRepeatedRecord = errors.New("the taskDone record is a repetition")

// occurrence is a task on one date. doneAt and sentAt are nil until the watch reports it.
type occurrence struct {
	version
	date          time.Time
	doneAt        *time.Time
	sentAt        *time.Time
	isTaskDeleted bool
}

// Completion is a taskDone record.
type Completion struct {
	IMEI   string
	TaskID uuid.UUID
	// Date is the YYYY-MM-DD date of the occurrence, which need not be that of DoneAt.
	Date   string
	DoneAt time.Time
	// SentAt is the time as the watch sent it.
	SentAt time.Time
}

// GetDay returns the occurrences of dateText, or of the wearer's current date if it is nil.
func (s *Service) GetDay(ctx context.Context, userID, wearerID uuid.UUID, dateText *string) (api.PlannerDay, error) {
	found, _, err := access.GetWearer(ctx, s.DB, userID, wearerID, access.Member)
	if err != nil {
		return api.PlannerDay{}, err
	}
	now, err := s.getLocalTime(found)
	if err != nil {
		return api.PlannerDay{}, err
	}
	date := now.today
	if dateText != nil {
		if date, err = parseDate(*dateText); err != nil {
			return api.PlannerDay{}, err
		}
	}
	occurrences, err := listOccurrences(ctx, s.DB, wearerID, date)
	if err != nil {
		return api.PlannerDay{}, err
	}
	items := make([]api.Occurrence, len(occurrences))
	for index, item := range occurrences {
		items[index] = convertOccurrence(item, now.instant)
	}
	return api.PlannerDay{
		Date: formatDate(date), Today: formatDate(now.today), TimeZone: found.TimeZone, Items: items,
		UTCOffsetMinutes: int(getUTCOffset(now.instant, now.location).Minutes()),
	}, nil
}

// CompleteOccurrence marks an occurrence done, even a missed one. It fails with not_found unless the
// wearer of the watch has that occurrence.
func (s *Service) CompleteOccurrence(ctx context.Context, completion Completion) error {
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := wearer.RecordContact(ctx, tx, completion.IMEI, completion.DoneAt)
		if err != nil {
			return err
		}
		target, err := s.findCompletedOccurrence(ctx, tx, locked, completion)
		if err != nil {
			return err
		}
		if target.sentAt != nil && target.sentAt.Equal(completion.SentAt) {
			return errRepeatedRecord
		}
		err = plannerdb.New(tx).UpsertCompletion(ctx, plannerdb.UpsertCompletionParams{
			WearerID: locked.ID, Date: target.date, TaskID: target.TaskID, VersionID: target.ID, DoneAt: completion.DoneAt, SentAt: completion.SentAt,
		})
		if err != nil {
			return fmt.Errorf("store completion of task %s: %w", target.TaskID, err)
		}
		if err := skipMissedCheck(ctx, tx, target); err != nil {
			return err
		}
		return realtime.PublishChange(ctx, tx, locked.ID, api.ServerFrameTypeTaskUpdate)
	})
	if errors.Is(err, errRepeatedRecord) {
		return nil
	}
	return err
}

func (s *Service) findCompletedOccurrence(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, completion Completion) (occurrence, error) {
	date, err := parseDate(completion.Date)
	if err != nil {
		return occurrence{}, err
	}
	now, err := s.getLocalTime(locked)
	if err != nil {
		return occurrence{}, err
	}
	// Tomorrow is allowed because a task just after midnight can be done just before it.
	if tomorrow := now.today.Add(day); date.After(tomorrow) {
		return occurrence{}, apperror.NewInvalidField("date", "must not be after %s, got %s", formatDate(tomorrow), completion.Date)
	}
	occurrences, err := listOccurrences(ctx, tx, locked.ID, date)
	if err != nil {
		return occurrence{}, err
	}
	index := slices.IndexFunc(occurrences, func(item occurrence) bool { return item.TaskID == completion.TaskID })
	if index < 0 {
		return occurrence{}, apperror.New(api.ErrorCodeNotFound, "the wearer has no occurrence of task %s on %s", completion.TaskID, completion.Date)
	}
	return occurrences[index], nil
}

// listOccurrences returns the occurrences of date, ordered by time of day.
func listOccurrences(ctx context.Context, db postgres.Querier, wearerID uuid.UUID, date time.Time) ([]occurrence, error) {
	rows, err := plannerdb.New(db).ListVersionsForDate(ctx, plannerdb.ListVersionsForDateParams{WearerID: wearerID, Date: date})
	if err != nil {
		return nil, fmt.Errorf("list tasks of %s: %w", formatDate(date), err)
	}
	var occurrences []occurrence
	for _, row := range rows {
		covering, err := loadVersion(row.TaskVersion)
		if err != nil {
			return nil, err
		}
		if covering.matchesRepeat(date) {
			occurrences = append(occurrences, occurrence{covering, date, row.DoneAt, row.SentAt, row.IsTaskDeleted})
		}
	}
	return occurrences, nil
}

func convertOccurrence(source occurrence, now time.Time) api.Occurrence {
	converted := api.Occurrence{
		TaskID: source.TaskID, Date: formatDate(source.date), Title: source.Title, Category: api.TaskCategory(source.Category),
		Time: source.formatTime(), Repeat: source.getRepeat(), Note: source.Note, IsTaskDeleted: source.isTaskDeleted,
		DueAt: source.getDueAt(source.date), MissedAt: source.getMissedAt(source.date), DoneAt: source.doneAt,
	}
	switch {
	case source.doneAt != nil:
		converted.Status = api.OccurrenceStatusDone
		converted.DoneTime = new(source.doneAt.In(source.location).Format(clockLayout))
	case now.Before(converted.MissedAt):
		converted.Status = api.OccurrenceStatusPending
	default:
		converted.Status = api.OccurrenceStatusMissed
	}
	return converted
}
