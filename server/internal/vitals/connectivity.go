package vitals

import (
	"context"
	"fmt"
	"time"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/vitals/vitalsdb"
	"kinbell.app/server/internal/wearer"
)

const (
	connectivityInterval = 5 * time.Second
	// connectivityBatchSize is small because an SOS waits while a batch has its wearer locked.
	connectivityBatchSize = 25
)

// checkConnectivity queues one push when a watch turns offline and one when it is back. It reads
// only the wearers that are due, which is each reporting watch about once per OfflineThreshold.
func (s *Service) checkConnectivity(ctx context.Context) error {
	for {
		var watches []vitalsdb.CheckDueWatchesRow
		err := s.DB.Transact(ctx, func(tx *postgres.Tx) (err error) {
			watches, err = vitalsdb.New(tx).CheckDueWatches(ctx, vitalsdb.CheckDueWatchesParams{
				Now: s.Clock.Now(), ThresholdMinutes: int(OfflineThreshold.Minutes()), BatchSize: connectivityBatchSize,
			})
			if err != nil {
				return fmt.Errorf("check due watches: %w", err)
			}
			return s.notifyConnectivityChanges(ctx, tx, watches)
		})
		if err != nil || len(watches) < connectivityBatchSize {
			return err
		}
	}
}

func (s *Service) notifyConnectivityChanges(ctx context.Context, tx *postgres.Tx, watches []vitalsdb.CheckDueWatchesRow) error {
	for _, watch := range watches {
		if !watch.HasChanged {
			continue
		}
		// An unsent push of the previous state could arrive last and replace this one on the phone.
		if err := outbox.Cancel(ctx, tx, watch.ID, push.TypeWatchOffline, push.TypeWatchOnline); err != nil {
			return err
		}
		if _, err := s.Pushes.Enqueue(ctx, tx, createConnectivityPush(watch)); err != nil {
			return err
		}
		tx.AfterCommit(func() { s.Announcer.Announce(api.ServerFrameTypeVitalsNew, watch.ID) })
	}
	return nil
}

func createConnectivityPush(watch vitalsdb.CheckDueWatchesRow) push.Notification {
	firstName := wearer.GetFirstName(watch.Name)
	if watch.IsOffline {
		return push.Notification{
			Type: push.TypeWatchOffline, WearerID: watch.ID, Title: firstName + "'s watch is offline",
			Body: "It has not reported for over an hour, so an SOS may not get through. Check in with " + firstName + ".",
		}
	}
	return push.Notification{
		Type: push.TypeWatchOnline, WearerID: watch.ID, Title: firstName + "'s watch is back online", Body: "It is reporting again.",
	}
}
