package main

import (
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/rs/cors"

	"kinbell.app/server/dev/fake"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
)

const (
	maxAdvanceSeconds = 366 * 24 * 60 * 60
	maxBodyBytes      = 64 << 10
)

func (s *devServer) createHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", s.app.Handler)
	mux.Handle("GET /dev/pushes", jsonHandler(s.listPushes))
	mux.Handle("GET /dev/mail", jsonHandler(func(*http.Request) (any, error) { return s.mails.List(), nil }))
	mux.Handle("GET /dev/commands", jsonHandler(func(*http.Request) (any, error) { return s.commands.List(), nil }))
	mux.Handle("POST /dev/clock/advance", jsonHandler(s.handleClockAdvance))
	s.simulator.RegisterRoutes(mux, s)

	// The browser preview has another origin. A phone needs no CORS, so production has none.
	return cors.New(cors.Options{
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"X-Server-Time", "Retry-After"},
		MaxAge:         int((2 * time.Hour).Seconds()),
	}).Handler(mux)
}

func (s *devServer) listPushes(r *http.Request) (any, error) {
	token := r.URL.Query().Get("token")
	return slices.DeleteFunc(s.pushes.List(), func(sent fake.Push) bool { return token != "" && sent.Token != token }), nil
}

func (s *devServer) handleClockAdvance(r *http.Request) (any, error) {
	var body struct {
		Seconds *float64 `json:"seconds"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	if body.Seconds == nil || *body.Seconds < 0 || *body.Seconds > maxAdvanceSeconds {
		return nil, apperror.NewInvalidField("seconds", "must be between 0 and %d", maxAdvanceSeconds)
	}
	err := s.AdvanceClock(r.Context(), time.Duration(*body.Seconds*float64(time.Second)))
	return map[string]time.Time{"now": s.clock.Now()}, err
}

func decodeBody(r *http.Request, body any) error {
	if err := json.NewDecoder(http.MaxBytesReader(nil, r.Body, maxBodyBytes)).Decode(body); err != nil {
		return apperror.NewInvalidField("body", "cannot be decoded: %v", err)
	}
	return nil
}

// jsonHandler writes its result, or its error in the format of the API.
type jsonHandler func(r *http.Request) (any, error)

func (handle jsonHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	result, err := handle(r)
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	if err != nil {
		status, body := http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternalError, Message: err.Error()}
		if appError, ok := errors.AsType[*apperror.Error](err); ok {
			status, body = http.StatusBadRequest, appError.Body
		}
		w.WriteHeader(status)
		result = body
	}
	// Encoding fails only if the client has disconnected.
	_ = json.NewEncoder(w).Encode(result)
}
