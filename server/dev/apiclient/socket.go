package apiclient

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kinbell.app/server/internal/api"
)

// Frame is a ServerFrame whose payload is not decoded yet.
type Frame struct {
	Type    api.ServerFrameType `json:"type"`
	Payload json.RawMessage     `json:"payload"`
}

// Socket is the client side of a WebSocket. It answers pings only while it is being read.
type Socket struct {
	*websocket.Conn
}

// OpenSocket connects with Token as the access token.
func (c Client) OpenSocket(ctx context.Context) (Socket, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"kinbell.v1", c.Token}, HandshakeTimeout: requestTimeout, ReadBufferSize: 1024, WriteBufferSize: 1024}
	conn, response, err := dialer.DialContext(ctx, strings.Replace(c.BaseURL, "http", "ws", 1)+"/ws", nil)
	if response != nil {
		_ = response.Body.Close()
	}
	if err != nil {
		return Socket{}, fmt.Errorf("open socket: %w", err)
	}
	return Socket{conn}, nil
}

// ReadFrames calls handle for each frame until ctx is done or the connection fails, then closes the socket.
func (s Socket) ReadFrames(ctx context.Context, handle func(frame Frame) error) error {
	ctx, closeSocket := context.WithCancel(ctx)
	defer closeSocket()
	context.AfterFunc(ctx, func() { _ = s.Close() })
	for {
		var frame Frame
		if err := s.ReadJSON(&frame); err != nil {
			return err
		}
		if err := handle(frame); err != nil {
			return err
		}
	}
}

// SendRequest sends a ClientFrame and waits for its request:ack, skipping other frames.
func (s Socket) SendRequest(frameType string, payload any) (api.RequestResult, error) {
	var result api.RequestResult
	if err := s.SetReadDeadline(time.Now().Add(requestTimeout)); err != nil {
		return result, err
	}
	err := s.WriteJSON(JSON{"type": frameType, "id": uuid.NewString(), "payload": payload})
	var frame Frame
	for err == nil && frame.Type != api.ServerFrameTypeRequestAck {
		err = s.ReadJSON(&frame)
	}
	if err == nil {
		err = json.Unmarshal(frame.Payload, &result)
	}
	if err == nil && result.Error != nil {
		err = fmt.Errorf("%s was refused: %s", frameType, result.Error.Message)
	}
	return result, err
}
