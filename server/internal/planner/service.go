// Package planner keeps the tasks of each wearer and derives their occurrences.
//
// A task is a sequence of versions that cover consecutive ranges of dates. An occurrence is computed
// on read from the version that covers its date, so none depends on a job having run, and a date
// cannot have two.
package planner

import (
	"context"
	"fmt"
	"time"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/schedule"
	"kinbell.app/server/internal/wearer"
)

// Service implements the planner routes and the taskDone record.
type Service struct {
	infra.Dependencies
}

// NewService creates a Service and registers the payload of syncTasks.
func NewService(dependencies infra.Dependencies) *Service {
	service := &Service{dependencies}
	dependencies.Commands.SetPayloadBuilder(command.TypeSyncTasks, service.buildWatchSchedule)
	return service
}

// ListJobs returns the periodic work of the planner.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{{Name: "notify missed medication", Interval: 15 * time.Second, Run: s.runMissedChecks}}
}

// SyncWatch queues the schedule for the watch of a wearer.
func (s *Service) SyncWatch(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	return s.Commands.Enqueue(ctx, tx, locked, command.TypeSyncTasks, nil)
}

// HandleTimeZoneChange is called after the time zone of a wearer was updated in tx. Occurrences that
// are not yet due keep their time of day in the new zone.
func (s *Service) HandleTimeZoneChange(ctx context.Context, tx *postgres.Tx, previous, updated wearer.Wearer) error {
	previousNow, err := s.getLocalTime(previous)
	if err != nil {
		return err
	}
	now, err := s.getLocalTime(updated)
	if err != nil {
		return err
	}
	versions, err := listActiveVersions(ctx, tx, updated.ID, previousNow.today)
	if err != nil {
		return err
	}
	for _, current := range versions {
		if err := replaceVersion(ctx, tx, current, version{current.TaskVersion, now.location}, now.instant); err != nil {
			return err
		}
	}
	return s.publishSchedule(ctx, tx, updated)
}

// publishSchedule tells the watch and the apps that the tasks of a wearer changed.
func (s *Service) publishSchedule(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	if err := s.SyncWatch(ctx, tx, locked); err != nil {
		return err
	}
	return realtime.PublishChange(ctx, tx, locked.ID, api.ServerFrameTypeTaskUpdate)
}

// localTime is one reading of the clock, as a wearer sees it.
type localTime struct {
	instant  time.Time
	today    time.Time
	location *time.Location
}

func (s *Service) getLocalTime(target wearer.Wearer) (localTime, error) {
	location, err := target.LoadLocation()
	if err != nil {
		return localTime{}, fmt.Errorf("load time zone of wearer %s: %w", target.ID, err)
	}
	instant := s.Clock.Now()
	return localTime{instant, getLocalDate(instant, location), location}, nil
}
