package circle

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/circle/circledb"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/wearer"
)

// RemoveMember removes memberID. Every member may remove themselves, and an admin may remove others.
func (s *Service) RemoveMember(ctx context.Context, userID, wearerID, memberID uuid.UUID) error {
	permission := access.Admin
	if memberID == userID {
		permission = access.Member
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := access.LockWearer(ctx, tx, userID, wearerID, permission)
		if err != nil {
			return err
		}
		_, hasOtherAdmin, err := getMembership(ctx, tx, wearerID, memberID)
		if err != nil {
			return err
		}
		if !hasOtherAdmin {
			return newLastAdminError(api.CircleName{ID: wearerID, Name: locked.Name})
		}
		return s.deleteMembership(ctx, tx, locked, memberID)
	})
}

// LeaveAll removes a user from every circle, or fails with last_admin naming the circles that prevent it.
// It locks the wearers and then the user, so tx must not have locked the user yet.
func (s *Service) LeaveAll(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	queries := circledb.New(tx)
	if err := lockMemberships(ctx, queries, userID); err != nil {
		return fmt.Errorf("lock memberships: %w", err)
	}
	circles, err := queries.ListCircles(ctx, circledb.ListCirclesParams{UserID: userID})
	if err != nil {
		return fmt.Errorf("list circles: %w", err)
	}
	var blockingCircles []api.CircleName
	for _, row := range circles {
		if isLastAdmin(row) {
			blockingCircles = append(blockingCircles, api.CircleName{ID: row.ID, Name: row.Name})
		}
	}
	if len(blockingCircles) > 0 {
		return newLastAdminError(blockingCircles...)
	}
	for _, row := range circles {
		locked, err := wearer.Get(ctx, tx, row.ID)
		if err != nil {
			return err
		}
		if err := s.deleteMembership(ctx, tx, locked, userID); err != nil {
			return err
		}
	}
	return nil
}

// lockMemberships freezes the set of circles of a user. The lock on the user blocks new memberships,
// and the second pass locks the circles that were joined before it was granted.
func lockMemberships(ctx context.Context, queries *circledb.Queries, userID uuid.UUID) error {
	if err := queries.LockWearersOfUser(ctx, userID); err != nil {
		return err
	}
	if err := queries.LockUser(ctx, userID); err != nil {
		return err
	}
	return queries.LockWearersOfUser(ctx, userID)
}

func (s *Service) deleteMembership(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer, memberID uuid.UUID) error {
	// Published first, so that the app of the removed member also gets it.
	if err := PublishUpdate(ctx, tx, locked.ID); err != nil {
		return err
	}
	if err := circledb.New(tx).DeleteMembership(ctx, circledb.DeleteMembershipParams{WearerID: locked.ID, UserID: memberID}); err != nil {
		return fmt.Errorf("delete membership: %w", err)
	}
	if err := revokeInvites(ctx, tx, circledb.RevokeInvitesParams{WearerID: locked.ID, CreatedBy: &memberID}); err != nil {
		return err
	}
	return s.alerts.HandleMemberLoss(ctx, tx, locked, memberID)
}

// revokeInvites revokes the pending invites that filter selects and withdraws their unsent mail.
func revokeInvites(ctx context.Context, tx *postgres.Tx, filter circledb.RevokeInvitesParams) error {
	inviteIDs, err := circledb.New(tx).RevokeInvites(ctx, filter)
	if err != nil {
		return fmt.Errorf("revoke invites: %w", err)
	}
	for _, inviteID := range inviteIDs {
		if err := outbox.Cancel(ctx, tx, inviteID, mail.TypeInvite); err != nil {
			return err
		}
	}
	return nil
}
