package gateway

import (
	"context"
	"errors"

	"kinbell.app/server/internal/api"
)

func (r *Router) handlePairing(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return api.WatchRecordResult{}, errors.ErrUnsupported
}
