package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/validation"
)

const (
	processorsPerHash = 4
	maxPendingHashes  = 32
	hashRetryAfter    = 5 * time.Second
)

// passwordHasher runs bcrypt on at most a quarter of the processors, so that a flood of sign-ins
// leaves the others to SOS records. Call it outside of transactions.
type passwordHasher struct {
	cost    int
	running *semaphore.Weighted
	// pending counts the running and the waiting calls.
	pending *semaphore.Weighted
}

func newPasswordHasher(cost, processorCount int) *passwordHasher {
	return &passwordHasher{
		cost:    cost,
		running: semaphore.NewWeighted(int64(max(1, processorCount/processorsPerHash))),
		pending: semaphore.NewWeighted(maxPendingHashes),
	}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	var hash []byte
	err := h.runBounded(ctx, func() (err error) {
		hash, err = bcrypt.GenerateFromPassword([]byte(password), h.cost)
		return err
	})
	return string(hash), err
}

// verifyPassword reports whether password matches hash. An empty hash never matches, and takes as
// long as a real one.
func (h *passwordHasher) verifyPassword(ctx context.Context, hash, password string) (bool, error) {
	// The comparison of bcrypt ignores the bytes past its limit.
	if len(password) > validation.MaxPasswordBytes {
		return false, nil
	}
	if hash == "" {
		_, err := h.hashPassword(ctx, password)
		return false, err
	}
	err := h.runBounded(ctx, func() error { return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) })
	if errors.Is(err, bcrypt.ErrMismatchedHashAndPassword) {
		return false, nil
	}
	return err == nil, err
}

func (h *passwordHasher) runBounded(ctx context.Context, run func() error) error {
	if !h.pending.TryAcquire(1) {
		err := apperror.New(api.ErrorCodeUnavailable, "%d password hashes are already pending", maxPendingHashes)
		err.Body.RetryAfterSec = new(int(hashRetryAfter.Seconds()))
		return err
	}
	defer h.pending.Release(1)
	if err := h.running.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait to hash a password: %w", err)
	}
	defer h.running.Release(1)
	return run()
}
