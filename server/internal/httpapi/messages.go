package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
)

func (h *handlers) handleMessageSend(ctx context.Context, userID uuid.UUID, frame clientFrame) (api.RequestResult, error) {
	return api.RequestResult{}, errors.ErrUnsupported
}

func (h *handlers) serveMessageAudio(w http.ResponseWriter, r *http.Request) error {
	return errors.ErrUnsupported
}
