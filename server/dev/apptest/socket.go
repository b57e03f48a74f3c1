package apptest

import (
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"kinbell.app/server/internal/api"
)

const (
	frameTimeout    = 10 * time.Second
	markerFrameType = "test:marker"
)

// Frame is a ServerFrame whose payload is not decoded yet.
type Frame struct {
	Type    api.ServerFrameType `json:"type"`
	ID      string              `json:"id"`
	Payload json.RawMessage     `json:"payload"`
}

// Socket is the client side of a WebSocket.
type Socket struct {
	Conn *websocket.Conn
	user *User
}

// DialSocket attempts a handshake and returns its status. The connection is nil unless that is 101.
func (s *Server) DialSocket(accessToken string) (*websocket.Conn, int) {
	s.t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"kinbell.v1", accessToken}}
	conn, response, err := dialer.Dial(strings.Replace(s.GetURL(), "http", "ws", 1)+"/ws", nil)
	require.NotNil(s.t, response, "dial: %v", err)
	require.NoError(s.t, response.Body.Close())
	if conn != nil {
		s.t.Cleanup(func() { _ = conn.Close() })
	}
	return conn, response.StatusCode
}

// OpenSocket connects to the instance that created the user.
func (u *User) OpenSocket() *Socket {
	u.server.t.Helper()
	return u.OpenSocketOn(u.server)
}

// OpenSocketOn connects to instance and skips the events of earlier commits.
func (u *User) OpenSocketOn(instance *Server) *Socket {
	instance.t.Helper()
	conn, status := instance.DialSocket(u.GetSession().AccessToken)
	require.Equal(instance.t, http.StatusSwitchingProtocols, status)
	socket := &Socket{Conn: conn, user: u}
	socket.ReadPublishedFrames()
	return socket
}

// WaitForFrame skips frames until one of frameType arrives.
func (s *Socket) WaitForFrame(frameType api.ServerFrameType) Frame {
	s.user.server.t.Helper()
	for {
		if frame := s.readFrame(); frame.Type == frameType {
			return frame
		}
	}
}

// ReadPublishedFrames returns the unread events of all commits so far, by sending a marker after them.
// Announced events are delayed: first wait for one on the socket of a permitted member.
func (s *Socket) ReadPublishedFrames() []Frame {
	s.user.server.t.Helper()
	markerID := uuid.NewString()
	marker := JSON{"frame": JSON{"type": markerFrameType, "id": markerID}, "userIds": []uuid.UUID{s.user.ID}}
	s.user.server.ExecSQL("SELECT pg_notify('kinbell_events', $1)", string(EncodeJSON(s.user.server.t, marker)))
	frames := []Frame{}
	for frame := s.readFrame(); frame.ID != markerID; frame = s.readFrame() {
		if frame.Type != api.ServerFrameTypeConnectionHeartbeat && frame.Type != markerFrameType {
			frames = append(frames, frame)
		}
	}
	return frames
}

// SendRequest sends a ClientFrame and returns the payload of its request:ack, skipping other frames.
func (s *Socket) SendRequest(frameType, id string, payload any) api.RequestResult {
	t := s.user.server.t
	t.Helper()
	require.NoError(t, s.Conn.WriteJSON(JSON{"type": frameType, "id": id, "payload": payload}))
	var result api.RequestResult
	require.NoError(t, json.Unmarshal(s.WaitForFrame(api.ServerFrameTypeRequestAck).Payload, &result))
	return result
}

// RequireClosed fails the test unless the server closes the socket.
func (s *Socket) RequireClosed() {
	t := s.user.server.t
	t.Helper()
	require.NoError(t, s.Conn.SetReadDeadline(time.Now().Add(frameTimeout)))
	for {
		if _, _, err := s.Conn.ReadMessage(); err != nil {
			netError, ok := errors.AsType[net.Error](err)
			require.False(t, ok && netError.Timeout(), "the socket is still open")
			return
		}
	}
}

func (s *Socket) readFrame() Frame {
	t := s.user.server.t
	t.Helper()
	require.NoError(t, s.Conn.SetReadDeadline(time.Now().Add(frameTimeout)))
	var frame Frame
	require.NoError(t, s.Conn.ReadJSON(&frame))
	return frame
}
