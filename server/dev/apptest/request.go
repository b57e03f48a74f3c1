package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/api"
)

// JSON is a request body or record payload.
type JSON = map[string]any

// Response is a response that has been read completely.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// Request sends body as JSON, or unchanged if it is a []byte. header may be nil.
func (s *Server) Request(method, path string, body any, header http.Header) Response {
	s.t.Helper()
	data, isRaw := body.([]byte)
	if !isRaw && body != nil {
		data = EncodeJSON(s.t, body)
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.GetURL()+path, bytes.NewReader(data))
	require.NoError(s.t, err)
	request.Header.Set("Content-Type", "application/json")
	maps.Copy(request.Header, header)
	response, err := s.http.Client().Do(request)
	require.NoError(s.t, err)
	defer func() { require.NoError(s.t, response.Body.Close()) }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(s.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: s.t}
}

// PostRecord posts a watch record as the gateway.
func (s *Server) PostRecord(imei, recordType string, payload any) Response {
	s.t.Helper()
	record := JSON{"imei": imei, "type": recordType, "payload": payload}
	return s.Request(http.MethodPost, "/gateway/records", record, http.Header{"Authorization": {"Bearer " + GatewayToken}})
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() Response {
	r.t.Helper()
	require.Equal(r.t, 2, r.Status/100, "status %d: %s", r.Status, r.Body)
	return r
}

// RequireError fails the test unless the response has status and code, and returns the error.
func (r Response) RequireError(status int, code api.ErrorCode) api.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "%s", r.Body)
	var body api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

// RequireInvalidField fails the test unless the response is a 400 that names field.
func (r Response) RequireInvalidField(field string) {
	r.t.Helper()
	body := r.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	require.NotNil(r.t, body.Fields, "%s", r.Body)
	require.Contains(r.t, *body.Fields, field)
}

// Decode requires a 2xx status and returns the body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.RequireSuccess().Body, &body))
	return body
}

// EncodeJSON returns value as JSON.
func EncodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}
