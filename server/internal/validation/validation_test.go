package validation_test

import (
	"errors"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/validation"
)

func createValidator(t *testing.T) *validation.Validator {
	validator, err := validation.New("US")
	require.NoError(t, err)
	return validator
}

func getFieldErrors(t *testing.T, err error) api.FieldErrors {
	appError, ok := errors.AsType[*apperror.Error](err)
	require.True(t, ok, "expected a client error, got %v", err)
	return *appError.Body.Fields
}

func TestCheck_NormalizesPastedInput(t *testing.T) {
	request := api.SignUpRequest{Name: "\u00a0Anna ", Email: " Name@Example.COM\n", Password: " kept as typed ", Phone: "\u202a(312) 555-0142\u202c"}

	require.NoError(t, createValidator(t).Check(t.Context(), &request))

	require.Equal(t, api.SignUpRequest{Name: "Anna", Email: "name@example.com", Password: " kept as typed ", Phone: "+13125550142"}, request)
}

func TestCheck_NamesEveryInvalidField(t *testing.T) {
	request := api.SignUpRequest{Name: "Anna\nBcc: x", Email: "anna", Password: strings.Repeat("é", 37), Phone: "555"}

	require.Equal(t, api.FieldErrors{
		"name":     "name must not contain line breaks or control characters",
		"email":    "email must be an email address",
		"password": "password must be from 8 characters to 72 bytes long",
		"phone":    "phone must be a valid phone number",
	}, getFieldErrors(t, createValidator(t).Check(t.Context(), &request)))
}

func TestDecode_MissingBooleanIsNotReadAsFalse(t *testing.T) {
	err := createValidator(t).Decode(t.Context(), []byte(`{"platform": "ios"}`), &api.RegisterDeviceRequest{})

	require.Equal(t, api.FieldErrors{"notificationsEnabled": "notificationsEnabled is required"}, getFieldErrors(t, err))
}

func TestDecode_WrongJSONTypeNamesTheField(t *testing.T) {
	err := createValidator(t).Decode(t.Context(), []byte(`{"birthYear": "1941"}`), &api.CreateCircleRequest{})

	require.Equal(t, api.FieldErrors{"birthYear": "birthYear must be of type int, got string"}, getFieldErrors(t, err))
}

func TestCheck_SeparatorsNeverChangeAnIMEI(t *testing.T) {
	validator := createValidator(t)
	random := rand.New(rand.NewPCG(1, 2))
	separators := []string{"", "", " ", "-", "\u00a0", "\u2013", "/", "\t", "(", ")"}
	for range 200 {
		expected := fake.CreateIMEI(random.IntN(1e12))
		var typed strings.Builder
		for _, digit := range expected {
			typed.WriteString(string(digit) + separators[random.IntN(len(separators))])
		}
		request := api.PairingCredentials{IMEI: typed.String(), Code: "４８２ ９１３"}

		require.NoError(t, validator.Check(t.Context(), &request))

		require.Equal(t, api.PairingCredentials{IMEI: expected, Code: "482913"}, request)
	}
}
