package outbox

import (
	"context"

	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/outbox/outboxdb"
	"kinbell.app/server/internal/postgres"
)

var (
	jobCountMetric  = prometheus.NewDesc("kinbell_outbox_jobs", "Unfinished jobs.", []string{"lane"}, nil)
	oldestAgeMetric = prometheus.NewDesc("kinbell_outbox_oldest_job_age_seconds", "Age of the oldest unfinished job.", []string{"lane"}, nil)
)

func (o *Outbox) registerMetrics(db *postgres.DB, metrics prometheus.Registerer) {
	o.attemptCount = prometheus.NewCounterVec(
		prometheus.CounterOpts{Name: "kinbell_outbox_attempts_total", Help: "Attempts by result: sent, failed or obsolete."},
		[]string{"lane", "result"},
	)
	metrics.MustRegister(o.attemptCount, prometheus.CollectorFunc(func(samples chan<- prometheus.Metric) {
		o.collectBacklogs(db, samples)
	}))
}

func (o *Outbox) countAttempt(lane *lane, result string) {
	o.attemptCount.WithLabelValues(string(lane.name), result).Inc()
}

func (o *Outbox) collectBacklogs(db *postgres.DB, samples chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(o.sendCtx, queryTimeout)
	defer cancel()
	backlogs, err := outboxdb.New(db).ListLaneBacklogs(ctx)
	if err != nil {
		o.logger.Error("collect outbox metrics", "error", err)
		return
	}
	for name := range o.lanes {
		var jobCount, oldestAge float64
		for _, backlog := range backlogs {
			if backlog.Lane == string(name) {
				jobCount, oldestAge = float64(backlog.JobCount), o.clock.Now().Sub(backlog.OldestCreatedAt).Seconds()
			}
		}
		samples <- prometheus.MustNewConstMetric(jobCountMetric, prometheus.GaugeValue, jobCount, string(name))
		samples <- prometheus.MustNewConstMetric(oldestAgeMetric, prometheus.GaugeValue, oldestAge, string(name))
	}
}
