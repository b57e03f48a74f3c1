// Package ratelimit counts requests in fixed windows that all instances share.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/ratelimit/ratelimitdb"
	"kinbell.app/server/internal/schedule"
)

// Rule allows Limit requests per key in a Window that starts with the first one.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter uses its own connection, so that a request counts even if its transaction rolls back.
// Call it outside of transactions.
type Limiter struct {
	queries *ratelimitdb.Queries
	clock   clock.Clock
}

// NewLimiter creates a Limiter.
func NewLimiter(db *postgres.DB, clock clock.Clock) *Limiter {
	return &Limiter{queries: ratelimitdb.New(db), clock: clock}
}

// Count counts one request and fails with rate_limited if it exceeds rule.
func (l *Limiter) Count(ctx context.Context, rule Rule, key string) error {
	now := l.clock.Now()
	window, err := l.queries.CountRequest(ctx, ratelimitdb.CountRequestParams{KeyHash: hashKey(rule, key), Now: now, WindowEndsAt: now.Add(rule.Window)})
	if err != nil {
		return fmt.Errorf("count %s request: %w", rule.Name, err)
	}
	if window.RequestCount > rule.Limit {
		return apperror.NewRateLimited(rule.Name, window.WindowEndsAt.Sub(now))
	}
	return nil
}

// Reset discards the requests counted for key.
func (l *Limiter) Reset(ctx context.Context, rule Rule, key string) error {
	return l.queries.DeleteWindow(ctx, hashKey(rule, key))
}

// ListJobs returns the job that deletes ended windows.
func (l *Limiter) ListJobs() []schedule.Job {
	return []schedule.Job{schedule.NewRetentionJob("rate limit retention", func(ctx context.Context, batchSize int) (int64, error) {
		return l.queries.DeleteEndedWindows(ctx, ratelimitdb.DeleteEndedWindowsParams{Now: l.clock.Now(), BatchSize: batchSize})
	})}
}

// hashKey keeps email addresses and client addresses out of the table.
func hashKey(rule Rule, key string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + "\n" + key))
	return hash[:]
}
