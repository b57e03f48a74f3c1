package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
)

var (
	signUpRule = ratelimit.Rule{Name: "sign-up", Limit: 60, Window: time.Hour}

	// An attempt counts against signInAccountRule only after it has passed signInPairRule, so one
	// client address cannot use up the attempts of an account.
	signInAddressRule = ratelimit.Rule{Name: "sign-in per address", Limit: 100, Window: 15 * time.Minute}
	signInPairRule    = ratelimit.Rule{Name: "sign-in per account and address", Limit: 10, Window: 15 * time.Minute}
	signInAccountRule = ratelimit.Rule{Name: "sign-in per account", Limit: 200, Window: 15 * time.Minute}
)

// SignUp creates a user and a session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest, clientAddress string) (api.Session, error) {
	if err := s.Limiter.Count(ctx, signUpRule, clientAddress); err != nil {
		return api.Session{}, err
	}
	passwordHash, err := s.hasher.hashPassword(ctx, request.Password)
	if err != nil {
		return api.Session{}, err
	}
	var session api.Session
	err = s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		userID := uuid.New()
		err := accountdb.New(tx).InsertUser(ctx, accountdb.InsertUserParams{
			ID: userID, Name: request.Name, Email: request.Email, Phone: request.Phone, PasswordHash: passwordHash, CreatedAt: s.Clock.Now(),
		})
		if postgres.IsUniqueViolation(err) {
			return apperror.New(api.ErrorCodeEmailTaken, "email already belongs to an account")
		}
		if err != nil {
			return fmt.Errorf("insert user: %w", err)
		}
		session, err = s.createSession(ctx, tx, userID)
		return err
	})
	return session, err
}

// SignIn creates a session. An unknown email gets the response, limits and bcrypt cost of a wrong password.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest, clientAddress string) (api.Session, error) {
	if err := s.Limiter.Count(ctx, signInAddressRule, clientAddress); err != nil {
		return api.Session{}, err
	}
	credentials, err := accountdb.New(s.DB).GetCredentialsByEmail(ctx, request.Email)
	if err != nil && !postgres.IsNoRows(err) {
		return api.Session{}, fmt.Errorf("get credentials: %w", err)
	}

	// The keys contain the password hash, so a password reset lifts both limits.
	accountKey := request.Email + "\n" + credentials.PasswordHash
	pairKey := accountKey + "\n" + clientAddress
	if err := s.Limiter.Count(ctx, signInPairRule, pairKey); err != nil {
		return api.Session{}, err
	}
	if err := s.Limiter.Count(ctx, signInAccountRule, accountKey); err != nil {
		return api.Session{}, err
	}

	errInvalidCredentials := apperror.New(api.ErrorCodeInvalidCredentials, "email or password is wrong")
	isMatch, err := s.hasher.verifyPassword(ctx, credentials.PasswordHash, request.Password)
	if err != nil {
		return api.Session{}, err
	}
	if !isMatch {
		return api.Session{}, errInvalidCredentials
	}
	if err := s.Limiter.Reset(ctx, signInPairRule, pairKey); err != nil {
		return api.Session{}, fmt.Errorf("reset sign-in limit: %w", err)
	}

	var session api.Session
	err = s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		if _, err := lockVerifiedUser(ctx, tx, credentials.ID, credentials.PasswordHash, errInvalidCredentials); err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx, credentials.ID)
		return err
	})
	return session, err
}

// lockVerifiedUser locks a user whose password was verified against verifiedHash. It fails with
// errStale if the password was changed or the user deleted while bcrypt ran.
func lockVerifiedUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, verifiedHash string, errStale error) (accountdb.LockCredentialsRow, error) {
	credentials, err := accountdb.New(tx).LockCredentials(ctx, userID)
	if err != nil && !postgres.IsNoRows(err) {
		return credentials, fmt.Errorf("lock user: %w", err)
	}
	if credentials.PasswordHash != verifiedHash {
		return credentials, errStale
	}
	return credentials, nil
}
