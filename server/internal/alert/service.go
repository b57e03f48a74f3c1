// Package alert turns SOS records into alerts, and follows each through escalation,
// acknowledgement and resolution.
package alert

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/alert/alertdb"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/command"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/mail"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/push"
	"kinbell.app/server/internal/schedule"
)

const (
	retentionYears = 2
	metricTimeout  = 5 * time.Second
)

// Service holds the rules of alerts.
type Service struct {
	infra.Dependencies
	raiseGate *raiseGate
}

// NewService creates a Service and registers its outbox callbacks and its metric.
func NewService(dependencies infra.Dependencies) *Service {
	s := &Service{dependencies, newRaiseGate(dependencies.AlertDB)}
	s.Outbox.OnFinish(string(push.TypeAlertNew), s.finishFirstPush)
	s.Outbox.OnFinish(string(push.TypeAlertReminder), s.finishReminderPush)
	s.Outbox.OnFinish(string(mail.TypeAlert), s.finishMail)
	s.Commands.SetPayloadBuilder(command.TypeUpdateAlertStatus, s.buildStatusPayload)
	s.Metrics.MustRegister(prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "kinbell_oldest_undelivered_alert_age_seconds",
		Help: "Age of the oldest open alert of the last 24 hours that has reached no member, or 0.",
	}, s.measureOldestUndeliveredAge))
	return s
}

// ListJobs returns retention before escalation, so a run of all jobs sends nothing about an expired alert.
func (s *Service) ListJobs() []schedule.Job {
	return []schedule.Job{
		schedule.NewRetentionJob("alert retention", func(ctx context.Context, batchSize int) (int64, error) {
			before := s.Clock.Now().AddDate(-retentionYears, 0, 0)
			return alertdb.New(s.DB).DeleteOldAlerts(ctx, alertdb.DeleteOldAlertsParams{Before: before, BatchSize: batchSize})
		}),
		{Name: "alert escalation", Interval: time.Second, Run: s.escalateDueAlerts},
	}
}

func (s *Service) measureOldestUndeliveredAge() float64 {
	ctx, cancel := context.WithTimeout(context.Background(), metricTimeout)
	defer cancel()
	now := s.Clock.Now()
	receivedAt, err := alertdb.New(s.DB).GetOldestUndeliveredTime(ctx, now)
	if err != nil {
		s.Logger.Error("measure oldest undelivered alert", "error", err)
		return math.NaN()
	}
	return now.Sub(receivedAt).Seconds()
}

func getAlert(ctx context.Context, db postgres.Querier, id uuid.UUID) (alertdb.NamedAlert, error) {
	row, err := alertdb.New(db).GetAlert(ctx, id)
	if postgres.IsNoRows(err) {
		return row, apperror.NewNotFound()
	}
	if err != nil {
		return row, fmt.Errorf("get alert %s: %w", id, err)
	}
	return row, nil
}
