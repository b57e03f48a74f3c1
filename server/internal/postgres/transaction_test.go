package postgres_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"kinbell.app/server/dev/apptest"
	"kinbell.app/server/internal/postgres"
)

const insertNumber = "INSERT INTO numbers VALUES ($1)"

// openTestDB has one connection, so each test also shows that a transaction leaves it usable.
func openTestDB(t *testing.T) *postgres.DB {
	db, err := postgres.Open(t.Context(), apptest.CreateDatabase(t), 1)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	_, err = db.Exec(t.Context(), "CREATE TABLE numbers (value integer PRIMARY KEY)")
	require.NoError(t, err)
	return db
}

func countNumbers(t *testing.T, db postgres.Querier) int {
	var rowCount int
	require.NoError(t, db.QueryRow(t.Context(), "SELECT count(*) FROM numbers").Scan(&rowCount))
	return rowCount
}

func pipelineInserts(t *testing.T, tx *postgres.Tx, values ...int) {
	for _, value := range values {
		_, err := tx.Pipeline().Exec(t.Context(), insertNumber, value)
		require.NoError(t, err)
	}
}

func TestPipeline_RunsBeforeTheNextStatement(t *testing.T) {
	require.NoError(t, openTestDB(t).Transact(t.Context(), func(tx *postgres.Tx) error {
		pipelineInserts(t, tx, 1, 2)
		require.Equal(t, 2, countNumbers(t, tx))
		return nil
	}))
}

func TestPipeline_IsCommittedBeforeTheCallbacksRun(t *testing.T) {
	db := openTestDB(t)
	var committedCount int

	require.NoError(t, db.Transact(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { committedCount = countNumbers(t, db) })
		pipelineInserts(t, tx, 1)
		return nil
	}))

	require.Equal(t, 1, committedCount)
}

func TestPipeline_FailureFailsTheCommit(t *testing.T) {
	db := openTestDB(t)

	err := db.Transact(t.Context(), func(tx *postgres.Tx) error {
		tx.AfterCommit(func() { t.Error("the callback ran without a commit") })
		pipelineInserts(t, tx, 1, 2, 1)
		return nil
	})

	require.True(t, postgres.IsUniqueViolation(err), "%v", err)
	require.Zero(t, countNumbers(t, db))
}

func TestPipeline_FailureFailsTheNextQuery(t *testing.T) {
	err := openTestDB(t).Transact(t.Context(), func(tx *postgres.Tx) error {
		pipelineInserts(t, tx, 1, 1)
		_, err := tx.Query(t.Context(), "SELECT value FROM numbers")
		return err
	})

	require.True(t, postgres.IsUniqueViolation(err), "%v", err)
}

func TestTransact_RollsBackOnAnError(t *testing.T) {
	db := openTestDB(t)
	expected := errors.New("rule violated")

	err := db.Transact(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.Exec(t.Context(), insertNumber, 1)
		return errors.Join(err, expected)
	})

	require.ErrorIs(t, err, expected)
	require.Zero(t, countNumbers(t, db))
}

func TestTransact_FailsIfAFailedStatementWasIgnored(t *testing.T) {
	err := openTestDB(t).Transact(t.Context(), func(tx *postgres.Tx) error {
		pipelineInserts(t, tx, 1)
		_, _ = tx.Exec(t.Context(), insertNumber, 1)
		return nil
	})

	require.Error(t, err)
}

func TestTransact_StaysATransactionAfterAPrepareError(t *testing.T) {
	db := openTestDB(t)

	err := db.Transact(t.Context(), func(tx *postgres.Tx) error {
		_, prepareErr := tx.Exec(t.Context(), "SELECT FROM missing_table")
		_, err := tx.Exec(t.Context(), insertNumber, 1)
		require.NoError(t, err)
		return prepareErr
	})

	require.Error(t, err)
	require.Zero(t, countNumbers(t, db))
}
