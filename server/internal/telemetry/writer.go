package telemetry

import (
	"context"
	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/vitals"
)

type Writer struct {
	infra.Dependencies
	alerts *alert.Service
	vitals *vitals.Service
}

func NewWriter(dependencies infra.Dependencies, alerts *alert.Service, vitals *vitals.Service) *Writer {
	return &Writer{dependencies, alerts, vitals}
}

// Run writes queued records until ctx is done.
func (w *Writer) Run(ctx context.Context) {}
