package httpapi

import "context"

func (h *handlers) ListInvites(ctx context.Context, request ListInvitesRequestObject) (ListInvitesResponseObject, error) {
	invites, err := h.Invites.List(ctx, getUserID(ctx), request.ID)
	return ListInvites200JSONResponse(invites), err
}

func (h *handlers) CreateInvite(ctx context.Context, request CreateInviteRequestObject) (CreateInviteResponseObject, error) {
	invite, err := h.Invites.Create(ctx, getUserID(ctx), request.ID, *request.Body)
	return CreateInvite201JSONResponse(invite), err
}

func (h *handlers) RevokeInvite(ctx context.Context, request RevokeInviteRequestObject) (RevokeInviteResponseObject, error) {
	return RevokeInvite204Response{}, h.Invites.Revoke(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) ResendInvite(ctx context.Context, request ResendInviteRequestObject) (ResendInviteResponseObject, error) {
	invite, err := h.Invites.Resend(ctx, getUserID(ctx), request.ID)
	return ResendInvite200JSONResponse(invite), err
}

func (h *handlers) AcceptInvite(ctx context.Context, request AcceptInviteRequestObject) (AcceptInviteResponseObject, error) {
	circle, err := h.Invites.Accept(ctx, getUserID(ctx), getClientAddress(ctx), *request.Body)
	return AcceptInvite200JSONResponse(circle), err
}
