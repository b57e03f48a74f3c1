package validation

import (
	"fmt"
	"reflect"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
)

const (
	minPasswordCharacters = 8
	// MaxPasswordBytes is the longest input that bcrypt hashes.
	MaxPasswordBytes = 72
)

var violationMessages = map[string]string{
	"required":    "is required",
	"email":       "must be an email address",
	"phone":       "must be a valid phone number",
	"imei":        "must be 15 digits with a valid Luhn check digit",
	"password":    "must be from 8 characters to 72 bytes long",
	"number":      "must contain only digits",
	"single_line": "must not contain line breaks or control characters",
	"plain_text":  "must not contain control characters",
	"printascii":  "must contain only printable ASCII",
	"enum":        "must be one of the documented values",
	"timezone":    "must be an IANA time zone",
}

func newRules() (*validator.Validate, error) {
	rules := validator.New(validator.WithRequiredStructEnabled())
	rules.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	rules.RegisterAlias("imei", "len=15,number,luhn_checksum")

	customRules := map[string]validator.Func{
		"enum": func(level validator.FieldLevel) bool {
			value, ok := reflect.TypeAssert[interface{ Valid() bool }](level.Field())
			return ok && value.Valid()
		},
		"phone": func(level validator.FieldLevel) bool {
			_, ok := ParsePhone(level.Field().String(), "")
			return ok
		},
		"password": func(level validator.FieldLevel) bool {
			password := level.Field().String()
			return utf8.RuneCountInString(password) >= minPasswordCharacters && len(password) <= MaxPasswordBytes
		},
		"single_line": func(level validator.FieldLevel) bool {
			return !strings.ContainsFunc(level.Field().String(), isForbiddenInLine)
		},
		"plain_text": func(level validator.FieldLevel) bool {
			return !strings.ContainsFunc(level.Field().String(), isForbiddenInText)
		},
	}
	for tag, rule := range customRules {
		if err := rules.RegisterValidation(tag, rule); err != nil {
			return nil, fmt.Errorf("register validation rule %q: %w", tag, err)
		}
	}
	return rules, nil
}

func isForbiddenInLine(r rune) bool {
	return unicode.In(r, unicode.Cc, unicode.Zl, unicode.Zp)
}

func isForbiddenInText(r rune) bool {
	return unicode.IsControl(r) && r != '\n' && r != '\r' && r != '\t'
}

func describeViolation(violation validator.FieldError) string {
	if message, ok := violationMessages[violation.Tag()]; ok {
		return message
	}
	bound, isBound := map[string]string{"min": "at least", "max": "at most", "len": "exactly"}[violation.Tag()]
	switch {
	case isBound && violation.Kind() == reflect.String:
		return fmt.Sprintf("must have %s %s characters", bound, violation.Param())
	case isBound && violation.Kind() == reflect.Slice:
		return fmt.Sprintf("must have %s %s items", bound, violation.Param())
	case isBound:
		return fmt.Sprintf("must be %s %s, got %v", bound, violation.Param(), violation.Value())
	case violation.Tag() == "datetime":
		return "must have the format " + violation.Param()
	default:
		return fmt.Sprintf("must satisfy the rule %s=%s", violation.Tag(), violation.Param())
	}
}
