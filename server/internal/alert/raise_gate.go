package alert

import (
	"context"
	"fmt"
	"hash/crc32"
	"sync"

	"golang.org/x/sync/semaphore"

	"kinbell.app/server/internal/postgres"
)

// raiseGate decides which SOS records may use the alert pool.
type raiseGate struct {
	// watchLocks let one watch take one slot, so a watch whose wearer is locked cannot hold them all.
	watchLocks [1024]sync.Mutex
	// slots are half of the pool. In a flood, records wait here and not in the queue of the pool,
	// where they would hold up the pushes of the alerts that are already stored.
	slots *semaphore.Weighted
}

func newRaiseGate(alertDB *postgres.DB) *raiseGate {
	return &raiseGate{slots: semaphore.NewWeighted(int64(max(1, alertDB.Config().MaxConns/2)))}
}

func (g *raiseGate) acquire(ctx context.Context, imei string) (release func(), err error) {
	watchLock := &g.watchLocks[crc32.ChecksumIEEE([]byte(imei))%uint32(len(g.watchLocks))]
	watchLock.Lock()
	if err := g.slots.Acquire(ctx, 1); err != nil {
		watchLock.Unlock()
		return nil, fmt.Errorf("wait for an alert connection: %w", err)
	}
	return func() {
		g.slots.Release(1)
		watchLock.Unlock()
	}, nil
}
