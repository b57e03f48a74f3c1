package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

const socketProtocol = "kinbell.v1"

// Small and pooled buffers keep an idle socket cheap.
var upgrader = websocket.Upgrader{
	Subprotocols:    []string{socketProtocol},
	ReadBufferSize:  256,
	WriteBufferSize: 1024,
	WriteBufferPool: &sync.Pool{},
	// The handshake carries a token and no cookie, so another origin gains nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// clientFrame is a ClientFrame whose payload is not decoded yet.
type clientFrame struct {
	Type    string          `json:"type"`
	ID      string          `json:"id" validate:"required,max=64,printascii"`
	Payload json.RawMessage `json:"payload"`
}

// openSocket returns after the upgrade, which frees the goroutine and buffers of the request.
func (h *handlers) openSocket(w http.ResponseWriter, r *http.Request) error {
	if !websocket.IsWebSocketUpgrade(r) {
		return apperror.NewInvalidField("Upgrade", "must be websocket")
	}
	socket, err := h.Hub.Register(r.Context(), getPrincipal(r.Context()))
	if err != nil {
		return err
	}
	if conn, err := upgrader.Upgrade(w, r, nil); err == nil {
		socket.Serve(conn, h.handleClientFrame)
	} else {
		// Upgrade has written the error response.
		socket.Close()
	}
	return nil
}

func (h *handlers) handleClientFrame(ctx context.Context, userID uuid.UUID, data []byte) (string, api.RequestResult) {
	var frame clientFrame
	var result api.RequestResult
	err := h.Validator.Decode(ctx, data, &frame)
	if err == nil {
		result, err = h.routeClientFrame(ctx, userID, frame)
	}
	if err != nil {
		return frame.ID, api.RequestResult{Error: new(h.convertError(frame.Type, err))}
	}
	result.Ok = true
	return frame.ID, result
}

func (h *handlers) routeClientFrame(ctx context.Context, userID uuid.UUID, frame clientFrame) (api.RequestResult, error) {
	switch frame.Type {
	case "message:send":
		return h.handleMessageSend(ctx, userID, frame)
	case "locate:request":
		return h.handleLocateRequest(ctx, userID, frame)
	default:
		return api.RequestResult{}, apperror.NewInvalidField("type", "must be message:send or locate:request, got %.40q", frame.Type)
	}
}
