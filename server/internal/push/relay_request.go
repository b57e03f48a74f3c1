package push

import (
	"fmt"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
)

const (
	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
	// maxBodyRunes keeps a payload under the providers' 4096 bytes, even if JSON escapes every rune.
	maxBodyRunes = 400
)

type relayRequest struct {
	Notifications []relayNotification `json:"notifications"`
}

type relayNotification struct {
	ID       string    `json:"notif_id"`
	Platform int       `json:"platform"`
	Tokens   []string  `json:"tokens"`
	Title    string    `json:"title"`
	Message  string    `json:"message"`
	Priority string    `json:"priority"`
	Data     relayData `json:"data"`

	*iosOptions
	Android *androidOptions `json:"android,omitempty"`
}

type relayData struct {
	// Body is the only key that expo-notifications passes to the app on iOS.
	Body Data   `json:"body"`
	Tag  string `json:"tag,omitempty"`
}

type iosOptions struct {
	// Topic must stay absent for Android, where it would broadcast the push to an FCM topic.
	Topic             string `json:"topic"`
	PushType          string `json:"push_type"`
	InterruptionLevel string `json:"interruption_level"`
	// Sound is a name or a criticalSound.
	Sound      any    `json:"sound"`
	CollapseID string `json:"collapse_id,omitempty"`
	Expiration int64  `json:"expiration"`
}

type criticalSound struct {
	Critical int     `json:"critical"`
	Name     string  `json:"name"`
	Volume   float64 `json:"volume"`
}

type androidOptions struct {
	// Priority is repeated here, because gorush passes these options to FCM unchanged.
	Priority     string              `json:"priority"`
	TTL          string              `json:"ttl"`
	Notification androidNotification `json:"notification"`
}

type androidNotification struct {
	ChannelID Channel `json:"channel_id"`
	Tag       string  `json:"tag,omitempty"`
}

func (s *RelaySender) buildNotification(token Token, title, body string, data Data) relayNotification {
	policy, collapseID := Policies[data.Type], getCollapseID(data)
	if runes := []rune(body); len(runes) > maxBodyRunes {
		body = string(runes[:maxBodyRunes-1]) + "…"
	}
	notification := relayNotification{
		ID: uuid.NewString(), Tokens: []string{token.Value}, Title: title, Message: body, Priority: "high", Data: relayData{Body: data},
	}
	if token.Platform == api.PlatformAndroid {
		notification.Platform, notification.Data.Tag = relayPlatformAndroid, collapseID
		notification.Android = &androidOptions{
			Priority:     notification.Priority,
			TTL:          fmt.Sprintf("%.0fs", policy.Lifetime.Seconds()),
			Notification: androidNotification{ChannelID: policy.Channel, Tag: collapseID},
		}
		return notification
	}

	options := &iosOptions{
		Topic: s.config.BundleID, PushType: "alert", InterruptionLevel: "active", Sound: "default",
		CollapseID: collapseID, Expiration: s.clock.Now().Add(policy.Lifetime).Unix(),
	}
	if policy.Channel == ChannelAlerts {
		options.InterruptionLevel = "time-sensitive"
		if s.config.HasCriticalAlerts {
			options.InterruptionLevel, options.Sound = "critical", criticalSound{Critical: 1, Name: "default", Volume: 1}
		}
	}
	notification.Platform, notification.iosOptions = relayPlatformIOS, options
	return notification
}

// getCollapseID returns the key under which a push replaces an earlier one on the phone, or "" if it
// replaces none. Only a push about the same alert can replace an alert.
func getCollapseID(data Data) string {
	switch {
	case data.AlertID != nil:
		return "alert-" + data.AlertID.String()
	case data.WearerID != nil && (data.Type == TypeWatchOffline || data.Type == TypeWatchOnline):
		return "connectivity-" + data.WearerID.String()
	default:
		return ""
	}
}
