package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
)

// DeleteAccount removes the caller from every circle and erases their personal data, or fails with
// last_admin. Foreign keys delete the sessions and devices and clear the author of what remains.
func (s *Service) DeleteAccount(ctx context.Context, caller access.Principal, password string) error {
	verifiedHash, err := s.verifyCallerPassword(ctx, caller, password)
	if err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		// LeaveAll comes first because the lock order is wearers, then users.
		if err := s.circles.LeaveAll(ctx, tx, caller.UserID); err != nil {
			return err
		}
		user, err := lockVerifiedUser(ctx, tx, caller.UserID, verifiedHash, errWrongPassword)
		if err != nil {
			return err
		}
		if err := eraseFromInvites(ctx, tx, caller.UserID, user.Email, user.Phone); err != nil {
			return err
		}
		if err := accountdb.New(tx).DeleteUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		// This scans the outbox, which during a backlog must not keep the wearers locked against an SOS.
		tx.AfterCommit(func() { s.deleteQueuedJobs(ctx, caller.UserID, user.Email) })
		return realtime.DisconnectUser(ctx, tx, caller.UserID)
	})
}

func eraseFromInvites(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, targets ...string) error {
	queries := accountdb.New(tx)
	if err := queries.DeleteAcceptedInvites(ctx, userID); err != nil {
		return fmt.Errorf("delete accepted invites: %w", err)
	}
	wearerIDs, err := queries.EraseInviteTargets(ctx, targets)
	if err != nil {
		return fmt.Errorf("erase invite targets: %w", err)
	}
	for _, wearerID := range wearerIDs {
		if err := circle.PublishUpdate(ctx, tx, wearerID); err != nil {
			return err
		}
	}
	return nil
}

// deleteQueuedJobs only logs a failure, because each job leaves the outbox when it is finished.
func (s *Service) deleteQueuedJobs(ctx context.Context, userID uuid.UUID, email string) {
	if err := accountdb.New(s.DB).DeleteJobsToUser(ctx, accountdb.DeleteJobsToUserParams{UserID: userID, Email: email}); err != nil {
		s.Logger.Warn("delete the queued pushes and mail of a deleted account", "error", err)
	}
}
