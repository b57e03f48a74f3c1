package httpapi

import "context"

func (h *handlers) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	members, err := h.Circles.ListMembers(ctx, getUserID(ctx), request.ID)
	return ListMembers200JSONResponse(members), err
}

func (h *handlers) UpdateMember(ctx context.Context, request UpdateMemberRequestObject) (UpdateMemberResponseObject, error) {
	member, err := h.Circles.UpdateMember(ctx, getUserID(ctx), request.ID, request.UserID, *request.Body)
	return UpdateMember200JSONResponse(member), err
}

func (h *handlers) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	return RemoveMember204Response{}, h.Circles.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}
