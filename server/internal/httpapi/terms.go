package httpapi

import "context"

func (h *handlers) GetTerms(ctx context.Context, _ GetTermsRequestObject) (GetTermsResponseObject, error) {
	terms, err := h.Accounts.GetTerms(ctx)
	return GetTerms200JSONResponse(terms), err
}

func (h *handlers) AcceptTerms(ctx context.Context, request AcceptTermsRequestObject) (AcceptTermsResponseObject, error) {
	user, err := h.Accounts.AcceptTerms(ctx, getUserID(ctx), request.Body.Version)
	return AcceptTerms200JSONResponse(user), err
}
