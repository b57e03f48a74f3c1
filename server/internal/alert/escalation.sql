-- name: ListWearersWithDueSteps :many
(SELECT wearer_id FROM alerts WHERE mail_due_at <= @now::timestamptz ORDER BY mail_due_at LIMIT 100)
UNION
(SELECT wearer_id FROM alerts WHERE reminder_due_at <= @now ORDER BY reminder_due_at LIMIT 100);

-- name: ListEscalatingAlerts :many
SELECT * FROM named_alerts
WHERE wearer_id = @wearer_id AND status IN ('open', 'acknowledged') AND (mail_due_at IS NOT NULL OR reminder_due_at IS NOT NULL)
ORDER BY type = 'emergency' DESC, received_at DESC, pressed_at DESC;

-- name: SetReminderDue :exec
UPDATE alerts SET reminder_due_at = sqlc.narg(due_at) WHERE id = ANY(@ids::uuid[]);

-- name: ClearMailDue :exec
UPDATE alerts SET mail_due_at = NULL WHERE id = @id;

-- name: CountReminderRound :exec
UPDATE alerts SET sent_reminder_count = sent_reminder_count + 1, last_reminder_sent_at = @round_at::timestamptz
WHERE wearer_id = @wearer_id AND status = 'open' AND received_at < @round_at AND reminder_due_at IS NOT NULL
  AND (last_reminder_sent_at IS NULL OR last_reminder_sent_at < @round_at);

-- name: GetOldestUndeliveredTime :one
SELECT coalesce(min(received_at), @now::timestamptz)::timestamptz FROM alerts
WHERE reminder_due_at IS NOT NULL AND status = 'open' AND sent_reminder_count = 0
  AND NOT EXISTS (SELECT FROM alert_events WHERE alert_id = alerts.id AND kind IN ('sent', 'mailed', 'opened'));

-- name: DeleteOldAlerts :execrows
DELETE FROM alerts WHERE id = ANY(ARRAY(
    SELECT old.id FROM alerts AS old WHERE timezone('UTC', old.pressed_at) < timezone('UTC', @before::timestamptz)
    ORDER BY timezone('UTC', old.pressed_at) LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
));
