package httpapi

import (
	"context"

	"github.com/google/uuid"

	"kinbell.app/server/internal/api"
)

func (h *handlers) GetLocation(ctx context.Context, request GetLocationRequestObject) (GetLocationResponseObject, error) {
	location, err := h.Locations.Get(ctx, getUserID(ctx), request.ID)
	return GetLocation200JSONResponse(location), err
}

func (h *handlers) handleLocateRequest(ctx context.Context, userID uuid.UUID, frame clientFrame) (api.RequestResult, error) {
	var payload api.WearerReference
	if err := h.Validator.Decode(ctx, frame.Payload, &payload); err != nil {
		return api.RequestResult{}, err
	}
	request, err := h.Locations.RequestLocation(ctx, userID, payload.WearerID)
	return api.RequestResult{LocateRequest: &request}, err
}
