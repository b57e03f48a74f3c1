// Package push queues notifications for the devices of members and sends them.
package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/outbox"
)

// ErrTokenUnregistered is wrapped by a Sender when the provider no longer knows the token.
var ErrTokenUnregistered = fmt.Errorf("push token is unregistered: %w", outbox.ErrRejected)

// Sender delivers one push. An error that wraps outbox.ErrRejected is not retried.
type Sender interface {
	Send(ctx context.Context, token Token, title, body string, data Data) error
}

// Token addresses one device.
type Token struct {
	Value    string
	Platform api.Platform
}

// Data tells the app what to open when the notification is tapped.
type Data struct {
	Type     Type       `json:"type"`
	WearerID *uuid.UUID `json:"wearerId,omitempty"`
	AlertID  *uuid.UUID `json:"alertId,omitempty"`
}

// Type determines the audience, channel and lifetime of a push.
type Type string

// The push types.
const (
	TypeAlertNew             Type = "alert_new"
	TypeAlertReminder        Type = "alert_reminder"
	TypeAlertAcknowledged    Type = "alert_acknowledged"
	TypeAlertResolved        Type = "alert_resolved"
	TypeAlertUnresolved      Type = "alert_unresolved"
	TypeAlertBackupRequested Type = "alert_backup_requested"
	TypeAlertTest            Type = "alert_test"
	TypeMessageNew           Type = "message_new"
	TypeMessageAcknowledged  Type = "message_acknowledged"
	TypeBatteryLow           Type = "battery_low"
	TypeWatchOffline         Type = "watch_offline"
	TypeWatchOnline          Type = "watch_online"
	TypeTaskMissed           Type = "task_missed"
	TypeMemberJoined         Type = "member_joined"
	TypeMemberUnreachable    Type = "member_unreachable"
	TypeCircleDeleted        Type = "circle_deleted"
)

// Channel is the id of an Android notification channel that the app creates.
type Channel string

// Pushes on ChannelAlerts are also time-sensitive or critical on iOS.
const (
	ChannelAlerts   Channel = "alerts_v1"
	ChannelMessages Channel = "messages_v1"
	ChannelUpdates  Channel = "updates_v1"
)

// Policy says who gets a push and how.
type Policy struct {
	// Permission is checked when the push is queued and again when it is sent. It is empty for a
	// push that does not depend on a membership.
	Permission access.Permission
	// Topic is the notification preference that turns the push off, or empty if none does.
	Topic    string
	Channel  Channel
	Lifetime time.Duration
	Lane     outbox.Lane
}

const day = 24 * time.Hour

// Policies has an entry for each Type.
var Policies = map[Type]Policy{
	TypeAlertNew:             {access.Alerts, "", ChannelAlerts, day, outbox.LaneAlert},
	TypeAlertReminder:        {access.Alerts, "", ChannelAlerts, day, outbox.LaneAlertFollowUp},
	TypeAlertAcknowledged:    {access.Alerts, "", ChannelUpdates, day, outbox.LaneAlertFollowUp},
	TypeAlertResolved:        {access.Alerts, "", ChannelUpdates, day, outbox.LaneAlertFollowUp},
	TypeAlertUnresolved:      {access.Alerts, "", ChannelAlerts, day, outbox.LaneAlertFollowUp},
	TypeAlertBackupRequested: {access.Alerts, "", ChannelAlerts, day, outbox.LaneAlert},
	TypeAlertTest:            {"", "", ChannelAlerts, 10 * time.Minute, outbox.LaneAlert},
	TypeMessageNew:           {access.Message, "messages", ChannelMessages, day, outbox.LanePush},
	TypeMessageAcknowledged:  {access.Message, "messages", ChannelMessages, day, outbox.LanePush},
	TypeBatteryLow:           {access.Vitals, "lowBattery", ChannelUpdates, 6 * time.Hour, outbox.LanePush},
	TypeWatchOffline:         {access.Vitals, "watchOffline", ChannelUpdates, day, outbox.LanePush},
	TypeWatchOnline:          {access.Vitals, "watchOffline", ChannelUpdates, day, outbox.LanePush},
	TypeTaskMissed:           {access.Member, "missedMedication", ChannelUpdates, 6 * time.Hour, outbox.LanePush},
	TypeMemberJoined:         {access.Admin, "", ChannelUpdates, day, outbox.LanePush},
	TypeMemberUnreachable:    {access.Admin, "", ChannelUpdates, 7 * day, outbox.LanePush},
	TypeCircleDeleted:        {"", "", ChannelUpdates, 7 * day, outbox.LanePush},
}
