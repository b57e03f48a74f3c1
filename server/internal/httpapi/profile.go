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

func (h *handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

func (h *handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx), request.Body.Password)
}
