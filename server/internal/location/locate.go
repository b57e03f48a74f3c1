package location

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/location/locationdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/wearer"
)

const (
	locateInterval = 60 * time.Second
	// watchClockTolerance is how far the time of an answer may precede its request.
	watchClockTolerance = 2 * time.Minute
)

// RequestLocation asks the watch for a fix. All members of a circle share one request per locateInterval.
func (s *Service) RequestLocation(ctx context.Context, userID, wearerID uuid.UUID) (api.LocateRequest, error) {
	now := s.Clock.Now()
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, wearerID, access.Location)
		if err != nil {
			return err
		}
		if err := checkLocateAllowed(ctx, tx, locked, now); err != nil {
			return err
		}
		if err := locationdb.New(tx).SaveLocateRequest(ctx, locationdb.SaveLocateRequestParams{WearerID: wearerID, RequestedAt: now}); err != nil {
			return fmt.Errorf("save locate request: %w", err)
		}
		if err := s.Commands.Enqueue(ctx, tx, locked, command.TypeRequestLocation, struct{}{}); err != nil {
			return err
		}
		return realtime.PublishChange(ctx, tx, wearerID, api.ServerFrameTypeLocateUpdate)
	})
	return newLocateRequest(now), err
}

func checkLocateAllowed(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, now time.Time) error {
	if !locked.CanShareLocation {
		return apperror.New(api.ErrorCodeLocationSharingOff, "the shareLocation right of the watch is off")
	}
	if locked.WatchIMEI == nil {
		return apperror.New(api.ErrorCodeWatchNotPaired, "the wearer has no watch")
	}
	previous, err := getLocateRequest(ctx, tx, locked.ID, nil)
	if err == nil && previous != nil && now.Before(previous.NextAllowedAt) {
		return apperror.NewRateLimited("locate request", previous.NextAllowedAt.Sub(now))
	}
	return err
}

// getLocateRequest returns nil before the first request. latestFix answers the request if it arrived
// afterwards and is not an old fix that the watch had buffered.
func getLocateRequest(ctx context.Context, db postgres.Querier, wearerID uuid.UUID, latestFix *api.Fix) (*api.LocateRequest, error) {
	row, err := locationdb.New(db).GetLocateRequest(ctx, wearerID)
	if postgres.IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get locate request: %w", err)
	}
	request := newLocateRequest(row.RequestedAt)
	if latestFix != nil {
		isNew := row.PreviousFixAt == nil || latestFix.TakenAt.After(*row.PreviousFixAt)
		request.IsAnswered = isNew && latestFix.TakenAt.After(row.RequestedAt.Add(-watchClockTolerance))
	}
	return &request, nil
}

func newLocateRequest(requestedAt time.Time) api.LocateRequest {
	return api.LocateRequest{RequestedAt: requestedAt, NextAllowedAt: requestedAt.Add(locateInterval)}
}
