// Package httpapi serves api/openapi.yaml. Middleware authenticates and validates each request, so a
// handler only calls its service.
package httpapi

import (
	"net/http"
	"net/netip"

	"kinbell.app/server/internal/account"
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/circle"
	"kinbell.app/server/internal/device"
	"kinbell.app/server/internal/gateway"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/invite"
	"kinbell.app/server/internal/location"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/pairing"
	"kinbell.app/server/internal/planner"
	"kinbell.app/server/internal/realtime"
	"kinbell.app/server/internal/summary"
	"kinbell.app/server/internal/vitals"
)

// Config holds the settings of the HTTP layer.
type Config struct {
	GatewayToken string
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
}

// Services are what the handlers call.
type Services struct {
	Accounts  *account.Service
	Alerts    *alert.Service
	Circles   *circle.Service
	Devices   *device.Service
	Gateway   *gateway.Router
	Hub       *realtime.Hub
	Invites   *invite.Service
	Locations *location.Service
	Messages  *message.Service
	Pairings  *pairing.Service
	Planner   *planner.Service
	Summaries *summary.Service
	Vitals    *vitals.Service
}

type handlers struct {
	infra.Dependencies
	Services
	config Config
}

// NewHandler returns the handler of all routes.
func NewHandler(dependencies infra.Dependencies, services Services, config Config) http.Handler {
	h := &handlers{Dependencies: dependencies, Services: services, config: config}
	mux := http.NewServeMux()

	strictHandler := NewStrictHandlerWithOptions(h, []StrictMiddlewareFunc{h.validateBody}, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeBodyError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	HandlerWithOptions(strictHandler, StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []MiddlewareFunc{h.guardRoute},
		ErrorHandlerFunc: h.writeParameterError,
	})

	mux.Handle("GET /ws", h.guardRoute(h.adapt(h.openSocket)))
	mux.Handle("GET /messages/{id}/audio", h.guardRoute(h.adapt(h.serveMessageAudio)))
	mux.Handle("GET /reset-password", h.guardRoute(h.adapt(h.showResetPage)))
	mux.Handle("POST /reset-password", h.guardRoute(h.adapt(h.submitResetPage)))
	mux.Handle("POST /gateway/records", h.adapt(h.postWatchRecord))
	mux.Handle("/", h.adapt(func(http.ResponseWriter, *http.Request) error { return apperror.NewNotFound() }))
	return h.setCommonHeaders(mux)
}

// adapt writes the error of a handler that is not generated.
func (h *handlers) adapt(handle func(w http.ResponseWriter, r *http.Request) error) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := handle(w, r); err != nil {
			h.writeError(w, r, err)
		}
	})
}
