// Package apiclient calls a server as the app and the watch gateway do.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"kinbell.app/server/internal/api"
)

const (
	requestTimeout     = 20 * time.Second
	maxIdleConnections = 2048
)

var httpClient = &http.Client{Timeout: requestTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}}

// JSON is a request body or record payload.
type JSON = map[string]any

// Client is one caller of one server. All clients share a connection pool.
type Client struct {
	BaseURL string
	// Token is an access token or the gateway token. It is empty for the public routes.
	Token string
	// ForwardedFor is sent as X-Forwarded-For unless it is empty.
	ForwardedFor string
}

// StatusError is a response whose status is not 2xx.
type StatusError struct {
	Status int
	Body   api.Error
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.Status, e.Body.Code, e.Body.Message)
}

// HasCode reports whether err is or wraps a StatusError with code.
func HasCode(err error, code api.ErrorCode) bool {
	statusError, ok := errors.AsType[*StatusError](err)
	return ok && statusError.Body.Code == code
}

// IsRetryable reports whether err is a network error, or a status that a gateway would retry.
func IsRetryable(err error) bool {
	if statusError, ok := errors.AsType[*StatusError](err); ok {
		return statusError.Status >= http.StatusInternalServerError || statusError.Status == http.StatusTooManyRequests
	}
	return err != nil
}

// Request sends body as JSON and decodes the response into result. Both may be nil.
func (c Client) Request(ctx context.Context, method, path string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return fmt.Errorf("encode the body of %s %s: %w", method, path, err)
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, &content)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.Token)
	if c.ForwardedFor != "" {
		request.Header.Set("X-Forwarded-For", c.ForwardedFor)
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	data, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return fmt.Errorf("read the response to %s %s: %w", method, path, err)
	}
	if response.StatusCode/100 != 2 {
		statusError := &StatusError{Status: response.StatusCode}
		return fmt.Errorf("%s %s: %w", method, path, errors.Join(statusError, json.Unmarshal(data, &statusError.Body)))
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(data, result)
}

// PostRecord posts one watch record. Token must be the gateway token.
func (c Client) PostRecord(ctx context.Context, imei string, recordType api.WatchRecordType, payload any) (api.WatchRecordResult, error) {
	var result api.WatchRecordResult
	err := c.Request(ctx, http.MethodPost, "/gateway/records", JSON{"imei": imei, "type": recordType, "payload": payload}, &result)
	return result, err
}

// BuildVitalsPayload returns a report with Wi-Fi and three bars.
func BuildVitalsPayload(batteryPct int, charging bool, at time.Time) JSON {
	return JSON{"batteryPct": batteryPct, "charging": charging, "wifi": true, "wifiName": "Whitfield Home", "cell": true, "bars": 3, "at": at}
}

// BuildLocationPayload returns a GPS fix.
func BuildLocationPayload(lat, lng float64, takenAt time.Time) JSON {
	return JSON{"lat": lat, "lng": lng, "accuracyM": 12, "source": api.FixSourceGps, "takenAt": takenAt}
}
