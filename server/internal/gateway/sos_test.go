package gateway

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParsePress(f *testing.F) {
	for _, payload := range []string{
		`{"kind":"help","at":"2027-01-10T15:00:00Z","lat":41.9,"lng":-87.6}`,
		`{"kind":7,"at":"\u0000","lat":1e999,"lng":null}`, `null`, `[]`, `{`, ``,
	} {
		f.Add([]byte(payload))
	}
	f.Fuzz(func(t *testing.T, payload []byte) {
		press := parsePress("490154203237518", payload)

		require.True(t, press.Type.Valid())
		require.Regexp(t, `^[ -~]{1,40}$`, press.SentTimeKey)
		require.True(t, press.Position == nil || isUsablePosition(press.Position.Lat, press.Position.Lng))
	})
}
