package command

import (
	"context"
	"fmt"
	"net/http"

	"kinbell.app/server/internal/httpclient"
	"kinbell.app/server/internal/outbox"
)

// GatewaySender posts commands to the watch gateway.
type GatewaySender struct {
	client *httpclient.Client
}

// NewGatewaySender creates a Sender that posts to url and authenticates with bearerToken.
func NewGatewaySender(url, bearerToken string) *GatewaySender {
	return &GatewaySender{client: httpclient.New(url, bearerToken)}
}

// Send implements Sender. A 4xx status other than 408 and 429 is final.
func (s *GatewaySender) Send(ctx context.Context, command Command) error {
	status, _, err := s.client.PostJSON(ctx, command)
	switch {
	case err != nil:
		return fmt.Errorf("post to the watch gateway: %w", err)
	case status/100 == 2:
		return nil
	case status/100 == 4 && status != http.StatusRequestTimeout && status != http.StatusTooManyRequests:
		return fmt.Errorf("the watch gateway answered status %d: %w", status, outbox.ErrRejected)
	default:
		return fmt.Errorf("the watch gateway answered status %d", status)
	}
}
