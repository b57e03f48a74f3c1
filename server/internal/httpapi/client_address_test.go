package httpapi

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestResolveClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	cases := map[string]struct{ peer, forwardedFor, expected string }{
		"header from an untrusted peer is ignored": {"203.0.113.5:1", "198.51.100.1", "203.0.113.5"},
		"header from a trusted proxy is followed":  {"192.0.2.1:1", "198.51.100.1", "198.51.100.1"},
		"hops written by the client are ignored":   {"192.0.2.1:1", "203.0.113.9, 198.51.100.1, 192.0.2.2", "198.51.100.1"},
		"malformed header leaves the peer":         {"192.0.2.1:1", "unknown", "192.0.2.1"},
		"IPv6 counts by network":                   {"[2001:db8:1:2:3:4:5:6]:1", "", "2001:db8:1:2::/64"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: testCase.peer, Header: http.Header{"X-Forwarded-For": {testCase.forwardedFor}}}

			require.Equal(t, testCase.expected, resolveClientAddress(request, trustedProxies))
		})
	}
}
