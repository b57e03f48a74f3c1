// Package telemetry stores vitals and location records. Concurrent requests share one transaction.
package telemetry

import (
	"context"
	"fmt"
	"hash/maphash"
	"sync"
	"time"

	"kinbell.app/server/internal/alert"
	"kinbell.app/server/internal/api"
	"kinbell.app/server/internal/apperror"
	"kinbell.app/server/internal/infra"
	"kinbell.app/server/internal/postgres"
	"kinbell.app/server/internal/telemetry/telemetrydb"
	"kinbell.app/server/internal/vitals"
	"kinbell.app/server/internal/wearer"
)

const (
	queueCount    = 2
	queueCapacity = 2000
	maxBatchSize  = 200
	batchTimeout  = 12 * time.Second
)

type request struct {
	Record
	result chan error
}

// Writer has one goroutine and one connection for each queue. A watch always uses the same queue, so
// its records are stored in arrival order and its SOS waits for at most one batch.
type Writer struct {
	infra.Dependencies
	alerts   *alert.Service
	vitals   *vitals.Service
	hashSeed maphash.Seed
	queues   [queueCount]chan request
	batchDB  *postgres.DB
}

// NewWriter creates a Writer, which stores records while Run is running.
func NewWriter(dependencies infra.Dependencies, alerts *alert.Service, vitals *vitals.Service) *Writer {
	writer := &Writer{Dependencies: dependencies, alerts: alerts, vitals: vitals, hashSeed: maphash.MakeSeed()}
	for index := range writer.queues {
		writer.queues[index] = make(chan request, queueCapacity)
	}
	return writer
}

// Write returns nil once record and its effects are committed. It fails at once if the queue is full.
func (w *Writer) Write(ctx context.Context, record Record) error {
	queued := request{Record: record, result: make(chan error, 1)}
	select {
	case w.queues[maphash.String(w.hashSeed, record.IMEI)%queueCount] <- queued:
	default:
		err := apperror.New(api.ErrorCodeUnavailable, "the telemetry queue is full at %d records", queueCapacity)
		err.Body.RetryAfterSec = new(1)
		return err
	}
	select {
	case err := <-queued.result:
		return err
	case <-ctx.Done():
		return fmt.Errorf("wait for telemetry commit: %w", ctx.Err())
	}
}

// Run writes queued records until ctx is done.
func (w *Writer) Run(ctx context.Context) {
	pool, err := w.DB.OpenHotPathPool(ctx, queueCount)
	if err != nil {
		w.Logger.Error("create telemetry connection pool", "error", err)
		return
	}
	defer pool.Close()
	w.batchDB = pool

	var workers sync.WaitGroup
	for _, queue := range w.queues {
		workers.Go(func() { w.consumeQueue(ctx, queue) })
	}
	workers.Wait()
}

func (w *Writer) consumeQueue(ctx context.Context, queue <-chan request) {
	requests := make([]request, 0, maxBatchSize)
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-queue:
			requests = append(requests[:0], first)
			for len(requests) < maxBatchSize && len(queue) > 0 {
				requests = append(requests, <-queue)
			}
			batchCtx, cancel := context.WithTimeout(ctx, batchTimeout)
			w.writeBatch(batchCtx, requests)
			cancel()
		}
	}
}

// writeBatch skips wearers that another transaction has locked and writes them afterwards. A batch
// that waited for one lock while holding the others would delay the SOS of each of its wearers.
func (w *Writer) writeBatch(ctx context.Context, requests []request) {
	var isStored map[string]bool
	err := w.batchDB.Transact(ctx, func(tx *postgres.Tx) (err error) {
		isStored, err = w.storeRecords(ctx, tx, requests)
		return err
	})
	remainingByIMEI := map[string][]request{}
	for _, queued := range requests {
		if err == nil && isStored[queued.IMEI] {
			queued.result <- nil
		} else {
			remainingByIMEI[queued.IMEI] = append(remainingByIMEI[queued.IMEI], queued)
		}
	}
	for imei, remaining := range remainingByIMEI {
		w.writeWatchRecords(ctx, imei, remaining)
	}
}

// writeWatchRecords waits for the lock of one wearer. After a failure it tries each record separately.
func (w *Writer) writeWatchRecords(ctx context.Context, imei string, requests []request) {
	var isStored map[string]bool
	err := w.batchDB.Transact(ctx, func(tx *postgres.Tx) (err error) {
		if err := telemetrydb.New(tx).LockWearerOfWatch(ctx, imei); err != nil {
			return fmt.Errorf("lock wearer: %w", err)
		}
		isStored, err = w.storeRecords(ctx, tx, requests)
		return err
	})
	for _, queued := range requests {
		switch {
		case err != nil && len(requests) > 1:
			w.writeWatchRecords(ctx, imei, []request{queued})
		case err == nil && !isStored[imei]:
			queued.result <- wearer.NewNotPairedError(imei)
		default:
			queued.result <- err
		}
	}
}
