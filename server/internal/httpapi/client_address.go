package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6NetworkBits is the size of the network that one IPv6 subscriber controls.
const ipv6NetworkBits = 64

// resolveClientAddress follows X-Forwarded-For from the right for as long as each hop is a trusted
// proxy, because a client can write anything to the left of that.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	peer, err := netip.ParseAddrPort(r.RemoteAddr)
	if err != nil {
		return r.RemoteAddr
	}
	address := peer.Addr().Unmap()
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = forwarded.Unmap()
	}
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6NetworkBits).Masked().String()
	}
	return address.String()
}
