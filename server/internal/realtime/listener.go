package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/realtime/realtimedb"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// listenerTimeout is the silence after which the connection is pinged, and the limit of that ping.
	listenerTimeout = 5 * time.Second
)

// listenUntilDone keeps a LISTEN connection open. While there is none, events are lost, so the hub
// closes its sockets and accepts no new ones. Their clients refetch when they reconnect.
func (h *Hub) listenUntilDone(ctx context.Context) {
	for {
		err := h.listen(ctx)
		h.setListening(false)
		if ctx.Err() != nil {
			return
		}
		h.logger.Error("event listener disconnected", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (h *Hub) listen(ctx context.Context) (err error) {
	connectCtx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	conn, err := pgx.ConnectConfig(connectCtx, h.db.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect: %w", err)
	}
	defer func() { err = errors.Join(err, conn.Close(ctx)) }()
	if _, err := conn.Exec(connectCtx, "LISTEN "+notifyChannel); err != nil {
		return fmt.Errorf("listen: %w", err)
	}
	h.setListening(true)
	for {
		if err := h.receiveNotification(ctx, conn); err != nil {
			return err
		}
	}
}

func (h *Hub) receiveNotification(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, listenerTimeout)
	defer cancelWait()
	received, err := conn.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) && ctx.Err() == nil {
		pingCtx, cancelPing := context.WithTimeout(ctx, listenerTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return fmt.Errorf("wait for notification: %w", err)
	}

	var payload notification
	if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	switch {
	case payload.DisconnectsAll:
		h.closeAllSockets()
	case payload.DisconnectedUserID != uuid.Nil:
		h.closeSocketsOfUser(payload.DisconnectedUserID)
	case payload.AnnouncedType != "":
		// The audience query runs on another goroutine, so that it cannot delay an alert event.
		select {
		case h.announcements <- payload:
		default:
			h.logger.Warn("announcement queue is full", "frame_type", payload.AnnouncedType)
		}
	default:
		h.sendToUsers(payload.WearerID, payload.Frame, payload.UserIDs...)
	}
	return nil
}

func (h *Hub) deliverAnnouncementsUntilDone(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case announcement := <-h.announcements:
			if err := h.deliverAnnouncement(ctx, announcement); err != nil && ctx.Err() == nil {
				h.logger.Error("deliver announcement", "frame_type", announcement.AnnouncedType, "error", err)
			}
		}
	}
}

func (h *Hub) deliverAnnouncement(ctx context.Context, announcement notification) error {
	wearerIDs := h.filterSubscribedWearers(announcement.AnnouncedWearerIDs)
	if len(wearerIDs) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, announceTimeout)
	defer cancel()
	audience, err := realtimedb.New(h.db).ListAudience(ctx, realtimedb.ListAudienceParams{
		WearerIds: wearerIDs, Permission: string(eventPermissions[announcement.AnnouncedType]),
	})
	if err != nil {
		return fmt.Errorf("list audience: %w", err)
	}
	for _, member := range audience {
		data, err := json.Marshal(frame{Type: announcement.AnnouncedType, Payload: api.WearerReference{WearerID: member.WearerID}})
		if err != nil {
			return fmt.Errorf("encode frame: %w", err)
		}
		h.sendToUsers(member.WearerID, data, member.UserID)
	}
	return nil
}
