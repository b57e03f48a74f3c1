// Package schedule runs periodic jobs.
package schedule

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	jobTimeout      = 5 * time.Minute
	deleteBatchSize = 1000
)

// Job is periodic work. Run must do all that is due, and be safe on all instances at once.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Run runs each job at its interval until ctx is done, then waits for the running ones.
func Run(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover must be innermost: a panic through SkipIfStillRunning would skip the job forever.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			jobCtx, cancel := context.WithTimeout(ctx, jobTimeout)
			defer cancel()
			if err := job.Run(jobCtx); err != nil && ctx.Err() == nil {
				logger.Error("job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// NewRetentionJob creates a job that each minute calls deleteBatch until it deletes fewer than batchSize rows.
func NewRetentionJob(name string, deleteBatch func(ctx context.Context, batchSize int) (int64, error)) Job {
	return Job{Name: name, Interval: time.Minute, Run: func(ctx context.Context) error {
		for {
			rowCount, err := deleteBatch(ctx, deleteBatchSize)
			if err != nil || rowCount < deleteBatchSize {
				return err
			}
		}
	}}
}
