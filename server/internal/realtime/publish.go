// Package realtime delivers events to the WebSockets of all instances, through LISTEN and NOTIFY.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/realtime/realtimedb"
)

const notifyChannel = "kinbell_events"

// eventPermissions says which members get an event about their circle.
var eventPermissions = map[api.ServerFrameType]access.Permission{
	api.ServerFrameTypeAlertNew:      access.Alerts,
	api.ServerFrameTypeAlertUpdate:   access.Alerts,
	api.ServerFrameTypeAlertTimeline: access.Alerts,
	api.ServerFrameTypeCircleUpdate:  access.Member,
	api.ServerFrameTypeFixNew:        access.Location,
	api.ServerFrameTypeLocateUpdate:  access.Location,
	api.ServerFrameTypeMessageNew:    access.Message,
	api.ServerFrameTypeMessageStatus: access.Message,
	api.ServerFrameTypeTaskUpdate:    access.Member,
	api.ServerFrameTypeVitalsNew:     access.Vitals,
}

// frame is a ServerFrame.
type frame struct {
	Type    api.ServerFrameType `json:"type"`
	ID      string              `json:"id,omitempty"`
	Payload any                 `json:"payload"`
}

// notification is the payload of a NOTIFY, which PostgreSQL limits to 8000 bytes.
type notification struct {
	// Frame goes to UserIDs. WearerID is its circle.
	Frame    json.RawMessage `json:"frame,omitempty"`
	WearerID uuid.UUID       `json:"wearerId,omitzero"`
	UserIDs  []uuid.UUID     `json:"userIds,omitempty"`

	// AnnouncedType goes to the permitted members of AnnouncedWearerIDs.
	AnnouncedType      api.ServerFrameType `json:"announcedType,omitempty"`
	AnnouncedWearerIDs []uuid.UUID         `json:"announcedWearerIds,omitempty"`

	DisconnectedUserID uuid.UUID `json:"disconnectedUserId,omitzero"`
	DisconnectsAll     bool      `json:"disconnectsAll,omitempty"`
}

// Publish sends an event, when tx commits, to the members who have its permission at this point of tx.
// The payload must encode to at most 6000 bytes.
func Publish(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID, frameType api.ServerFrameType, payload any) error {
	frameData, err := json.Marshal(frame{Type: frameType, Payload: payload})
	if err != nil {
		return fmt.Errorf("encode %s frame: %w", frameType, err)
	}
	data, err := json.Marshal(notification{Frame: frameData, WearerID: wearerID})
	if err != nil {
		return fmt.Errorf("encode %s notification: %w", frameType, err)
	}
	err = realtimedb.New(tx.Pipeline()).NotifyMembers(ctx, realtimedb.NotifyMembersParams{
		Channel: notifyChannel, Notification: data, WearerID: wearerID, Permission: string(eventPermissions[frameType]),
	})
	if err != nil {
		return fmt.Errorf("publish %s: %w", frameType, err)
	}
	return nil
}

// PublishChange publishes an event whose payload is only the id of the wearer. To reach a member
// who is being removed, call it before the membership is deleted.
func PublishChange(ctx context.Context, tx *postgres.Tx, wearerID uuid.UUID, frameType api.ServerFrameType) error {
	return Publish(ctx, tx, wearerID, frameType, api.WearerReference{WearerID: wearerID})
}

// DisconnectUser closes the sockets of a user when tx commits. Those with a valid session reconnect.
func DisconnectUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	return notify(ctx, tx, notification{DisconnectedUserID: userID})
}

// DisconnectAll closes every socket when tx commits, so that each client authenticates again.
func DisconnectAll(ctx context.Context, tx *postgres.Tx) error {
	return notify(ctx, tx, notification{DisconnectsAll: true})
}

func notify(ctx context.Context, tx *postgres.Tx, payload notification) error {
	data, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode notification: %w", err)
	}
	if err := realtimedb.New(tx.Pipeline()).Notify(ctx, realtimedb.NotifyParams{Channel: notifyChannel, Notification: string(data)}); err != nil {
		return fmt.Errorf("notify instances: %w", err)
	}
	return nil
}
