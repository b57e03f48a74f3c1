package validation

import (
	"context"
	"reflect"
	"strings"
	"unicode"

	"github.com/go-playground/mold/v4"
	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/width"
)

func newNormalizer(phoneRegion string) *mold.Transformer {
	modifiers := map[string]func(string) string{
		"trim":   TrimText,
		"lcase":  strings.ToLower,
		"digits": RemoveSeparators,
		"phone": func(text string) string {
			if phone, ok := ParsePhone(text, phoneRegion); ok {
				return phone
			}
			return text
		},
	}
	normalizer := mold.New()
	normalizer.SetTagName("mod")
	for tag, modify := range modifiers {
		normalizer.Register(tag, func(_ context.Context, level mold.FieldLevel) error {
			if field := level.Field(); field.Kind() == reflect.String {
				field.SetString(modify(field.String()))
			}
			return nil
		})
	}
	return normalizer
}

// TrimText removes the white space and the invisible marks that pasting leaves around text.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(r rune) bool {
		return unicode.IsSpace(r) || unicode.Is(unicode.Bidi_Control, r) || r == '\u200b' || r == '\ufeff'
	})
}

// RemoveSeparators keeps the letters and digits of a code or IMEI, folding full-width forms to ASCII.
func RemoveSeparators(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return r
		}
		return -1
	}, width.Fold.String(text))
}

// ParsePhone returns the E.164 form of a valid number. A national number is read as one of region.
func ParsePhone(text, region string) (string, bool) {
	number, err := phonenumbers.Parse(TrimText(text), region)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

// GetPhoneRegion returns the ISO 3166 region of an E.164 number, or "" if the number is invalid.
func GetPhoneRegion(phone string) string {
	number, err := phonenumbers.Parse(phone, "")
	if err != nil {
		return ""
	}
	return phonenumbers.GetRegionCodeForNumber(number)
}

// RemoveControlCharacters cleans text from a watch, which cannot be asked to correct it.
func RemoveControlCharacters(text string) string {
	return strings.Map(func(r rune) rune {
		if isForbiddenInText(r) {
			return -1
		}
		return r
	}, text)
}
