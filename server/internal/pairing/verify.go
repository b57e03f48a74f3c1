package pairing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/pairing/pairingdb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
)

var (
	userAttemptLimit    = ratelimit.Rule{Name: "pairing attempts per user", Limit: 20, Window: 15 * time.Minute}
	addressAttemptLimit = ratelimit.Rule{Name: "pairing attempts per address", Limit: 100, Window: 15 * time.Minute}
)

// Verify checks a code without consuming it. A wrong code counts against the pending request.
func (s *Service) Verify(ctx context.Context, userID uuid.UUID, clientAddress string, credentials api.PairingCredentials) error {
	if err := s.Limiter.Count(ctx, userAttemptLimit, userID.String()); err != nil {
		return err
	}
	if err := s.Limiter.Count(ctx, addressAttemptLimit, clientAddress); err != nil {
		return err
	}
	// The rejection is returned after the commit, which keeps the count of wrong codes.
	var rejection error
	err := s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		err := s.checkCode(ctx, pairingdb.New(tx), credentials)
		if apperror.HasCode(err, api.ErrorCodeWrongCode) || apperror.HasCode(err, api.ErrorCodeTooManyWrongCodes) {
			rejection = err
			return nil
		}
		return err
	})
	if err != nil {
		return err
	}
	return rejection
}

// Consume checks a code again and deletes the requests of its watch, which tx must then pair.
// Call Verify before the transaction: it applies the limits on guessing.
func (s *Service) Consume(ctx context.Context, tx *postgres.Tx, credentials api.PairingCredentials) error {
	queries := pairingdb.New(tx)
	if err := s.checkCode(ctx, queries, credentials); err != nil {
		return err
	}
	return queries.DeleteRequests(ctx, credentials.IMEI)
}

func (s *Service) checkCode(ctx context.Context, queries *pairingdb.Queries, credentials api.PairingCredentials) error {
	latest, err := lockLatestRequest(ctx, queries, credentials.IMEI)
	if err != nil {
		return err
	}
	matching, err := queries.GetRequestByCode(ctx, pairingdb.GetRequestByCodeParams{IMEI: credentials.IMEI, Code: credentials.Code})
	if err != nil && !postgres.IsNoRows(err) {
		return fmt.Errorf("read pairing request: %w", err)
	}
	isMatch, now := err == nil, s.Clock.Now()
	switch {
	case isMatch && isExpired(matching, now):
		return apperror.New(api.ErrorCodeCodeExpired, "code expired at %s", matching.ExpiresAt.Format(time.RFC3339))
	case now.Sub(latest.LastRequestedAt) > offlineThreshold:
		return apperror.New(api.ErrorCodeWatchOffline, "IMEI %s sent no pairing record in %s", credentials.IMEI, offlineThreshold)
	case isCancelled(latest), isMatch && isCancelled(matching):
		return newCancelledError()
	case isMatch:
		return nil
	}
	wrongCodeCount, err := queries.CountWrongCode(ctx, latest.ID)
	if err != nil {
		return fmt.Errorf("count wrong code: %w", err)
	}
	if wrongCodeCount >= maxWrongCodes {
		return newCancelledError()
	}
	return apperror.New(api.ErrorCodeWrongCode, "code does not match the pairing request of IMEI %s", credentials.IMEI)
}

func newCancelledError() error {
	return apperror.New(api.ErrorCodeTooManyWrongCodes, "the pairing request is cancelled after %d wrong codes", maxWrongCodes)
}
