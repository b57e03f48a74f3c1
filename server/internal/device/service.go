// Package device stores the phones of users and determines whether an alert can reach them.
package device

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/device/devicedb"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/ratelimit"
)

// maxDevicesPerUser bounds the number of pushes that one alert causes.
const maxDevicesPerUser = 10

var testAlertLimit = ratelimit.Rule{Name: "test alerts per user", Limit: 5, Window: 10 * time.Minute}

// Service manages devices.
type Service struct {
	infra.Dependencies
}

// NewService creates a Service that removes the tokens which the push provider reports as unregistered.
func NewService(dependencies infra.Dependencies) *Service {
	service := &Service{dependencies}
	dependencies.Pushes.OnTokenUnregistered(service.removeToken)
	return service
}

// Register stores the state of the device of a session. A request without a token keeps the stored
// one, because a phone can fail to read a token that is still valid.
func (s *Service) Register(ctx context.Context, principal access.Principal, request api.RegisterDeviceRequest) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		queries := devicedb.New(tx)
		userIDs := []uuid.UUID{principal.UserID}
		if request.PushToken != nil {
			ownerIDs, err := lockToken(ctx, queries, *request.PushToken)
			if err != nil {
				return err
			}
			userIDs = append(userIDs, ownerIDs...)
		}
		return s.changeDevices(ctx, tx, userIDs, func() error { return s.saveDevice(ctx, queries, principal, request) })
	})
}

// RemoveSessionDevice deletes the device of a session that is about to end.
func (s *Service) RemoveSessionDevice(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID) error {
	return s.changeDevices(ctx, tx, []uuid.UUID{userID}, func() error {
		return devicedb.New(tx).DeleteDeviceOfSession(ctx, sessionID)
	})
}

// RemoveUserDevices deletes all devices of a user, except that of keptSessionID unless it is zero.
func (s *Service) RemoveUserDevices(ctx context.Context, tx *postgres.Tx, userID, keptSessionID uuid.UUID) error {
	return s.changeDevices(ctx, tx, []uuid.UUID{userID}, func() error {
		return devicedb.New(tx).DeleteDevicesOfUser(ctx, devicedb.DeleteDevicesOfUserParams{UserID: userID, KeptSessionID: keptSessionID})
	})
}

// SendTestAlert pushes to the devices of a user on the alert channel, without creating an alert.
func (s *Service) SendTestAlert(ctx context.Context, userID uuid.UUID) error {
	if err := s.Limiter.Count(ctx, testAlertLimit, userID.String()); err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		deviceCount, err := s.Pushes.EnqueueForUser(ctx, tx, userID, push.TypeAlertTest, "Test alert", "This is only a test. A real alert will look and sound like this.")
		if err != nil {
			return err
		}
		if deviceCount == 0 {
			return apperror.New(api.ErrorCodeNoDevice, "no device of the user has a push token and notifications enabled")
		}
		return devicedb.New(tx).RecordTestAlert(ctx, devicedb.RecordTestAlertParams{UserID: userID, SentAt: s.Clock.Now()})
	})
}

func (s *Service) saveDevice(ctx context.Context, queries *devicedb.Queries, principal access.Principal, request api.RegisterDeviceRequest) error {
	hasSession, err := queries.HasSession(ctx, principal.SessionID)
	if err != nil {
		return fmt.Errorf("read session: %w", err)
	}
	if !hasSession {
		return apperror.New(api.ErrorCodeUnauthorized, "the session has ended")
	}
	if request.PushToken != nil {
		if err := claimToken(ctx, queries, principal, *request.PushToken); err != nil {
			return fmt.Errorf("claim push token: %w", err)
		}
	}
	err = queries.UpsertDevice(ctx, devicedb.UpsertDeviceParams{
		ID: uuid.New(), UserID: principal.UserID, SessionID: principal.SessionID, PushToken: request.PushToken, Platform: string(request.Platform),
		NotificationsEnabled: *request.NotificationsEnabled, CanBypassMute: request.CanBypassMute, LastSeenAt: s.Clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("store device: %w", err)
	}
	return queries.DeleteExcessDevices(ctx, devicedb.DeleteExcessDevicesParams{UserID: principal.UserID, MaxDeviceCount: maxDevicesPerUser})
}

// claimToken takes token from any other account. Within one account it moves the existing device to
// the session, which keeps the pushes that are queued for that device.
func claimToken(ctx context.Context, queries *devicedb.Queries, principal access.Principal, token string) error {
	err := queries.DeleteConflictingDevices(ctx, devicedb.DeleteConflictingDevicesParams{PushToken: token, UserID: principal.UserID, SessionID: principal.SessionID})
	if err != nil {
		return err
	}
	return queries.MoveDeviceToSession(ctx, devicedb.MoveDeviceToSessionParams{PushToken: token, SessionID: principal.SessionID})
}

func (s *Service) removeToken(ctx context.Context, token string) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		queries := devicedb.New(tx)
		ownerIDs, err := lockToken(ctx, queries, token)
		if err != nil {
			return err
		}
		return s.changeDevices(ctx, tx, ownerIDs, func() error { return queries.DeleteDeviceByToken(ctx, token) })
	})
}

// lockToken keeps token from changing owner until the commit, and returns its owner if it has one.
func lockToken(ctx context.Context, queries *devicedb.Queries, token string) ([]uuid.UUID, error) {
	if err := queries.LockToken(ctx, token); err != nil {
		return nil, fmt.Errorf("lock push token: %w", err)
	}
	return queries.ListTokenOwners(ctx, token)
}
