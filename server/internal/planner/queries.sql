-- name: InsertTask :exec
INSERT INTO tasks (id, wearer_id, created_by, created_at) VALUES (@id, @wearer_id, @created_by, @created_at);

-- name: InsertVersion :exec
INSERT INTO task_versions (
    id, task_id, wearer_id, title, category, note, minute_of_day, time_zone, repeat_kind, weekdays, single_date,
    start_date, end_date, missed_check_date, missed_check_at, created_at
) VALUES (
    @id, @task_id, @wearer_id, @title, @category, @note, @minute_of_day, @time_zone, @repeat_kind, @weekdays, @single_date,
    @start_date, @end_date, @missed_check_date, @missed_check_at, @created_at
);

-- name: EndVersion :exec
UPDATE task_versions SET is_current = false, end_date = least(end_date, @end_date::date) WHERE id = @id;

-- name: GetCurrentVersion :one
SELECT sqlc.embed(task_versions), tasks.created_by
FROM task_versions JOIN tasks ON tasks.id = task_versions.task_id
WHERE task_versions.task_id = @task_id AND task_versions.is_current;

-- name: ListActiveVersions :many
SELECT * FROM task_versions
WHERE wearer_id = @wearer_id AND end_date > @today AND is_current
ORDER BY minute_of_day, task_id;

-- name: CountOtherActiveTasks :one
SELECT count(*) FROM task_versions WHERE wearer_id = @wearer_id AND end_date > @today AND is_current AND task_id <> @task_id;

-- name: ListVersionsForDate :many
-- Returns at most one version for each task: that of its completion, or else the one that covers the date.
SELECT sqlc.embed(task_versions), task_completions.done_at, task_completions.sent_at,
    NOT EXISTS (
        SELECT FROM task_versions AS latest WHERE latest.task_id = task_versions.task_id AND latest.is_current
    ) AS is_task_deleted
FROM task_versions
LEFT JOIN task_completions ON task_completions.wearer_id = @wearer_id AND task_completions.date = @date
    AND task_completions.task_id = task_versions.task_id
WHERE task_versions.id = ANY (ARRAY(
        SELECT covering.id FROM task_versions AS covering
        WHERE covering.wearer_id = @wearer_id AND covering.end_date > @date AND covering.start_date <= @date
        UNION ALL
        SELECT completed.version_id FROM task_completions AS completed
        WHERE completed.wearer_id = @wearer_id AND completed.date = @date
    ))
    AND (task_completions.version_id IS NULL OR task_completions.version_id = task_versions.id)
ORDER BY task_versions.minute_of_day, task_versions.task_id;

-- name: UpsertCompletion :exec
-- The earliest report wins, whatever the order of arrival.
INSERT INTO task_completions (wearer_id, date, task_id, version_id, done_at, sent_at)
VALUES (@wearer_id, @date, @task_id, @version_id, @done_at, @sent_at)
ON CONFLICT (wearer_id, date, task_id) DO UPDATE SET done_at = excluded.done_at, sent_at = excluded.sent_at
WHERE excluded.done_at < task_completions.done_at;

-- name: HasCompletion :one
SELECT EXISTS (SELECT FROM task_completions WHERE wearer_id = @wearer_id AND date = @date AND task_id = @task_id);

-- name: ListDueMissedChecks :many
SELECT id, wearer_id, missed_check_at::timestamptz AS check_at FROM task_versions
WHERE missed_check_at <= @now::timestamptz AND (missed_check_at, id) > (@after_check_at::timestamptz, @after_id::uuid)
ORDER BY missed_check_at, id
LIMIT @batch_size::integer;

-- name: GetVersionWithDueMissedCheck :one
SELECT sqlc.embed(task_versions), tasks.created_at AS task_created_at
FROM task_versions JOIN tasks ON tasks.id = task_versions.task_id
WHERE task_versions.id = @id AND task_versions.missed_check_at <= @now::timestamptz;

-- name: SetMissedCheck :exec
UPDATE task_versions SET missed_check_date = @missed_check_date, missed_check_at = @missed_check_at WHERE id = @id;
