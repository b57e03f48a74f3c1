package circle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle/circledb"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/wearer"
)

// Create pairs a watch with a new wearer and makes userID the admin.
func (s *Service) Create(ctx context.Context, userID uuid.UUID, clientAddress string, request api.CreateCircleRequest) (api.Circle, error) {
	if err := s.checkBirthYear(&request.BirthYear); err != nil {
		return api.Circle{}, err
	}
	credentials := api.PairingCredentials{IMEI: request.IMEI, Code: request.Code}
	if err := s.pairings.Verify(ctx, userID, clientAddress, credentials); err != nil {
		return api.Circle{}, err
	}
	wearerID, now := uuid.New(), s.Clock.Now()
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		queries := circledb.New(tx)
		err := queries.InsertWearer(ctx, circledb.InsertWearerParams{
			ID: wearerID, Name: request.Name, BirthYear: request.BirthYear, Phone: request.Phone, TimeZone: request.TimeZone, CreatedAt: now,
		})
		if err != nil {
			return fmt.Errorf("insert wearer: %w", err)
		}
		err = queries.InsertMembership(ctx, circledb.InsertMembershipParams{
			WearerID: wearerID, UserID: userID, Role: string(api.RoleAdmin), Rights: CreateRights(nil), JoinedAt: now,
		})
		if err != nil {
			return fmt.Errorf("insert membership: %w", err)
		}
		if err := s.attachWatch(ctx, tx, wearerID, credentials, now); err != nil {
			return err
		}
		return PublishUpdate(ctx, tx, wearerID)
	})
	if err != nil {
		return api.Circle{}, err
	}
	return s.Get(ctx, userID, wearerID)
}

// Update changes the details of a wearer and the rights of the watch.
func (s *Service) Update(ctx context.Context, userID, wearerID uuid.UUID, request api.UpdateCircleRequest) (api.Circle, error) {
	if err := s.checkBirthYear(request.BirthYear); err != nil {
		return api.Circle{}, err
	}
	changes := circledb.UpdateWearerParams{ID: wearerID, Name: request.Name, BirthYear: request.BirthYear, Phone: request.Phone, TimeZone: request.TimeZone}
	if rights := request.WatchRights; rights != nil {
		changes.CanReceiveMessages, changes.CanSendAudio, changes.CanShareLocation = rights.ReceiveMessages, rights.SendAudio, rights.ShareLocation
	}
	err := s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, previous wearer.Wearer) error {
		if err := circledb.New(tx).UpdateWearer(ctx, changes); err != nil {
			return fmt.Errorf("update wearer: %w", err)
		}
		updated, err := wearer.Get(ctx, tx, wearerID)
		if err != nil {
			return err
		}
		if updated.TimeZone != previous.TimeZone {
			if err := s.planner.HandleTimeZoneChange(ctx, tx, previous, updated); err != nil {
				return err
			}
		}
		if getWatchRights(updated) == getWatchRights(previous) {
			return nil
		}
		return s.Commands.Enqueue(ctx, tx, updated, command.TypeUpdateRights, nil)
	})
	if err != nil {
		return api.Circle{}, err
	}
	return s.Get(ctx, userID, wearerID)
}

// Delete removes a circle with all its data, frees its watch and notifies the other members.
func (s *Service) Delete(ctx context.Context, userID, wearerID uuid.UUID) error {
	return s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, locked wearer.Wearer) error {
		queries := circledb.New(tx)
		adminName, err := queries.GetUserName(ctx, userID)
		if err != nil {
			return fmt.Errorf("read user name: %w", err)
		}
		wearerName := wearer.GetFirstName(locked.Name)
		_, err = s.Pushes.Enqueue(ctx, tx, push.Notification{
			Type: push.TypeCircleDeleted, WearerID: wearerID, ExcludedUserID: userID,
			Title: fmt.Sprintf("%s's Care Circle was deleted", wearerName),
			Body:  fmt.Sprintf("%s deleted it. You will no longer get alerts from %s's watch.", adminName, wearerName),
		})
		if err != nil {
			return err
		}
		if err := s.detachWatch(ctx, tx, locked); err != nil {
			return err
		}
		if err := revokeInvites(ctx, tx, circledb.RevokeInvitesParams{WearerID: wearerID}); err != nil {
			return err
		}
		if err := s.messages.HandleCircleDeletion(ctx, tx, locked); err != nil {
			return err
		}
		return queries.DeleteWearer(ctx, wearerID)
	})
}

// changeAsAdmin runs change with the wearer locked. It publishes circle:update to those who are
// members before the change.
func (s *Service) changeAsAdmin(ctx context.Context, userID, wearerID uuid.UUID, change func(tx *postgres.Tx, locked wearer.Wearer) error) error {
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, wearerID, access.Admin)
		if err != nil {
			return err
		}
		if err := PublishUpdate(ctx, tx, wearerID); err != nil {
			return err
		}
		return change(tx, locked)
	})
}

func (s *Service) checkBirthYear(birthYear *int) error {
	if currentYear := s.Clock.Now().Year(); birthYear != nil && *birthYear > currentYear {
		return apperror.NewInvalidField("birthYear", "must be at most %d, got %d", currentYear, *birthYear)
	}
	return nil
}
