package httpapi

import (
	"cmp"
	"context"

	"kinbell.app/server/internal/api"
)

func (h *handlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	page, err := h.Alerts.List(ctx, getUserID(ctx), request.ID, request.Params)
	return ListAlerts200JSONResponse(page), err
}

func (h *handlers) GetAlertStats(ctx context.Context, request GetAlertStatsRequestObject) (GetAlertStatsResponseObject, error) {
	stats, err := h.Alerts.GetStats(ctx, getUserID(ctx), request.ID)
	return GetAlertStats200JSONResponse(stats), err
}

func (h *handlers) GetAlert(ctx context.Context, request GetAlertRequestObject) (GetAlertResponseObject, error) {
	alert, err := h.Alerts.Get(ctx, getUserID(ctx), request.ID)
	return GetAlert200JSONResponse(alert), err
}

func (h *handlers) AcknowledgeAlert(ctx context.Context, request AcknowledgeAlertRequestObject) (AcknowledgeAlertResponseObject, error) {
	alert, err := h.Alerts.Acknowledge(ctx, getUserID(ctx), request.ID, *cmp.Or(request.Body, &api.AcknowledgeAlertRequest{}))
	return AcknowledgeAlert200JSONResponse(alert), err
}

func (h *handlers) ResolveAlert(ctx context.Context, request ResolveAlertRequestObject) (ResolveAlertResponseObject, error) {
	alert, err := h.Alerts.Resolve(ctx, getUserID(ctx), request.ID, *cmp.Or(request.Body, &api.ResolveAlertRequest{}))
	return ResolveAlert200JSONResponse(alert), err
}

func (h *handlers) RecordAlertView(ctx context.Context, request RecordAlertViewRequestObject) (RecordAlertViewResponseObject, error) {
	return RecordAlertView204Response{}, h.Alerts.RecordView(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) RequestBackup(ctx context.Context, request RequestBackupRequestObject) (RequestBackupResponseObject, error) {
	alert, err := h.Alerts.RequestBackup(ctx, getUserID(ctx), request.ID)
	return RequestBackup200JSONResponse(alert), err
}
