package httpapi

import (
	"context"

	"kinbell.app/server/internal/api"
)

func (h *handlers) GetVitals(ctx context.Context, request GetVitalsRequestObject) (GetVitalsResponseObject, error) {
	vitals, err := h.Vitals.Get(ctx, getUserID(ctx), request.ID)
	return GetVitals200JSONResponse(vitals), err
}

func (h *handlers) GetBatteryHistory(ctx context.Context, request GetBatteryHistoryRequestObject) (GetBatteryHistoryResponseObject, error) {
	historyRange := api.HistoryRangeN24H
	if request.Params.Range != nil {
		historyRange = *request.Params.Range
	}
	history, err := h.Vitals.GetBatteryHistory(ctx, getUserID(ctx), request.ID, historyRange)
	return GetBatteryHistory200JSONResponse(history), err
}
