package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/realtime"
)

// passwordCheckRule counts per session, so that a stolen phone cannot use up the attempts of the owner's phone.
var passwordCheckRule = ratelimit.Rule{Name: "password check", Limit: 10, Window: 15 * time.Minute}

var errWrongPassword = apperror.New(api.ErrorCodeWrongPassword, "the current password is wrong")

// ChangePassword replaces the password and ends every session except the caller's.
func (s *Service) ChangePassword(ctx context.Context, caller access.Principal, request api.ChangePasswordRequest) error {
	verifiedHash, err := s.verifyCallerPassword(ctx, caller, request.CurrentPassword)
	if err != nil {
		return err
	}
	newHash, err := s.hasher.hashPassword(ctx, request.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := lockVerifiedUser(ctx, tx, caller.UserID, verifiedHash, errWrongPassword); err != nil {
			return err
		}
		return s.replacePassword(ctx, tx, caller.UserID, newHash, caller.SessionID)
	})
}

// verifyCallerPassword returns the hash that password matches, or fails with wrong_password.
func (s *Service) verifyCallerPassword(ctx context.Context, caller access.Principal, password string) (string, error) {
	if err := s.Limiter.Count(ctx, passwordCheckRule, caller.SessionID.String()); err != nil {
		return "", err
	}
	hash, err := accountdb.New(s.DB).GetPasswordHash(ctx, caller.UserID)
	if postgres.IsNoRows(err) {
		return "", errUnauthorized
	}
	if err != nil {
		return "", fmt.Errorf("get password hash: %w", err)
	}
	isMatch, err := s.hasher.verifyPassword(ctx, hash, password)
	if err == nil && !isMatch {
		return "", errWrongPassword
	}
	return hash, err
}

// replacePassword stores passwordHash and revokes what the previous password gave access to: reset
// links, and all sessions and devices except those of keptSessionID, which may be zero.
func (s *Service) replacePassword(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	queries := accountdb.New(tx)
	if err := queries.UpdatePasswordHash(ctx, accountdb.UpdatePasswordHashParams{ID: userID, PasswordHash: passwordHash}); err != nil {
		return fmt.Errorf("update password hash: %w", err)
	}
	if err := queries.DeleteResetsOfUser(ctx, userID); err != nil {
		return fmt.Errorf("delete password resets: %w", err)
	}
	if err := outbox.Cancel(ctx, tx, userID, mail.TypePasswordReset); err != nil {
		return err
	}
	if err := s.devices.RemoveUserDevices(ctx, tx, userID, keptSessionID); err != nil {
		return err
	}
	if err := queries.DeleteOtherSessions(ctx, accountdb.DeleteOtherSessionsParams{UserID: userID, KeptSessionID: keptSessionID}); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return realtime.DisconnectUser(ctx, tx, userID)
}
