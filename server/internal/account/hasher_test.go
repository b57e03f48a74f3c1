package account

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

func TestRunBounded_QueuesUpToTheLimitAndRefusesTheRest(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newPasswordHasher(bcrypt.MinCost, 2*processorsPerHash)
		started, release := make(chan struct{}, maxPendingHashes), make(chan struct{})
		for range maxPendingHashes {
			go func() {
				assert.NoError(t, hasher.runBounded(t.Context(), func() error {
					started <- struct{}{}
					<-release
					return nil
				}))
			}()
		}
		synctest.Wait()

		_, err := hasher.hashPassword(t.Context(), "password")

		require.True(t, apperror.HasCode(err, api.ErrorCodeUnavailable), err)
		require.Len(t, started, 2)
		close(release)
		synctest.Wait()
		require.Len(t, started, maxPendingHashes)
	})
}

func TestVerifyPassword_RunsBcryptForAnUnknownUser(t *testing.T) {
	hasher := newPasswordHasher(bcrypt.MinCost, 1)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := hasher.verifyPassword(ctx, "", "password")

	require.ErrorIs(t, err, context.Canceled, "only the wait for bcrypt reads ctx")
}
