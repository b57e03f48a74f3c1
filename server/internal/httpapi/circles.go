package httpapi

import "context"

func (h *handlers) VerifyPairing(ctx context.Context, request VerifyPairingRequestObject) (VerifyPairingResponseObject, error) {
	return VerifyPairing204Response{}, h.Pairings.Verify(ctx, getUserID(ctx), getClientAddress(ctx), *request.Body)
}

func (h *handlers) ListCircles(ctx context.Context, _ ListCirclesRequestObject) (ListCirclesResponseObject, error) {
	circles, err := h.Circles.List(ctx, getUserID(ctx))
	return ListCircles200JSONResponse(circles), err
}

func (h *handlers) CreateCircle(ctx context.Context, request CreateCircleRequestObject) (CreateCircleResponseObject, error) {
	circle, err := h.Circles.Create(ctx, getUserID(ctx), getClientAddress(ctx), *request.Body)
	return CreateCircle201JSONResponse(circle), err
}

func (h *handlers) GetCircle(ctx context.Context, request GetCircleRequestObject) (GetCircleResponseObject, error) {
	circle, err := h.Circles.Get(ctx, getUserID(ctx), request.ID)
	return GetCircle200JSONResponse(circle), err
}

func (h *handlers) UpdateCircle(ctx context.Context, request UpdateCircleRequestObject) (UpdateCircleResponseObject, error) {
	circle, err := h.Circles.Update(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateCircle200JSONResponse(circle), err
}

func (h *handlers) DeleteCircle(ctx context.Context, request DeleteCircleRequestObject) (DeleteCircleResponseObject, error) {
	return DeleteCircle204Response{}, h.Circles.Delete(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) ReplaceWatch(ctx context.Context, request ReplaceWatchRequestObject) (ReplaceWatchResponseObject, error) {
	circle, err := h.Circles.ReplaceWatch(ctx, getUserID(ctx), request.ID, getClientAddress(ctx), *request.Body)
	return ReplaceWatch200JSONResponse(circle), err
}

func (h *handlers) DisconnectWatch(ctx context.Context, request DisconnectWatchRequestObject) (DisconnectWatchResponseObject, error) {
	circle, err := h.Circles.DisconnectWatch(ctx, getUserID(ctx), request.ID)
	return DisconnectWatch200JSONResponse(circle), err
}

func (h *handlers) GetEmergencyInfo(ctx context.Context, request GetEmergencyInfoRequestObject) (GetEmergencyInfoResponseObject, error) {
	info, err := h.Circles.GetEmergencyInfo(ctx, getUserID(ctx), request.ID)
	return GetEmergencyInfo200JSONResponse(info), err
}

func (h *handlers) UpdateEmergencyInfo(ctx context.Context, request UpdateEmergencyInfoRequestObject) (UpdateEmergencyInfoResponseObject, error) {
	info, err := h.Circles.UpdateEmergencyInfo(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateEmergencyInfo200JSONResponse(info), err
}

func (h *handlers) GetCircleSummary(ctx context.Context, request GetCircleSummaryRequestObject) (GetCircleSummaryResponseObject, error) {
	summary, err := h.Summaries.Get(ctx, getUserID(ctx), request.ID)
	return GetCircleSummary200JSONResponse(summary), err
}
