// Package validation normalizes and checks input by the `mod` and `validate` tags of its fields.
package validation

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/go-playground/mold/v4"
	"github.com/go-playground/validator/v10"

	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

// Validator is safe for concurrent use.
type Validator struct {
	normalizer *mold.Transformer
	rules      *validator.Validate
}

// New creates a Validator that reads phone numbers without a country code as numbers of phoneRegion.
func New(phoneRegion string) (*Validator, error) {
	rules, err := newRules()
	if err != nil {
		return nil, err
	}
	return &Validator{normalizer: newNormalizer(phoneRegion), rules: rules}, nil
}

// Check normalizes the struct that target points to, then validates it.
func (v *Validator) Check(ctx context.Context, target any) error {
	if err := v.normalizer.Struct(ctx, target); err != nil {
		return fmt.Errorf("normalize %T: %w", target, err)
	}
	err := v.rules.StructCtx(ctx, target)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := api.FieldErrors{}
	messages := make([]string, len(violations))
	for index, violation := range violations {
		// The namespace starts with the name of the Go type.
		_, path, _ := strings.Cut(violation.Namespace(), ".")
		messages[index] = path + " " + describeViolation(violation)
		fields[path] = messages[index]
	}
	return &apperror.Error{Body: api.Error{Code: api.ErrorCodeInvalidRequest, Message: strings.Join(messages, "; "), Fields: &fields}}
}

// IsEmail reports whether text passes the rule of email fields.
func (v *Validator) IsEmail(text string) bool {
	return v.rules.Var(text, "email") == nil
}

// Decode reads JSON into the struct that target points to, then calls Check. Empty data is an empty object.
func (v *Validator) Decode(ctx context.Context, data []byte, target any) error {
	if len(data) > 0 {
		if err := json.Unmarshal(data, target); err != nil {
			return ConvertDecodeError(err)
		}
	}
	return v.Check(ctx, target)
}

// ConvertDecodeError turns a JSON decoding error into a client error, naming the field if it is known.
func ConvertDecodeError(err error) *apperror.Error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.NewInvalidField(typeError.Field, "must be %s, got %.100s", describeType(typeError.Type), typeError.Value)
	}
	return apperror.NewInvalidField("body", "is malformed: %.200s", err.Error())
}

func describeType(goType reflect.Type) string {
	if goType.PkgPath() != "" {
		return "a valid " + goType.Name()
	}
	return "of type " + goType.String()
}
