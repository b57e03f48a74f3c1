package planner

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/planner/plannerdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// MaxActiveTasks limits the tasks of one wearer that repeat or are dated today or later.
const MaxActiveTasks = 50

// task is a task that is not deleted, with its current version.
type task struct {
	version
	createdBy *uuid.UUID
}

// CreateTask adds a task whose first possible occurrence is today's, even if its time has passed.
func (s *Service) CreateTask(ctx context.Context, userID, wearerID uuid.UUID, request api.TaskRequest) (api.Task, error) {
	var created api.Task
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, wearerID, access.PlanEdit)
		if err != nil {
			return err
		}
		now, err := s.getLocalTime(locked)
		if err != nil {
			return err
		}
		// Version 7 ids sort tasks of the same time of day in the order of their creation.
		taskID, err := uuid.NewV7()
		if err != nil {
			return fmt.Errorf("create task id: %w", err)
		}
		definition, err := parseDefinition(request, taskID, wearerID, now)
		if err != nil {
			return err
		}
		if err := checkTaskLimit(ctx, tx, definition, now.today); err != nil {
			return err
		}
		err = plannerdb.New(tx).InsertTask(ctx, plannerdb.InsertTaskParams{ID: taskID, WearerID: wearerID, CreatedBy: &userID, CreatedAt: now.instant})
		if err != nil {
			return fmt.Errorf("insert task: %w", err)
		}
		if err := insertVersion(ctx, tx, definition, now.today, now.instant); err != nil {
			return err
		}
		created = convertTask(task{definition, &userID})
		return s.publishSchedule(ctx, tx, locked)
	})
	return created, err
}

// GetTask returns the current definition of a task.
func (s *Service) GetTask(ctx context.Context, userID, taskID uuid.UUID) (api.Task, error) {
	found, err := getTask(ctx, s.DB, taskID)
	if err != nil {
		return api.Task{}, err
	}
	if _, err := access.Require(ctx, s.DB, userID, found.WearerID, access.Member); err != nil {
		return api.Task{}, err
	}
	return convertTask(found), nil
}

// UpdateTask changes the occurrences that are neither due nor done.
func (s *Service) UpdateTask(ctx context.Context, userID, taskID uuid.UUID, request api.TaskRequest) (api.Task, error) {
	var updated api.Task
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		current, locked, err := lockTask(ctx, tx, userID, taskID)
		if err != nil {
			return err
		}
		now, err := s.getLocalTime(locked)
		if err != nil {
			return err
		}
		definition, err := parseDefinition(request, taskID, locked.ID, now)
		if err != nil {
			return err
		}
		if err := checkTaskLimit(ctx, tx, definition, now.today); err != nil {
			return err
		}
		if err := replaceVersion(ctx, tx, current.version, definition, now.instant); err != nil {
			return err
		}
		updated = convertTask(task{definition, current.createdBy})
		return s.publishSchedule(ctx, tx, locked)
	})
	return updated, err
}

// DeleteTask removes the occurrences that are neither due nor done.
func (s *Service) DeleteTask(ctx context.Context, userID, taskID uuid.UUID) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		current, locked, err := lockTask(ctx, tx, userID, taskID)
		if err != nil {
			return err
		}
		if _, err := endVersion(ctx, tx, current.version, s.Clock.Now()); err != nil {
			return err
		}
		return s.publishSchedule(ctx, tx, locked)
	})
}

func getTask(ctx context.Context, db postgres.Querier, taskID uuid.UUID) (task, error) {
	row, err := plannerdb.New(db).GetCurrentVersion(ctx, taskID)
	if postgres.IsNoRows(err) {
		return task{}, apperror.NewNotFound()
	}
	if err != nil {
		return task{}, fmt.Errorf("get task %s: %w", taskID, err)
	}
	current, err := loadVersion(row.TaskVersion)
	return task{current, row.CreatedBy}, err
}

// lockTask locks the wearer of a task for an edit, then reads the task again under that lock.
func lockTask(ctx context.Context, tx *postgres.Tx, userID, taskID uuid.UUID) (task, wearer.Wearer, error) {
	unlocked, err := getTask(ctx, tx, taskID)
	if err != nil {
		return task{}, wearer.Wearer{}, err
	}
	locked, err := access.LockWearer(ctx, tx, userID, unlocked.WearerID, access.PlanEdit)
	if err != nil {
		return task{}, wearer.Wearer{}, err
	}
	current, err := getTask(ctx, tx, taskID)
	return current, locked, err
}

// parseDefinition returns a version without a range of dates. A repeating task ignores request.Date.
func parseDefinition(request api.TaskRequest, taskID, wearerID uuid.UUID, now localTime) (version, error) {
	timeOfDay, err := time.Parse(clockLayout, request.Time)
	if err != nil {
		return version{}, apperror.NewInvalidField("time", "must have the format HH:mm, got %.40q", request.Time)
	}
	row := plannerdb.TaskVersion{
		TaskID: taskID, WearerID: wearerID, Title: request.Title, Category: string(request.Category),
		MinuteOfDay: timeOfDay.Hour()*60 + timeOfDay.Minute(), RepeatKind: string(request.Repeat.Kind), Weekdays: request.Repeat.Weekdays,
	}
	if request.Note != nil && *request.Note != "" {
		row.Note = request.Note
	}
	if request.Repeat.Kind == api.RepeatKindNone {
		row.SingleDate, err = parseSingleDate(request.Date, now.today)
	}
	return version{row, now.location}, err
}

func parseSingleDate(text *string, today time.Time) (*time.Time, error) {
	if text == nil {
		return nil, apperror.NewInvalidField("date", `is required when repeat is "none"`)
	}
	date, err := parseDate(*text)
	if err != nil {
		return nil, err
	}
	if date.Before(today) {
		return nil, apperror.NewInvalidField("date", "must not be before the wearer's current date %s, got %s", formatDate(today), *text)
	}
	return &date, nil
}

// checkTaskLimit also applies to an edit, which can give a future date to a task whose date has passed.
func checkTaskLimit(ctx context.Context, tx *postgres.Tx, definition version, today time.Time) error {
	otherCount, err := plannerdb.New(tx).CountOtherActiveTasks(ctx, plannerdb.CountOtherActiveTasksParams{
		WearerID: definition.WearerID, TaskID: definition.TaskID, Today: today,
	})
	if err != nil {
		return fmt.Errorf("count active tasks: %w", err)
	}
	if otherCount >= MaxActiveTasks {
		return apperror.New(api.ErrorCodeTaskLimitReached, "a wearer can have at most %d repeating or upcoming tasks", MaxActiveTasks)
	}
	return nil
}

func convertTask(source task) api.Task {
	return api.Task{
		ID: source.TaskID, WearerID: source.WearerID, Title: source.Title, Category: api.TaskCategory(source.Category), Note: source.Note,
		Time: source.formatTime(), Repeat: source.getRepeat(), Date: source.formatSingleDate(), CreatedBy: source.createdBy,
	}
}
