// Package httpclient posts JSON to the push relay and the watch gateway.
package httpclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
)

const (
	// maxIdleConnections covers all outbox workers, so that a burst of alerts reuses its connections.
	maxIdleConnections = 512
	maxResponseBytes   = 64 << 10
)

// Client posts to one URL. The context of each call sets its timeout.
type Client struct {
	url         string
	bearerToken string
	http        *http.Client
}

// New creates a Client. bearerToken may be empty.
func New(url, bearerToken string) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConns, transport.MaxIdleConnsPerHost = maxIdleConnections, maxIdleConnections
	return &Client{url: url, bearerToken: bearerToken, http: &http.Client{
		Transport: transport,
		// Following a redirect can turn the POST into a GET, whose 200 would look like a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// PostJSON returns the status and body of the response. A status outside 2xx is not an error.
func (c *Client) PostJSON(ctx context.Context, body any) (status int, responseBody []byte, err error) {
	data, err := json.Marshal(body)
	if err != nil {
		return 0, nil, fmt.Errorf("encode request body: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.url, bytes.NewReader(data))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.bearerToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.bearerToken)
	}
	response, err := c.http.Do(request)
	if err != nil {
		return 0, nil, err
	}
	responseBody, err = io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	return response.StatusCode, responseBody, errors.Join(err, response.Body.Close())
}
