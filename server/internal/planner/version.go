package planner

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/planner/plannerdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// missedDelay is how long an occurrence stays pending.
const missedDelay = 60 * time.Minute

// version is the definition of a task over a range of dates, with its time zone loaded.
type version struct {
	plannerdb.TaskVersion
	location *time.Location
}

func loadVersion(row plannerdb.TaskVersion) (version, error) {
	location, err := wearer.LoadLocation(row.TimeZone)
	if err != nil {
		return version{}, fmt.Errorf("load time zone of task %s: %w", row.TaskID, err)
	}
	return version{row, location}, nil
}

func (v version) getRepeat() api.RepeatRule {
	return api.RepeatRule{Kind: api.RepeatKind(v.RepeatKind), Weekdays: v.Weekdays}
}

// matchesRepeat ignores the range of dates that the version covers.
func (v version) matchesRepeat(date time.Time) bool {
	switch api.RepeatKind(v.RepeatKind) {
	case api.RepeatKindNone:
		return date.Equal(*v.SingleDate)
	case api.RepeatKindWeekdays:
		return slices.Contains(v.Weekdays, int(date.Weekday()))
	default:
		return true
	}
}

func (v version) getWallClock(date time.Time) time.Time {
	return date.Add(time.Duration(v.MinuteOfDay) * time.Minute)
}

func (v version) formatTime() string {
	return v.getWallClock(time.Time{}).Format(clockLayout)
}

func (v version) formatSingleDate() *string {
	if v.SingleDate == nil {
		return nil
	}
	return new(formatDate(*v.SingleDate))
}

func (v version) getDueAt(date time.Time) time.Time {
	return resolveWallClock(v.getWallClock(date), v.location)
}

// getMissedAt gives the wearer a full missedDelay even if the occurrence was scheduled after its due time.
func (v version) getMissedAt(date time.Time) time.Time {
	return getLaterTime(v.getDueAt(date), v.CreatedAt).Add(missedDelay)
}

// findNextDate returns the first date from fromDate on that has an occurrence, or nil.
func (v version) findNextDate(fromDate time.Time) *time.Time {
	for date := getLaterTime(fromDate, v.StartDate); date.Before(v.EndDate); date = date.Add(day) {
		if v.matchesRepeat(date) {
			return &date
		}
	}
	return nil
}

// getFirstEditableDate returns the first date on which no version of the task has a due occurrence.
func (v version) getFirstEditableDate(now time.Time) time.Time {
	date := getLaterTime(v.StartDate, getLocalDate(now, v.location))
	for v.matchesRepeat(date) && !v.getDueAt(date).After(now) {
		date = date.Add(day)
	}
	return date
}

// getMissedCheck returns the missed_check columns for the first occurrence from fromDate on.
func (v version) getMissedCheck(fromDate time.Time) (date, checkAt *time.Time) {
	if api.TaskCategory(v.Category) != api.TaskCategoryMedication {
		return nil, nil
	}
	if date = v.findNextDate(fromDate); date == nil {
		return nil, nil
	}
	return date, new(v.getMissedAt(*date))
}

// insertVersion stores definition as the current version of its task, from startDate on.
func insertVersion(ctx context.Context, tx *postgres.Tx, definition version, startDate, now time.Time) error {
	v := definition
	v.StartDate, v.EndDate, v.CreatedAt = startDate, maxDate.Add(day), now
	if v.SingleDate != nil {
		v.EndDate = getLaterTime(startDate, v.SingleDate.Add(day))
	}
	checkDate, checkAt := v.getMissedCheck(startDate)
	err := plannerdb.New(tx).InsertVersion(ctx, plannerdb.InsertVersionParams{
		ID: uuid.New(), TaskID: v.TaskID, WearerID: v.WearerID, Title: v.Title, Category: v.Category, Note: v.Note,
		MinuteOfDay: v.MinuteOfDay, TimeZone: v.location.String(), RepeatKind: v.RepeatKind, Weekdays: v.Weekdays, SingleDate: v.SingleDate,
		StartDate: v.StartDate, EndDate: v.EndDate, MissedCheckDate: checkDate, MissedCheckAt: checkAt, CreatedAt: now,
	})
	if err != nil {
		return fmt.Errorf("insert version of task %s: %w", v.TaskID, err)
	}
	return nil
}

// endVersion ends current after its last due occurrence and returns the start date of a successor.
func endVersion(ctx context.Context, tx *postgres.Tx, current version, now time.Time) (time.Time, error) {
	endDate := current.getFirstEditableDate(now)
	if err := plannerdb.New(tx).EndVersion(ctx, plannerdb.EndVersionParams{ID: current.ID, EndDate: endDate}); err != nil {
		return endDate, fmt.Errorf("end version of task %s: %w", current.TaskID, err)
	}
	return endDate, nil
}

func replaceVersion(ctx context.Context, tx *postgres.Tx, current, definition version, now time.Time) error {
	startDate, err := endVersion(ctx, tx, current, now)
	if err != nil {
		return err
	}
	return insertVersion(ctx, tx, definition, startDate, now)
}

// listActiveVersions returns the current versions that cover today or a later date.
func listActiveVersions(ctx context.Context, db postgres.Querier, wearerID uuid.UUID, today time.Time) ([]version, error) {
	rows, err := plannerdb.New(db).ListActiveVersions(ctx, plannerdb.ListActiveVersionsParams{WearerID: wearerID, Today: today})
	if err != nil {
		return nil, fmt.Errorf("list active tasks: %w", err)
	}
	versions := make([]version, len(rows))
	for index, row := range rows {
		if versions[index], err = loadVersion(row); err != nil {
			return nil, err
		}
	}
	return versions, nil
}
