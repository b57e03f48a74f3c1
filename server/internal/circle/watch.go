package circle

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle/circledb"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/outbox"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/vitals"
	"kinbell.app/server/internal/wearer"
)

type confirmPairingPayload struct {
	WearerID   uuid.UUID `json:"wearerId"`
	WearerName string    `json:"wearerName"`
}

// ReplaceWatch pairs a watch with an existing wearer, in place of the current one if there is any.
func (s *Service) ReplaceWatch(ctx context.Context, userID, wearerID uuid.UUID, clientAddress string, credentials api.PairingCredentials) (api.Circle, error) {
	if _, err := access.Require(ctx, s.DB, userID, wearerID, access.Admin); err != nil {
		return api.Circle{}, err
	}
	if err := s.pairings.Verify(ctx, userID, clientAddress, credentials); err != nil {
		return api.Circle{}, err
	}
	err := s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, locked wearer.Wearer) error {
		if err := s.detachWatch(ctx, tx, locked); err != nil {
			return err
		}
		return s.attachWatch(ctx, tx, wearerID, credentials, s.Clock.Now())
	})
	if err != nil {
		return api.Circle{}, err
	}
	return s.Get(ctx, userID, wearerID)
}

// DisconnectWatch frees the IMEI of a circle and keeps its history. It does nothing without a watch.
func (s *Service) DisconnectWatch(ctx context.Context, userID, wearerID uuid.UUID) (api.Circle, error) {
	err := s.changeAsAdmin(ctx, userID, wearerID, func(tx *postgres.Tx, locked wearer.Wearer) error {
		return s.detachWatch(ctx, tx, locked)
	})
	if err != nil {
		return api.Circle{}, err
	}
	return s.Get(ctx, userID, wearerID)
}

// attachWatch needs now to equal created_at for the first watch: a later paired_at marks a replacement.
func (s *Service) attachWatch(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID, credentials api.PairingCredentials, now time.Time) error {
	if err := s.pairings.Consume(ctx, tx, credentials); err != nil {
		return err
	}
	err := circledb.New(tx).AttachWatch(ctx, circledb.AttachWatchParams{
		ID: wearerID, IMEI: credentials.IMEI, PairedAt: now, ConnectivityCheckAt: now.Add(vitals.OfflineThreshold),
	})
	if err != nil {
		return fmt.Errorf("attach watch: %w", err)
	}
	paired, err := wearer.Get(ctx, tx, wearerID)
	if err != nil {
		return err
	}
	if err := s.Commands.Enqueue(ctx, tx, paired, command.TypeConfirmPairing, confirmPairingPayload{wearerID, paired.Name}); err != nil {
		return err
	}
	if err := s.Commands.Enqueue(ctx, tx, paired, command.TypeUpdateRights, nil); err != nil {
		return err
	}
	return s.planner.SyncWatch(ctx, tx, paired)
}

func (s *Service) detachWatch(ctx context.Context, tx *postgres.Tx, locked wearer.Wearer) error {
	if locked.WatchIMEI == nil {
		return nil
	}
	if err := command.CancelAll(ctx, tx, locked.ID); err != nil {
		return err
	}
	if err := s.messages.HandleWatchRemoval(ctx, tx, locked); err != nil {
		return err
	}
	if err := s.Commands.Enqueue(ctx, tx, locked, command.TypeCancelPairing, api.WearerReference{WearerID: locked.ID}); err != nil {
		return err
	}
	return circledb.New(tx).DetachWatch(ctx, locked.ID)
}

func (s *Service) buildRightsPayload(ctx context.Context, wearerID uuid.UUID, _ json.RawMessage) (any, error) {
	current, err := wearer.Get(ctx, s.DB, wearerID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, outbox.ErrObsolete
	}
	return getWatchRights(current), err
}

func getWatchRights(target wearer.Wearer) api.WatchRights {
	return api.WatchRights{ReceiveMessages: target.CanReceiveMessages, SendAudio: target.CanSendAudio, ShareLocation: target.CanShareLocation}
}
