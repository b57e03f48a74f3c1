package account

import (
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"kinbell.app/server/internal/clock"
)

// tokenKind separates access from refresh tokens, so that neither is accepted as the other.
type tokenKind struct {
	audience string
	lifetime time.Duration
}

var (
	accessKind  = tokenKind{audience: "kinbell:access", lifetime: 15 * time.Minute}
	refreshKind = tokenKind{audience: "kinbell:refresh", lifetime: 180 * 24 * time.Hour}
)

type sessionClaims struct {
	jwt.RegisteredClaims
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
	// Generation counts the refreshes that led to this token.
	Generation int `json:"gen"`
}

type tokenCodec struct {
	secret []byte
	clock  clock.Clock
}

func (c tokenCodec) signToken(kind tokenKind, claims sessionClaims) (string, error) {
	now := c.clock.Now()
	claims.RegisteredClaims = jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{kind.audience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(kind.lifetime)),
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(c.secret)
	if err != nil {
		return "", fmt.Errorf("sign %s token: %w", kind.audience, err)
	}
	return token, nil
}

// parseToken returns the claims of an authentic and unexpired token of kind.
func (c tokenCodec) parseToken(kind tokenKind, token string) (sessionClaims, bool) {
	return c.parseWithOptions(kind, token, jwt.WithExpirationRequired(), jwt.WithTimeFunc(c.clock.Now))
}

// parseIgnoringExpiry returns the claims of an authentic token of kind.
func (c tokenCodec) parseIgnoringExpiry(kind tokenKind, token string) (sessionClaims, bool) {
	return c.parseWithOptions(kind, token, jwt.WithoutClaimsValidation())
}

func (c tokenCodec) parseWithOptions(kind tokenKind, token string, options ...jwt.ParserOption) (sessionClaims, bool) {
	var claims sessionClaims
	options = append(options, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}))
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.secret, nil }, options...)
	// WithoutClaimsValidation would also skip WithAudience.
	return claims, err == nil && slices.Contains(claims.Audience, kind.audience)
}
