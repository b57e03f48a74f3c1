-- name: GetLatestReport :one
SELECT battery_pct, cell_bars, cell_connected, charging, reported_at, wifi_connected, wifi_name
FROM vitals_reports
WHERE wearer_id = @wearer_id
  AND reported_at >= (SELECT coalesce(watch_replaced_at, '-infinity') FROM wearers WHERE id = @wearer_id)
ORDER BY reported_at DESC LIMIT 1;

-- name: ListRecentLevels :many
SELECT reported_at, battery_pct, charging
FROM vitals_reports
WHERE wearer_id = @wearer_id
  AND reported_at BETWEEN (SELECT greatest(watch_replaced_at, @from_time::timestamptz) FROM wearers WHERE id = @wearer_id) AND @to_time::timestamptz
ORDER BY reported_at DESC LIMIT @max_count::integer;

-- name: ListHistoryBuckets :many
SELECT min(reported_at)::timestamptz AS first_report_at,
    max(reported_at)::timestamptz AS last_report_at,
    ((array_agg(battery_pct ORDER BY reported_at DESC))[1])::integer AS last_battery_pct,
    bool_or(charging) AS has_charging,
    coalesce(min(reported_at) FILTER (WHERE charging), 'epoch')::timestamptz AS first_charging_at,
    coalesce(max(reported_at) FILTER (WHERE charging), 'epoch')::timestamptz AS last_charging_at
FROM vitals_reports
WHERE wearer_id = @wearer_id AND reported_at BETWEEN @from_time::timestamptz AND @to_time::timestamptz
GROUP BY date_bin(make_interval(mins => @bucket_minutes::integer), reported_at, 'epoch')
ORDER BY first_report_at;

-- name: MarkLowBattery :one
-- Matches no row if the wearer has a newer report.
UPDATE wearers SET low_battery_report_at = @reported_at::timestamptz
WHERE id = @wearer_id
  AND NOT EXISTS (SELECT FROM vitals_reports WHERE wearer_id = @wearer_id AND reported_at > @reported_at::timestamptz)
RETURNING name;

-- name: ClearLowBattery :exec
UPDATE wearers SET low_battery_report_at = NULL WHERE id = @wearer_id;

-- name: CheckDueWatches :many
-- An online watch is due again when it would turn offline. An offline one is due after its next record.
WITH due AS (
    SELECT id, is_offline_notified AS was_offline,
        last_report_at + make_interval(mins => @threshold_minutes::integer) AS offline_at
    FROM wearers WHERE connectivity_check_at <= @now::timestamptz
    ORDER BY connectivity_check_at LIMIT @batch_size::integer
    FOR NO KEY UPDATE SKIP LOCKED
)
UPDATE wearers
SET is_offline_notified = (due.offline_at <= @now::timestamptz) IS TRUE,
    connectivity_check_at = CASE WHEN due.offline_at > @now::timestamptz THEN due.offline_at END
FROM due WHERE wearers.id = due.id
RETURNING wearers.id, wearers.name, wearers.is_offline_notified AS is_offline,
    (due.offline_at IS NOT NULL AND wearers.is_offline_notified <> due.was_offline)::boolean AS has_changed;

-- name: DeleteExpiredReports :execrows
DELETE FROM vitals_reports WHERE ctid = ANY(ARRAY(
    SELECT expired.ctid FROM vitals_reports AS expired
    WHERE timezone('UTC', expired.reported_at) < timezone('UTC', @cutoff::timestamptz)
      AND expired.reported_at < (SELECT max(other.reported_at) FROM vitals_reports AS other WHERE other.wearer_id = expired.wearer_id)
    ORDER BY timezone('UTC', expired.reported_at) LIMIT @batch_size::integer
    FOR UPDATE SKIP LOCKED
));
