// Package outbox is the durable queue of pushes, mail and watch commands. A job commits together
// with the change that causes it, and is sent at least once.
package outbox

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"kinbell.app/server/internal/clock"
	"kinbell.app/server/internal/outbox/outboxdb"
	"kinbell.app/server/internal/postgres"
)

var (
	// ErrObsolete is returned by a Handler whose job must no longer be sent.
	ErrObsolete = errors.New("job is obsolete")
	// ErrRejected is wrapped by errors that a retry cannot fix.
	ErrRejected = errors.New("rejected by the receiver")
	// ErrNotAttempted is wrapped when a Handler fails before it reaches the receiver. The job is sent
	// again when its lease expires, so a database outage does not use up its attempts.
	ErrNotAttempted = errors.New("not attempted")
)

// Job is one row of the outbox.
type Job outboxdb.ClaimDueJobsRow

// Handler sends the jobs of one kind.
type Handler struct {
	Lane Lane
	// RetryDelays has one entry for each retry. If it is nil, retries go on until Lifetime has passed.
	RetryDelays []time.Duration
	Lifetime    time.Duration
	Send        func(ctx context.Context, job Job) error
}

// FinishFunc runs in the transaction that deletes a sent, obsolete or finally failed job.
// It can run twice for one job, and after the job was cancelled.
type FinishFunc func(ctx context.Context, tx *postgres.Tx, job Job, wasSent bool) error

// Request describes jobs of one kind, one for each payload.
type Request struct {
	Kind string
	// SubjectID is the alert, wearer or user that the jobs are about. Cancel selects by it.
	SubjectID uuid.UUID
	// OrderingKey makes all jobs with the same non-empty key go one at a time, in order.
	OrderingKey string
	Payloads    []any
}

// Outbox stores and dispatches jobs. Call Register and OnFinish before Run.
type Outbox struct {
	clock        clock.Clock
	logger       *slog.Logger
	lanes        map[Lane]*lane
	handlers     map[string]Handler
	finishFuncs  map[string]FinishFunc
	attemptCount *prometheus.CounterVec
	startedCount atomic.Int64
	// sendCtx outlives the request that enqueued a job, and ends with Shutdown.
	sendCtx     context.Context
	cancelSends context.CancelFunc
}

// New creates an Outbox. Only LaneAlert uses alertDB.
func New(db, alertDB *postgres.DB, clock clock.Clock, logger *slog.Logger, metrics prometheus.Registerer) *Outbox {
	o := &Outbox{
		clock:       clock,
		logger:      logger,
		lanes:       newLanes(db, alertDB),
		handlers:    map[string]Handler{},
		finishFuncs: map[string]FinishFunc{},
	}
	o.sendCtx, o.cancelSends = context.WithCancel(context.Background())
	o.registerMetrics(db, metrics)
	return o
}

// GetDB returns the connection pool for the handlers of a lane.
func (o *Outbox) GetDB(name Lane) *postgres.DB {
	return o.lanes[name].db
}

// Register sets the handler of kind.
func (o *Outbox) Register(kind string, handler Handler) {
	o.handlers[kind] = handler
}

// OnFinish sets the FinishFunc of kind.
func (o *Outbox) OnFinish(kind string, finish FinishFunc) {
	o.finishFuncs[kind] = finish
}

// Enqueue stores jobs in tx. While the lane has capacity they are stored already leased and sent
// right after the commit, which saves the claim query.
func (o *Outbox) Enqueue(ctx context.Context, tx *postgres.Tx, request Request) error {
	if len(request.Payloads) == 0 {
		return nil
	}
	handler, ok := o.handlers[request.Kind]
	if !ok {
		return fmt.Errorf("no outbox handler for kind %q", request.Kind)
	}
	lane, now := o.lanes[handler.Lane], o.clock.Now()
	rows := outboxdb.InsertJobsParams{
		Lane: string(handler.Lane), Kind: request.Kind, SubjectID: request.SubjectID,
		OrderingKey: request.OrderingKey, DueAt: now, CreatedAt: now,
	}
	jobs := make([]Job, len(request.Payloads))
	for index, payload := range request.Payloads {
		data, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode %s payload: %w", request.Kind, err)
		}
		jobs[index] = Job{ID: uuid.New(), Kind: request.Kind, SubjectID: request.SubjectID, Payload: data, CreatedAt: now}
		rows.Ids = append(rows.Ids, jobs[index].ID)
		rows.Payloads = append(rows.Payloads, data)
	}

	if request.OrderingKey == "" && lane.getFreeCapacity() > 0 {
		rows.DueAt = now.Add(lane.getLeaseDuration())
		tx.AfterCommit(func() { o.startJobs(lane, jobs) })
	} else {
		tx.AfterCommit(lane.requestClaim)
	}
	if err := outboxdb.New(tx.Pipeline()).InsertJobs(ctx, rows); err != nil {
		return fmt.Errorf("enqueue %s: %w", request.Kind, err)
	}
	return nil
}

// Cancel deletes the unfinished jobs of subjectID that have one of kinds.
func Cancel[Kind ~string](ctx context.Context, tx *postgres.Tx, subjectID uuid.UUID, kinds ...Kind) error {
	parameters := outboxdb.DeleteJobsOfSubjectParams{SubjectID: subjectID}
	for _, kind := range kinds {
		parameters.Kinds = append(parameters.Kinds, string(kind))
	}
	if err := outboxdb.New(tx).DeleteJobsOfSubject(ctx, parameters); err != nil {
		return fmt.Errorf("cancel %v jobs: %w", kinds, err)
	}
	return nil
}

// HasOtherJobs reports whether another job with the kind and subject of job is unfinished.
func HasOtherJobs(ctx context.Context, tx *postgres.Tx, job Job) (bool, error) {
	jobCount, err := outboxdb.New(tx).CountOtherJobs(ctx, outboxdb.CountOtherJobsParams{SubjectID: job.SubjectID, Kind: job.Kind, ID: job.ID})
	return jobCount > 0, err
}

// DecodePayload returns the payload that was given to Enqueue.
func DecodePayload[Payload any](job Job) (Payload, error) {
	var payload Payload
	if err := json.Unmarshal(job.Payload, &payload); err != nil {
		return payload, fmt.Errorf("decode payload of %s job %s: %w", job.Kind, job.ID, err)
	}
	return payload, nil
}
