package account

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"

	"kinbell.app/server/internal/account/accountdb"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/validation"
)

// termsVersionPattern admits only versions that AcceptTermsRequest can carry.
var termsVersionPattern = regexp.MustCompile(`^[A-Za-z0-9._-]{1,40}$`)

// GetTerms returns the current terms.
func (s *Service) GetTerms(ctx context.Context) (api.Terms, error) {
	terms, err := accountdb.New(s.DB).GetCurrentTerms(ctx)
	if err != nil {
		return api.Terms{}, fmt.Errorf("get current terms: %w", err)
	}
	return api.Terms(terms), nil
}

// AcceptTerms records an acceptance, or fails with terms_outdated if version is not the current one.
func (s *Service) AcceptTerms(ctx context.Context, userID uuid.UUID, version string) (api.User, error) {
	rowCount, err := accountdb.New(s.DB).AcceptCurrentTerms(ctx, accountdb.AcceptCurrentTermsParams{ID: userID, Version: version, Now: s.Clock.Now()})
	if err != nil {
		return api.User{}, fmt.Errorf("accept terms: %w", err)
	}
	if rowCount == 0 {
		return api.User{}, apperror.New(api.ErrorCodeTermsOutdated, "version %q is not the current version of the terms", version)
	}
	return getUser(ctx, s.DB, userID)
}

// PublishTerms makes body the current terms and closes every socket, so that each app asks its user
// to accept them. It needs no running instance.
func PublishTerms(ctx context.Context, db *postgres.DB, now time.Time, version, body string) error {
	if !termsVersionPattern.MatchString(version) {
		return fmt.Errorf("version must be 1 to 40 letters, digits, dots, dashes or underscores, got %q", version)
	}
	if !utf8.ValidString(body) || validation.RemoveControlCharacters(body) != body {
		return errors.New("the terms must be plain UTF-8 text")
	}
	body = validation.TrimText(strings.ReplaceAll(body, "\r\n", "\n"))
	if body == "" {
		return errors.New("the terms must not be empty")
	}
	return db.Transact(ctx, func(tx *postgres.Tx) error {
		err := accountdb.New(tx).InsertTerms(ctx, accountdb.InsertTermsParams{Version: version, Body: body, PublishedAt: now})
		if postgres.IsUniqueViolation(err) {
			return fmt.Errorf("version %q of the terms is already published", version)
		}
		if err != nil {
			return fmt.Errorf("insert terms: %w", err)
		}
		return realtime.DisconnectAll(ctx, tx)
	})
}
