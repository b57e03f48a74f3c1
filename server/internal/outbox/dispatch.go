package outbox

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"kinbell.app/server/internal/outbox/outboxdb"
	"kinbell.app/server/internal/postgres"
)

const (
	pollInterval  = 500 * time.Millisecond
	queryTimeout  = 10 * time.Second
	maxRetryDelay = time.Minute
)

// Run claims delayed jobs, and jobs whose lease has expired, until ctx is done.
func (o *Outbox) Run(ctx context.Context) {
	var pollers sync.WaitGroup
	for _, lane := range o.lanes {
		pollers.Go(func() { o.pollLane(ctx, lane) })
	}
	pollers.Wait()
}

// Shutdown waits for running attempts until ctx is done, then interrupts them. An interrupted job
// is sent again when its lease expires.
func (o *Outbox) Shutdown(ctx context.Context) {
	defer context.AfterFunc(ctx, o.cancelSends)()
	o.waitUntilIdle()
	o.cancelSends()
}

// Drain returns once every job that is due now has been attempted.
func (o *Outbox) Drain(ctx context.Context) error {
	for {
		startedCount := o.startedCount.Load()
		o.waitUntilIdle()
		for _, lane := range o.lanes {
			if err := o.claimDueJobs(ctx, lane); err != nil {
				return err
			}
		}
		if o.startedCount.Load() == startedCount {
			return nil
		}
	}
}

func (o *Outbox) waitUntilIdle() {
	for _, lane := range o.lanes {
		lane.waitUntilIdle()
	}
}

func (o *Outbox) pollLane(ctx context.Context, lane *lane) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-lane.claimRequests:
		}
		if err := o.claimDueJobs(ctx, lane); err != nil && ctx.Err() == nil {
			o.logger.Error("claim outbox jobs", "lane", lane.name, "error", err)
		}
	}
}

func (o *Outbox) claimDueJobs(ctx context.Context, lane *lane) error {
	lane.claimMutex.Lock()
	defer lane.claimMutex.Unlock()
	lane.hasBacklog.Store(true)
	capacity := lane.getFreeCapacity()
	if capacity <= 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	now := o.clock.Now()
	rows, err := outboxdb.New(lane.db).ClaimDueJobs(ctx, outboxdb.ClaimDueJobsParams{
		Lane: string(lane.name), Now: now, LeaseEndsAt: now.Add(lane.getLeaseDuration()), JobCount: capacity,
	})
	if err != nil {
		return fmt.Errorf("claim jobs of lane %s: %w", lane.name, err)
	}
	lane.hasBacklog.Store(len(rows) == capacity)
	jobs := make([]Job, len(rows))
	for index, row := range rows {
		jobs[index] = Job(row)
	}
	o.startJobs(lane, jobs)
	return nil
}

func (o *Outbox) startJobs(lane *lane, jobs []Job) {
	lane.addActive(len(jobs))
	o.startedCount.Add(int64(len(jobs)))
	for _, job := range jobs {
		go func() {
			if err := o.attemptJob(lane, job); err != nil && o.sendCtx.Err() == nil {
				o.logger.Error("outbox attempt was not recorded", "kind", job.Kind, "job_id", job.ID, "error", err)
			}
			lane.addActive(-1)
			if job.OrderingKey != "" || lane.hasBacklog.Load() {
				lane.requestClaim()
			}
		}()
	}
}

// attemptJob sends job once and records the result. If it fails, the lease expires and job is sent again.
func (o *Outbox) attemptJob(lane *lane, job Job) error {
	handler, ok := o.handlers[job.Kind]
	if !ok {
		return fmt.Errorf("no outbox handler for kind %q", job.Kind)
	}
	sendErr := ErrObsolete
	if o.clock.Now().Sub(job.CreatedAt) < handler.Lifetime {
		sendCtx, cancel := context.WithTimeout(o.sendCtx, lane.sendTimeout)
		sendErr = handler.Send(sendCtx, job)
		cancel()
	}

	ctx, cancel := context.WithTimeout(o.sendCtx, queryTimeout)
	defer cancel()
	switch {
	case ctx.Err() != nil:
		return ctx.Err()
	case errors.Is(sendErr, ErrNotAttempted):
		return sendErr
	case sendErr == nil:
		o.countAttempt(lane, "sent")
		return o.finishJob(ctx, lane, job, true)
	case errors.Is(sendErr, ErrObsolete):
		o.countAttempt(lane, "obsolete")
		return o.finishJob(ctx, lane, job, false)
	}

	attempt := job.FailureCount + 1
	retryDelay, hasRetry := handler.getRetryDelay(attempt)
	isFinal := !hasRetry || errors.Is(sendErr, ErrRejected)
	o.countAttempt(lane, "failed")
	o.logger.Warn("send failed", "kind", job.Kind, "job_id", job.ID, "attempt", attempt, "is_final", isFinal, "error", sendErr)
	if isFinal {
		return o.finishJob(ctx, lane, job, false)
	}
	return outboxdb.New(lane.db).ScheduleRetry(ctx, outboxdb.ScheduleRetryParams{ID: job.ID, OrderingKey: job.OrderingKey, DueAt: o.clock.Now().Add(retryDelay)})
}

func (o *Outbox) finishJob(ctx context.Context, lane *lane, job Job, wasSent bool) error {
	finish, ok := o.finishFuncs[job.Kind]
	if !ok {
		return outboxdb.New(lane.db).DeleteJob(ctx, job.ID)
	}
	return lane.db.Transact(ctx, func(tx *postgres.Tx) error {
		// finish runs first, so that it can lock the wearer before the job's row is locked.
		if err := finish(ctx, tx, job, wasSent); err != nil {
			return err
		}
		return outboxdb.New(tx.Pipeline()).DeleteJob(ctx, job.ID)
	})
}

// getRetryDelay returns false after the last attempt. Without RetryDelays, the delay doubles from
// one second up to maxRetryDelay.
func (h Handler) getRetryDelay(failureCount int) (time.Duration, bool) {
	switch {
	case h.RetryDelays == nil:
		return min(time.Second<<min(failureCount-1, 10), maxRetryDelay), true
	case failureCount <= len(h.RetryDelays):
		return h.RetryDelays[failureCount-1], true
	default:
		return 0, false
	}
}
