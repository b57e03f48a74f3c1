// Package randomcode generates the codes that people read and type.
package randomcode

import (
	"crypto/rand"
	"fmt"
	"math/big"
)

// Generate returns length characters, each drawn uniformly from the ASCII alphabet.
func Generate(alphabet string, length int) (string, error) {
	code := make([]byte, length)
	for position := range code {
		index, err := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		if err != nil {
			return "", fmt.Errorf("generate code: %w", err)
		}
		code[position] = alphabet[index.Int64()]
	}
	return string(code), nil
}
