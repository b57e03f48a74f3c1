// Package apperror defines the errors that clients see. Any other error is an internal one.
package apperror

import (
	"errors"
	"fmt"
	"math"
	"time"

	"kinbell.app/server/internal/api"
)

// Error carries the response body. Package httpapi maps its code to a status.
type Error struct {
	Body api.Error
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Body.Code, e.Body.Message)
}

// New creates an error with a formatted technical message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Body: api.Error{Code: code, Message: fmt.Sprintf(format, arguments...)}}
}

// NewNotFound reports a resource that does not exist or is in a circle that the caller is outside of.
// Both cases get the same message, so it reveals nothing about the resource.
func NewNotFound() *Error {
	return New(api.ErrorCodeNotFound, "the resource does not exist")
}

// NewInvalidField reports one invalid field. The message continues the field's name: "must be ...".
func NewInvalidField(field, format string, arguments ...any) *Error {
	message := field + " " + fmt.Sprintf(format, arguments...)
	return &Error{Body: api.Error{Code: api.ErrorCodeInvalidRequest, Message: message, Fields: &api.FieldErrors{field: message}}}
}

// NewRateLimited reports a request that may be repeated after retryAfter.
func NewRateLimited(limitName string, retryAfter time.Duration) *Error {
	seconds := max(1, int(math.Ceil(retryAfter.Seconds())))
	err := New(api.ErrorCodeRateLimited, "the %s limit is reached, retry after %d seconds", limitName, seconds)
	err.Body.RetryAfterSec = &seconds
	return err
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Body.Code == code
}
