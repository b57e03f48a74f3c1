package api

import (
	"encoding/json"
	"reflect"

	"github.com/google/uuid"
)

// InputID is a UUID in a request body.
type InputID uuid.UUID

// UnmarshalText returns a json.UnmarshalTypeError for an invalid UUID, so the decoder names the field.
func (id *InputID) UnmarshalText(text []byte) error {
	if (*uuid.UUID)(id).UnmarshalText(text) != nil {
		return &json.UnmarshalTypeError{Value: "another string", Type: reflect.TypeFor[uuid.UUID]()}
	}
	return nil
}
