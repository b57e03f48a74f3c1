package httpapi

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"kinbell.app/server/internal/access"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

const (
	maxBodyBytes     = 64 << 10
	requestTimeout   = 15 * time.Second
	serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"
)

// Every route needs an access token and the current terms unless one of these sets has it.
var (
	publicRoutes = map[string]bool{
		"POST /auth/signup": true, "POST /auth/login": true, "POST /auth/refresh": true, "POST /auth/logout": true,
		"POST /auth/reset": true, "GET /reset-password": true, "POST /reset-password": true,
		"GET /terms": true, "GET /faq": true, "GET /healthz": true, "GET /readyz": true,
	}
	routesWithoutTerms = map[string]bool{
		"POST /terms/accept": true, "GET /me": true, "DELETE /me": true, "PUT /me/device": true,
	}
)

type callerKey struct{}

type caller struct {
	principal     access.Principal
	clientAddress string
}

func getCaller(ctx context.Context) caller {
	value, _ := ctx.Value(callerKey{}).(caller)
	return value
}

func getPrincipal(ctx context.Context) access.Principal { return getCaller(ctx).principal }

func getUserID(ctx context.Context) uuid.UUID { return getCaller(ctx).principal.UserID }

// getClientAddress returns the key under which rate limits count the network of the caller.
func getClientAddress(ctx context.Context) string { return getCaller(ctx).clientAddress }

func (h *handlers) setCommonHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("X-Server-Time", h.Clock.Now().Format(serverTimeLayout))
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(w, r)
	})
}

// guardRoute limits the time and body of a request and authenticates it before the body is read.
func (h *handlers) guardRoute(next http.Handler) http.Handler {
	return h.adapt(func(w http.ResponseWriter, r *http.Request) error {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		principal, err := h.authenticate(ctx, r)
		if err != nil {
			return err
		}
		r = r.WithContext(context.WithValue(ctx, callerKey{}, caller{principal, resolveClientAddress(r, h.config.TrustedProxies)}))
		if err := bufferBody(w, r); err != nil {
			return err
		}
		next.ServeHTTP(w, r)
		return nil
	})
}

// bufferBody refuses an oversized body, and JSON null, which would be decoded as an empty object.
func bufferBody(w http.ResponseWriter, r *http.Request) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBodyBytes))
	if err != nil {
		return convertBodyError(err)
	}
	if string(bytes.TrimSpace(body)) == "null" {
		return apperror.NewInvalidField("body", "must be a JSON object, got null")
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

func (h *handlers) authenticate(ctx context.Context, r *http.Request) (access.Principal, error) {
	if publicRoutes[r.Pattern] {
		return access.Principal{}, nil
	}
	token := getBearerToken(r)
	if protocols := websocket.Subprotocols(r); len(protocols) == 2 && protocols[0] == socketProtocol {
		token = protocols[1]
	}
	principal, err := h.Accounts.Authenticate(ctx, token)
	if err == nil && !principal.HasAcceptedCurrentTerms && !routesWithoutTerms[r.Pattern] {
		return principal, apperror.New(api.ErrorCodeTermsRequired, "the current terms must be accepted first")
	}
	return principal, err
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// validateBody normalizes and validates the Body field that generated request objects have.
func (h *handlers) validateBody(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		if body := reflect.ValueOf(request).FieldByName("Body"); body.IsValid() && !body.IsNil() {
			if err := h.Validator.Check(ctx, body.Interface()); err != nil {
				return nil, err
			}
		}
		return next(ctx, w, r, request)
	}
}
