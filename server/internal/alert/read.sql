-- name: GetAlert :one
SELECT * FROM named_alerts WHERE id = @id;

-- name: ListAlerts :many
SELECT * FROM named_alerts
WHERE wearer_id = @wearer_id AND (pressed_at, id) < (@before_pressed_at::timestamptz, @before_id::uuid)
ORDER BY pressed_at DESC, id DESC LIMIT @row_count::integer;

-- name: ListAlertsWithStatus :many
SELECT * FROM named_alerts
WHERE wearer_id = @wearer_id AND status = @status AND (pressed_at, id) < (@before_pressed_at::timestamptz, @before_id::uuid)
ORDER BY pressed_at DESC, id DESC LIMIT @row_count::integer;

-- name: ListUnresolvedAlerts :many
SELECT * FROM named_alerts
WHERE wearer_id = @wearer_id AND status IN ('open', 'acknowledged')
ORDER BY status = 'open' DESC, pressed_at DESC, id DESC LIMIT @row_count::integer;

-- name: ListEvents :many
SELECT kind, user_id, at, coalesce(users.name, '') AS user_name
FROM alert_events LEFT JOIN users ON users.id = alert_events.user_id
WHERE alert_id = @alert_id ORDER BY alert_events.id;

-- name: GetStats :one
SELECT count(*)::integer AS alert_count,
    count(acknowledged_at)::integer AS acknowledged_count,
    coalesce(percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', acknowledged_at - received_at)), 0)::integer AS median_acknowledge_sec,
    (count(*) FILTER (WHERE outcome = 'false_alarm'))::integer AS false_alarm_count
FROM alerts WHERE wearer_id = @wearer_id AND pressed_at >= @since;
