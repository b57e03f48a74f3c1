package account

import (
	"context"
	"fmt"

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
		queries := accountdb.New(tx)
		wearerIDs, err := queries.DeleteInvitesOfUser(ctx, accountdb.DeleteInvitesOfUserParams{UserID: caller.UserID, Targets: []string{user.Email, user.Phone}})
		if err != nil {
			return fmt.Errorf("delete invites: %w", err)
		}
		for _, wearerID := range wearerIDs {
			if err := circle.PublishUpdate(ctx, tx, wearerID); err != nil {
				return err
			}
		}
		if err := queries.DeleteJobsToUser(ctx, accountdb.DeleteJobsToUserParams{UserID: caller.UserID, Email: user.Email}); err != nil {
			return fmt.Errorf("delete queued pushes and mail: %w", err)
		}
		if err := queries.DeleteUser(ctx, caller.UserID); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
		return realtime.DisconnectUser(ctx, tx, caller.UserID)
	})
}
