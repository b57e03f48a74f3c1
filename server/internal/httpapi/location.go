package httpapi

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
)

func (h *handlers) handleLocateRequest(ctx context.Context, userID uuid.UUID, frame clientFrame) (api.RequestResult, error) {
	return api.RequestResult{}, errors.ErrUnsupported
}
