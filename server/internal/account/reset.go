package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
)

const resetLifetime = time.Hour

const resetMailText = `Someone asked to reset the password of your Kinbell account. Choose a new one here:

%s

The link works once and lasts an hour. Changing your password signs you out on every phone, so sign in again afterwards to keep getting alerts.

If you didn't ask for this, ignore this email. Your password stays the same.
`

var (
	resetAddressRule = ratelimit.Rule{Name: "password reset per address", Limit: 20, Window: time.Hour}
	// The window equals resetLifetime, so an owner who is refused already has a valid link.
	resetAccountRule = ratelimit.Rule{Name: "password reset per account", Limit: 5, Window: resetLifetime}
)

// ErrInvalidResetToken reports a reset token that is unknown, used or expired.
var ErrInvalidResetToken = errors.New("the reset token is unknown, used or expired")

// RequestPasswordReset mails a reset link if email belongs to a user, and succeeds either way.
// Earlier links stay valid, so a request by another person cannot revoke the owner's.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	if err := s.Limiter.Count(ctx, resetAddressRule, clientAddress); err != nil {
		return err
	}
	if err := s.Limiter.Count(ctx, resetAccountRule, email); err != nil {
		return err
	}
	token := rand.Text()
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		userID, err := accountdb.New(tx).InsertReset(ctx, accountdb.InsertResetParams{
			TokenHash: hashResetToken(token), Email: email, ExpiresAt: s.Clock.Now().Add(resetLifetime),
		})
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("insert password reset: %w", err)
		}
		link := strings.TrimRight(s.publicURL, "/") + "/reset-password?token=" + token
		return s.Mails.Enqueue(ctx, tx, mail.TypePasswordReset, userID, mail.Message{
			To: email, Subject: "Reset your Kinbell password", Text: fmt.Sprintf(resetMailText, link),
		})
	})
}

// GetResetEmail returns the email of the account that token can reset, without consuming the token.
func (s *Service) GetResetEmail(ctx context.Context, token string) (string, error) {
	user, err := s.getResetUser(ctx, s.DB, token)
	return user.Email, err
}

// ResetPassword consumes token, stores a validated password and ends every session.
func (s *Service) ResetPassword(ctx context.Context, token, password string) error {
	user, err := s.getResetUser(ctx, s.DB, token)
	if err != nil {
		return err
	}
	passwordHash, err := s.hasher.hashPassword(ctx, password)
	if err != nil {
		return err
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := accountdb.New(tx).LockCredentials(ctx, user.ID); err != nil && !postgres.IsNoRows(err) {
			return fmt.Errorf("lock user: %w", err)
		}
		// A concurrent request may have consumed the token before the lock was granted.
		if _, err := s.getResetUser(ctx, tx, token); err != nil {
			return err
		}
		return s.replacePassword(ctx, tx, user.ID, passwordHash, uuid.Nil)
	})
}

func (s *Service) getResetUser(ctx context.Context, db postgres.Querier, token string) (accountdb.GetResetUserRow, error) {
	user, err := accountdb.New(db).GetResetUser(ctx, accountdb.GetResetUserParams{TokenHash: hashResetToken(token), Now: s.Clock.Now()})
	if postgres.IsNoRows(err) {
		return user, ErrInvalidResetToken
	}
	if err != nil {
		return user, fmt.Errorf("get password reset: %w", err)
	}
	return user, nil
}

func hashResetToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
