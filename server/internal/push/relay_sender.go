package push

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/httpclient"
	"kinbell.app/server/internal/outbox"
)

const relayPath = "/api/push"

// The relay reports provider errors only as text.
var (
	unregisteredTokenErrors = []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found"}
	// These can also come from a misconfigured relay, so the token is kept.
	permanentErrors = []string{"BadDeviceToken", "DeviceTokenNotForTopic"}
)

// RelayConfig holds the settings of a RelaySender.
type RelayConfig struct {
	// URL is the address of a gorush server, with or without /api/push.
	URL string
	// BundleID is the bundle identifier of the iOS app.
	BundleID string
	// HasCriticalAlerts is true if the iOS app has Apple's critical alerts entitlement.
	HasCriticalAlerts bool
}

// RelaySender posts pushes to a relay that accepts the request format of gorush.
type RelaySender struct {
	config RelayConfig
	clock  clock.Clock
	client *httpclient.Client
}

// NewRelaySender creates a RelaySender.
func NewRelaySender(config RelayConfig, clock clock.Clock) *RelaySender {
	baseURL := strings.TrimSuffix(strings.TrimRight(config.URL, "/"), relayPath)
	return &RelaySender{config: config, clock: clock, client: httpclient.New(baseURL+relayPath, "")}
}

type relayResponse struct {
	Counts int `json:"counts"`
	Logs   []struct {
		Type  string `json:"type"`
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements Sender. Each request has one token, so each entry of the response is about that token.
func (s *RelaySender) Send(ctx context.Context, token Token, title, body string, data Data) error {
	request := relayRequest{Notifications: []relayNotification{s.buildNotification(token, title, body, data)}}
	status, responseBody, err := s.client.PostJSON(ctx, request)
	if err != nil {
		return fmt.Errorf("post to the push relay: %w", err)
	}
	if status != http.StatusOK {
		return fmt.Errorf("the push relay answered status %d", status)
	}
	var response relayResponse
	if err := json.Unmarshal(responseBody, &response); err != nil {
		return fmt.Errorf("decode the response of the push relay: %w", err)
	}
	for _, entry := range response.Logs {
		if entry.Type == "failed-push" {
			return convertProviderError(strings.ReplaceAll(entry.Error, token.Value, "<token>"))
		}
	}
	if response.Counts == 0 {
		return fmt.Errorf("the push relay accepted no notification: check that it has platform %s enabled", token.Platform)
	}
	return nil
}

func convertProviderError(message string) error {
	isInMessage := func(text string) bool { return strings.Contains(message, text) }
	switch {
	case slices.ContainsFunc(unregisteredTokenErrors, isInMessage):
		return fmt.Errorf("the push provider answered %q: %w", message, ErrTokenUnregistered)
	case slices.ContainsFunc(permanentErrors, isInMessage):
		return fmt.Errorf("the push provider answered %q: %w", message, outbox.ErrRejected)
	default:
		return fmt.Errorf("the push provider answered %q", message)
	}
}
