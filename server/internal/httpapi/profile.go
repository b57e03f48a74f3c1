package httpapi

import "context"

func (h *handlers) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	user, err := h.Accounts.GetProfile(ctx, getUserID(ctx))
	return GetProfile200JSONResponse(user), err
}

func (h *handlers) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	user, err := h.Accounts.UpdateProfile(ctx, getUserID(ctx), *request.Body)
	return UpdateProfile200JSONResponse(user), err
}
