package httpapi

import (
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"net/http"

	"kinbell.app/server/internal/account"
	"kinbell.app/server/internal/validation"
)

const resetPagePolicy = "default-src 'none'; style-src 'nonce-%s'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

//go:embed reset_page.html
var resetPageSource string

var resetPageTemplate = template.Must(template.New("reset page").Parse(resetPageSource))

// resetPage is the form unless IsDone or IsLinkInvalid is set.
type resetPage struct {
	IsDone        bool
	IsLinkInvalid bool
	Email         string
	// PasswordError and ConfirmationError are shown at their fields, and FormError above them.
	PasswordError     string
	ConfirmationError string
	FormError         string
	StyleNonce        string
}

type resetForm struct {
	Password string `json:"password" validate:"password"`
}

// showResetPage does not consume the token, because mail scanners open links before the user does.
func (h *handlers) showResetPage(w http.ResponseWriter, r *http.Request) error {
	email, err := h.Accounts.GetResetEmail(r.Context(), r.URL.Query().Get("token"))
	return h.writeResetResult(w, r, resetPage{Email: email}, err)
}

// submitResetPage takes the token from the URL, which the form posts back to.
func (h *handlers) submitResetPage(w http.ResponseWriter, r *http.Request) error {
	token := r.URL.Query().Get("token")
	email, err := h.Accounts.GetResetEmail(r.Context(), token)
	if err != nil {
		return h.writeResetResult(w, r, resetPage{}, err)
	}

	page, password := resetPage{Email: email}, r.PostFormValue("password")
	switch {
	case len(password) > validation.MaxPasswordBytes:
		page.PasswordError = "That’s too long. Choose a shorter password."
	case h.Validator.Check(r.Context(), &resetForm{password}) != nil:
		page.PasswordError = "Use at least 8 characters."
	case password != r.PostFormValue("confirmation"):
		page.ConfirmationError = "The two passwords don’t match."
	default:
		err := h.Accounts.ResetPassword(r.Context(), token, password)
		page.IsDone = err == nil
		return h.writeResetResult(w, r, page, err)
	}
	return writeResetPage(w, http.StatusBadRequest, page)
}

// writeResetResult writes page, or the page that explains err.
func (h *handlers) writeResetResult(w http.ResponseWriter, r *http.Request, page resetPage, err error) error {
	switch {
	case err == nil:
		return writeResetPage(w, http.StatusOK, page)
	case errors.Is(err, account.ErrInvalidResetToken):
		return writeResetPage(w, http.StatusGone, resetPage{IsLinkInvalid: true})
	default:
		page.FormError = "Something went wrong on our side. Please try again in a moment."
		return writeResetPage(w, getStatus(h.convertError(r.Pattern, err).Code), page)
	}
}

func writeResetPage(w http.ResponseWriter, status int, page resetPage) error {
	page.StyleNonce = rand.Text()
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", fmt.Sprintf(resetPagePolicy, page.StyleNonce))
	// The URL holds the token.
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	return resetPageTemplate.Execute(w, page)
}
