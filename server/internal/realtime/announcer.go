package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/postgres"
)

const (
	announceInterval = 200 * time.Millisecond
	announceTimeout  = 5 * time.Second
	// maxWearersPerNotification keeps a notification under 8000 bytes, at 39 bytes per id.
	maxWearersPerNotification = 200
)

// Announcer batches frequent events. PostgreSQL commits notifying transactions one at a time, so a
// NOTIFY in each telemetry commit would limit ingest and delay alerts.
type Announcer struct {
	db     *postgres.DB
	logger *slog.Logger

	mutex   sync.Mutex
	pending map[api.ServerFrameType]map[uuid.UUID]struct{}
}

// NewAnnouncer creates an Announcer.
func NewAnnouncer(db *postgres.DB, logger *slog.Logger) *Announcer {
	return &Announcer{db: db, logger: logger, pending: map[api.ServerFrameType]map[uuid.UUID]struct{}{}}
}

// Announce is the delayed and merged form of PublishChange. Call it after the commit.
func (a *Announcer) Announce(frameType api.ServerFrameType, wearerIDs ...uuid.UUID) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	for _, wearerID := range wearerIDs {
		if a.pending[frameType] == nil {
			a.pending[frameType] = map[uuid.UUID]struct{}{}
		}
		a.pending[frameType][wearerID] = struct{}{}
	}
}

// Run sends the pending announcements at each interval until ctx is done.
func (a *Announcer) Run(ctx context.Context) {
	ticker := time.NewTicker(announceInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := a.sendPending(ctx); err != nil && ctx.Err() == nil {
				a.logger.Error("announce events", "error", err)
			}
		}
	}
}

func (a *Announcer) sendPending(ctx context.Context) error {
	a.mutex.Lock()
	pending := a.pending
	a.pending = map[api.ServerFrameType]map[uuid.UUID]struct{}{}
	a.mutex.Unlock()
	if len(pending) == 0 {
		return nil
	}

	ctx, cancel := context.WithTimeout(ctx, announceTimeout)
	defer cancel()
	return a.db.Transact(ctx, func(tx *postgres.Tx) error {
		for frameType, wearerIDs := range pending {
			for chunk := range slices.Chunk(slices.Collect(maps.Keys(wearerIDs)), maxWearersPerNotification) {
				if err := notify(ctx, tx, notification{AnnouncedType: frameType, AnnouncedWearerIDs: chunk}); err != nil {
					return err
				}
			}
		}
		return nil
	})
}
