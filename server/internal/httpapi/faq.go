package httpapi

import (
	"context"

	"kinbell.app/server/internal/faq"
)

func (h *handlers) GetFAQ(context.Context, GetFAQRequestObject) (GetFAQResponseObject, error) {
	entries, err := faq.ListEntries()
	return GetFAQ200JSONResponse{Items: entries}, err
}
