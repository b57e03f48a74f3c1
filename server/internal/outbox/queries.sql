-- name: InsertJobs :exec
INSERT INTO outbox (id, payload, lane, kind, subject_id, ordering_key, due_at, created_at)
SELECT unnest(@ids::uuid[]), unnest(@payloads::jsonb[]), @lane, @kind, @subject_id, @ordering_key, @due_at, @created_at;

-- name: ClaimDueJobs :many
UPDATE outbox SET due_at = @lease_ends_at
WHERE id = ANY(ARRAY(
    SELECT due.id FROM outbox AS due
    WHERE due.lane = @lane AND due.due_at <= @now::timestamptz
      AND (due.ordering_key = '' OR NOT EXISTS (
          SELECT FROM outbox AS earlier
          WHERE earlier.ordering_key <> '' AND earlier.ordering_key = due.ordering_key AND earlier.sequence < due.sequence
      ))
    ORDER BY due.due_at
    LIMIT @job_count::integer
    FOR UPDATE SKIP LOCKED
))
RETURNING id, kind, subject_id, ordering_key, payload, failure_count, created_at;

-- name: ScheduleRetry :exec
-- Also delays the jobs that wait for this one, so that an outage does not make each claim scan them all.
WITH delayed AS (
    UPDATE outbox SET due_at = @due_at WHERE id = ANY(ARRAY(
        SELECT waiting.id FROM outbox AS waiting
        WHERE waiting.ordering_key <> '' AND waiting.ordering_key = @ordering_key AND waiting.id <> @id
        FOR UPDATE SKIP LOCKED
    ))
)
UPDATE outbox SET failure_count = failure_count + 1, due_at = @due_at WHERE outbox.id = @id;

-- name: DeleteJob :exec
DELETE FROM outbox WHERE id = @id;

-- name: DeleteJobsOfSubject :exec
DELETE FROM outbox WHERE subject_id = @subject_id AND kind = ANY(@kinds::text[]);

-- name: CountOtherJobs :one
SELECT count(*) FROM outbox WHERE subject_id = @subject_id AND kind = @kind AND id <> @id;

-- name: ListLaneBacklogs :many
SELECT lane, count(*) AS job_count, min(created_at)::timestamptz AS oldest_created_at FROM outbox GROUP BY lane;
