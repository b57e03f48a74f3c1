package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strconv"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/validation"
)

// getStatus has no default case, so that the linter reports a new code without a status.
func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeInvalidRequest, api.ErrorCodeWrongPassword, api.ErrorCodeWrongCode, api.ErrorCodeInviteInvalid:
		return http.StatusBadRequest
	case api.ErrorCodeUnauthorized, api.ErrorCodeInvalidCredentials, api.ErrorCodeInvalidRefreshToken:
		return http.StatusUnauthorized
	case api.ErrorCodeTermsRequired, api.ErrorCodeNotPermitted, api.ErrorCodeMessagesDisabled,
		api.ErrorCodeAudioDisabled, api.ErrorCodeLocationSharingOff:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeEmailTaken, api.ErrorCodeTermsOutdated, api.ErrorCodeNoDevice, api.ErrorCodeWatchAlreadyPaired,
		api.ErrorCodeWatchOffline, api.ErrorCodeWatchNotPaired, api.ErrorCodeAlreadyMember, api.ErrorCodeCircleFull,
		api.ErrorCodeLastAdmin, api.ErrorCodeAlreadyHandled, api.ErrorCodeAlertResolved, api.ErrorCodeNotHandler,
		api.ErrorCodeTaskLimitReached:
		return http.StatusConflict
	case api.ErrorCodeCodeExpired, api.ErrorCodeTooManyWrongCodes, api.ErrorCodeInviteExpired:
		return http.StatusGone
	case api.ErrorCodeBodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeUnsupportedAudio:
		return http.StatusUnsupportedMediaType
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeInternalError:
	}
	return http.StatusInternalServerError
}

// convertError logs an internal error and keeps its text from the client.
func (h *handlers) convertError(operation string, err error) api.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError.Body
	}
	if !errors.Is(err, context.Canceled) {
		h.Logger.Error("request failed", "operation", operation, "error", err)
	}
	return api.Error{Code: api.ErrorCodeInternalError, Message: "the server failed to handle the request"}
}

func (h *handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	body := h.convertError(r.Pattern, err)
	if body.RetryAfterSec != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*body.RetryAfterSec))
	}
	writeJSON(w, getStatus(body.Code), body)
}

func (h *handlers) writeBodyError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, convertBodyError(err))
}

func convertBodyError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(api.ErrorCodeBodyTooLarge, "the body must be at most %d bytes", sizeError.Limit)
	}
	return validation.ConvertDecodeError(err)
}

func (h *handlers) writeParameterError(w http.ResponseWriter, r *http.Request, err error) {
	name := "query"
	if formatError, ok := errors.AsType[*InvalidParamFormatError](err); ok {
		name = formatError.ParamName
	}
	h.writeError(w, r, apperror.NewInvalidField(name, "has an invalid format"))
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// An error here means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(body)
}
