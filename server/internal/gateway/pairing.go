package gateway

import (
	"context"

	"kinbell.app/server/internal/api"
)

func (r *Router) handlePairing(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	return r.Pairings.RequestCode(ctx, record.IMEI)
}
