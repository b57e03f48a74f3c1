package httpapi

import "context"

func (h *handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := h.Accounts.SignUp(ctx, *request.Body, getClientAddress(ctx))
	return SignUp201JSONResponse(session), err
}

func (h *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := h.Accounts.SignIn(ctx, *request.Body, getClientAddress(ctx))
	return SignIn200JSONResponse(session), err
}

func (h *handlers) RefreshSession(ctx context.Context, request RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshSession200JSONResponse(session), err
}

func (h *handlers) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Accounts.SignOut(ctx, request.Body.RefreshToken)
}

func (h *handlers) RequestPasswordReset(ctx context.Context, request RequestPasswordResetRequestObject) (RequestPasswordResetResponseObject, error) {
	return RequestPasswordReset204Response{}, h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx))
}
