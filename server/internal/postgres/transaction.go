package postgres

import (
	"cmp"
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Tx is a transaction that saves round trips: BEGIN and the statements given to Pipeline travel
// with the next statement, or with COMMIT. All statements run in the order of the calls.
type Tx struct {
	conn            *pgxpool.Conn
	queued          *pgx.Batch
	commitCallbacks []func()
}

// Transact commits if run returns nil and rolls back otherwise. Inside run, query only through tx:
// waiting for a second connection can deadlock a full pool.
func (db *DB) Transact(ctx context.Context, run func(tx *Tx) error) error {
	tx := &Tx{queued: &pgx.Batch{}}
	err := db.AcquireFunc(ctx, func(conn *pgxpool.Conn) error {
		tx.conn = conn
		tx.queued.Queue("BEGIN")
		err := run(tx)
		if err == nil {
			err = tx.commit(ctx)
		}
		if err != nil {
			// If this fails too, the pool closes the connection, which also rolls back.
			_, _ = conn.Exec(ctx, "ROLLBACK")
		}
		return err
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// AfterCommit runs callback once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// Pipeline returns a Querier whose Exec returns at once, without a row count. If the statement
// fails, so does the next one or the commit.
func (tx *Tx) Pipeline() Querier {
	return pipeline{tx}
}

// Exec implements Querier.
func (tx *Tx) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	results := tx.send(ctx, sql, arguments)
	tag, err := results.Exec()
	return tag, cmp.Or(err, results.Close())
}

// Query implements Querier. Close the rows before the next statement.
func (tx *Tx) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	results := tx.send(ctx, sql, arguments)
	rows, err := results.Query()
	if err != nil {
		return rows, errors.Join(err, results.Close())
	}
	return batchRows{rows, results}, nil
}

// QueryRow implements Querier.
func (tx *Tx) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	results := tx.send(ctx, sql, arguments)
	return batchRow{results.QueryRow(), results}
}

// send sends the queued statements and then sql, and returns the results positioned at those of sql.
func (tx *Tx) send(ctx context.Context, sql string, arguments []any) pgx.BatchResults {
	// pgx changes the queries of a batch that it sends, so the queue is copied.
	batch := &pgx.Batch{}
	for _, query := range tx.queued.QueuedQueries {
		batch.Queue(query.SQL, query.Arguments...)
	}
	batch.Queue(sql, arguments...)
	results := tx.conn.SendBatch(ctx, batch)
	for range tx.queued.Len() {
		// results returns this error again for sql. The queue is kept, because a failure to prepare
		// sends nothing, and no later statement may run without BEGIN.
		if _, err := results.Exec(); err != nil {
			return results
		}
	}
	tx.queued = &pgx.Batch{}
	return results
}

func (tx *Tx) commit(ctx context.Context) error {
	tag, err := tx.Exec(ctx, "COMMIT")
	if err == nil && tag.String() == "ROLLBACK" {
		return pgx.ErrTxCommitRollback
	}
	return err
}

type pipeline struct {
	*Tx
}

func (p pipeline) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	p.queued.Queue(sql, arguments...)
	return pgconn.CommandTag{}, nil
}

type batchRows struct {
	pgx.Rows
	results pgx.BatchResults
}

func (r batchRows) Close() {
	r.Rows.Close()
	// Err reports an error of the statement, and the next statement one of the connection.
	_ = r.results.Close()
}

type batchRow struct {
	row     pgx.Row
	results pgx.BatchResults
}

func (r batchRow) Scan(destinations ...any) error {
	err := r.row.Scan(destinations...)
	return cmp.Or(r.results.Close(), err)
}
