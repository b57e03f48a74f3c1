// Package gateway parses the records that the watch gateway posts and passes each to its service.
package gateway

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/message"
	"kinbell.app/server/internal/pairing"
	"kinbell.app/server/internal/planner"
	"kinbell.app/server/internal/telemetry"
)

// Record is one record from a watch.
type Record struct {
	api.WatchRecord
	// Audio is the audio part of a multipart request, or nil.
	Audio []byte
}

// Services are the receivers of records.
type Services struct {
	Alerts    *alert.Service
	Pairings  *pairing.Service
	Telemetry *telemetry.Writer
	Messages  *message.Service
	Planner   *planner.Service
}

// Router handles records of every type.
type Router struct {
	infra.Dependencies
	Services
	unpairedSOSCount prometheus.Counter
}

// NewRouter creates a Router.
func NewRouter(dependencies infra.Dependencies, services Services) *Router {
	unpairedSOSCount := prometheus.NewCounter(prometheus.CounterOpts{
		Name: "kinbell_unpaired_sos_total", Help: "SOS records from watches without a wearer.",
	})
	dependencies.Metrics.MustRegister(unpairedSOSCount)
	return &Router{Dependencies: dependencies, Services: services, unpairedSOSCount: unpairedSOSCount}
}

// HandleRecord returns nil only after record and all its effects are committed.
func (r *Router) HandleRecord(ctx context.Context, record Record) (api.WatchRecordResult, error) {
	if err := r.Validator.Check(ctx, &record.WatchRecord); err != nil {
		return api.WatchRecordResult{}, err
	}
	switch record.Type {
	case api.WatchRecordTypeSos:
		return r.handleSOS(ctx, record)
	case api.WatchRecordTypePairing:
		return r.handlePairing(ctx, record)
	case api.WatchRecordTypeLocation:
		return r.handleLocation(ctx, record)
	case api.WatchRecordTypeVitals:
		return r.handleVitals(ctx, record)
	case api.WatchRecordTypeMsg:
		return r.handleMessage(ctx, record)
	case api.WatchRecordTypeDelivered:
		return r.handleDelivered(ctx, record)
	case api.WatchRecordTypeAck:
		return r.handleAck(ctx, record)
	case api.WatchRecordTypeTaskDone:
		return r.handleTaskDone(ctx, record)
	default:
		return api.WatchRecordResult{}, apperror.NewInvalidField("type", "has no handler: %q", record.Type)
	}
}

// parseRecordTime reads the time field of a payload. sentTime identifies a repeated record.
// recordTime is sentTime, or the receipt time if sentTime is in the future.
func (r *Router) parseRecordTime(field, text string) (sentTime, recordTime time.Time, err error) {
	sentTime, err = parseTime(text)
	if err != nil || sentTime.Year() < 1 {
		return sentTime, sentTime, apperror.NewInvalidField(field, "must be an RFC 3339 time, got %.40q", text)
	}
	if now := r.Clock.Now(); sentTime.After(now) {
		return sentTime, now, nil
	}
	return sentTime, sentTime, nil
}

func parseTime(text string) (time.Time, error) {
	parsed, err := time.Parse(time.RFC3339, text)
	return parsed.UTC().Truncate(time.Microsecond), err
}
