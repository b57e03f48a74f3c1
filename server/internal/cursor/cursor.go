// Package cursor encodes the position of a keyset page as an opaque string.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"kinbell.app/server/internal/apperror"
)

// Encode returns the nextCursor for position.
func Encode(position any) (*string, error) {
	data, err := json.Marshal(position)
	if err != nil {
		return nil, fmt.Errorf("encode cursor: %w", err)
	}
	return new(base64.RawURLEncoding.EncodeToString(data)), nil
}

// Decode returns the position in encoded, or firstPosition if encoded is nil or empty.
func Decode[Position any](encoded *string, firstPosition Position) (Position, error) {
	if encoded == nil || *encoded == "" {
		return firstPosition, nil
	}
	var position Position
	data, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil || json.Unmarshal(data, &position) != nil {
		return position, apperror.NewInvalidField("cursor", "must be the nextCursor of a previous page")
	}
	return position, nil
}
