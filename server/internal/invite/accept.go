package invite

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/invite/invitedb"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit"
	"kinbell.app/server/internal/validation"
	"kinbell.app/server/internal/wearer"
)

var (
	userAttemptLimit    = ratelimit.Rule{Name: "invite code attempts per user", Limit: 10, Window: 15 * time.Minute}
	addressAttemptLimit = ratelimit.Rule{Name: "invite code attempts per address", Limit: 100, Window: 15 * time.Minute}
)

// Accept adds a user to the circle of an invite code. Repeating it returns the circle for as long as
// the user is a member, so a retry after a lost response succeeds.
func (s *Service) Accept(ctx context.Context, userID uuid.UUID, clientAddress string, request api.AcceptInviteRequest) (api.Circle, error) {
	if err := s.Limiter.Count(ctx, userAttemptLimit, userID.String()); err != nil {
		return api.Circle{}, err
	}
	if err := s.Limiter.Count(ctx, addressAttemptLimit, clientAddress); err != nil {
		return api.Circle{}, err
	}
	joined, err := s.joinCircle(ctx, userID, strings.ToUpper(validation.RemoveSeparators(request.Code)))
	if postgres.IsNoRows(err) || apperror.HasCode(err, api.ErrorCodeNotFound) {
		return api.Circle{}, apperror.New(api.ErrorCodeInviteInvalid, "code is unknown, revoked or already used")
	}
	return joined, err
}

// joinCircle fails with a no-rows or not_found error if code does not admit the user.
func (s *Service) joinCircle(ctx context.Context, userID uuid.UUID, code string) (api.Circle, error) {
	row, err := invitedb.New(s.DB).GetInviteByCode(ctx, code)
	if err != nil {
		return api.Circle{}, fmt.Errorf("read invite: %w", err)
	}
	err = s.DB.Transact(ctx, func(tx *postgres.Tx) error {
		locked, err := wearer.Lock(ctx, tx, row.WearerID)
		if err != nil {
			return err
		}
		queries := invitedb.New(tx)
		current, err := queries.GetInviteByCode(ctx, code)
		switch status := s.getStatus(current); {
		case err != nil:
			return fmt.Errorf("read invite: %w", err)
		case current.AcceptedBy != nil && *current.AcceptedBy == userID:
			return nil
		case status == api.InviteStatusExpired:
			return apperror.New(api.ErrorCodeInviteExpired, "code expired at %s", current.ExpiresAt.Format(time.RFC3339))
		case status != api.InviteStatusPending:
			return apperror.NewNotFound()
		}
		if err := s.circles.AddMember(ctx, tx, locked, userID, current.Rights); err != nil {
			return err
		}
		return queries.AcceptInvite(ctx, invitedb.AcceptInviteParams{ID: current.ID, AcceptedBy: userID})
	})
	if err != nil {
		return api.Circle{}, err
	}
	return s.circles.Get(ctx, userID, row.WearerID)
}
