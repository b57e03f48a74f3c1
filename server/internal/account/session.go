package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
)

var (
	errUnauthorized        = apperror.New(api.ErrorCodeUnauthorized, "the access token is missing, expired or revoked")
	errInvalidRefreshToken = apperror.New(api.ErrorCodeInvalidRefreshToken, "refreshToken is invalid, expired, superseded or revoked")
)

// Authenticate returns the caller of an access token, or fails with unauthorized. It reads the
// session on every call, so that deleting the row ends access at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (access.Principal, error) {
	claims, ok := s.tokens.parseToken(accessKind, accessToken)
	if !ok {
		return access.Principal{}, errUnauthorized
	}
	hasAccepted, err := accountdb.New(s.DB).GetSessionTermsStatus(ctx, accountdb.GetSessionTermsStatusParams{ID: claims.SessionID, Now: s.Clock.Now()})
	if postgres.IsNoRows(err) {
		return access.Principal{}, errUnauthorized
	}
	if err != nil {
		return access.Principal{}, fmt.Errorf("get session: %w", err)
	}
	return access.Principal{UserID: claims.UserID, SessionID: claims.SessionID, HasAcceptedCurrentTerms: hasAccepted}, nil
}

// RefreshSession extends a session and returns the next generation of its tokens. A refresh token
// stays valid until a later generation is used, so parallel and repeated calls all succeed.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.Session, error) {
	claims, ok := s.tokens.parseToken(refreshKind, refreshToken)
	if !ok {
		return api.Session{}, errInvalidRefreshToken
	}
	now := s.Clock.Now()
	rowCount, err := accountdb.New(s.DB).RenewSession(ctx, accountdb.RenewSessionParams{
		ID: claims.SessionID, Generation: claims.Generation, Now: now, ExpiresAt: now.Add(refreshKind.lifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("renew session: %w", err)
	}
	if rowCount == 0 {
		return api.Session{}, errInvalidRefreshToken
	}
	claims.Generation++
	return s.issueTokens(ctx, s.DB, claims)
}

// SignOut ends the session of a refresh token and removes its device. The token may be superseded or
// expired, because a phone that signed out offline sends it later. A repeated call succeeds.
func (s *Service) SignOut(ctx context.Context, refreshToken string) error {
	claims, ok := s.tokens.parseIgnoringExpiry(refreshKind, refreshToken)
	if !ok {
		return errInvalidRefreshToken
	}
	return s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		if err := s.devices.RemoveSessionDevice(ctx, tx, claims.UserID, claims.SessionID); err != nil {
			return err
		}
		rowCount, err := accountdb.New(tx).DeleteSession(ctx, claims.SessionID)
		if err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		// The token of an ended session must not be able to close the sockets of the other sessions.
		if rowCount == 0 {
			return nil
		}
		return realtime.DisconnectUser(ctx, tx, claims.UserID)
	})
}

func (s *Service) createSession(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (api.Session, error) {
	claims := sessionClaims{UserID: userID, SessionID: uuid.New()}
	err := accountdb.New(tx).InsertSession(ctx, accountdb.InsertSessionParams{
		ID: claims.SessionID, UserID: userID, ExpiresAt: s.Clock.Now().Add(refreshKind.lifetime),
	})
	if err != nil {
		return api.Session{}, fmt.Errorf("insert session: %w", err)
	}
	return s.issueTokens(ctx, tx, claims)
}

func (s *Service) issueTokens(ctx context.Context, db postgres.Querier, claims sessionClaims) (session api.Session, err error) {
	if session.User, err = getUser(ctx, db, claims.UserID); err != nil {
		return api.Session{}, err
	}
	if session.AccessToken, err = s.tokens.signToken(accessKind, claims); err != nil {
		return api.Session{}, err
	}
	session.RefreshToken, err = s.tokens.signToken(refreshKind, claims)
	return session, err
}
