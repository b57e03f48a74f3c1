package httpapi

import (
	"errors"
	"net/http"
)

func (h *handlers) showResetPage(w http.ResponseWriter, r *http.Request) error {
	return errors.ErrUnsupported
}

func (h *handlers) submitResetPage(w http.ResponseWriter, r *http.Request) error {
	return errors.ErrUnsupported
}
