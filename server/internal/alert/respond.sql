-- name: AcknowledgeAlerts :many
UPDATE alerts
SET status = 'acknowledged', handled_by_user_id = @user_id::uuid, acknowledged_at = @now::timestamptz,
    mail_due_at = NULL, reminder_due_at = @reminder_due_at::timestamptz
WHERE id = ANY(@ids::uuid[]) AND wearer_id = @wearer_id AND status = 'open'
RETURNING id;

-- name: ResolveAlerts :many
UPDATE alerts
SET status = 'resolved', resolved_by_user_id = @user_id::uuid, resolved_at = @now::timestamptz,
    outcome = sqlc.narg(outcome), resolved_note = nullif(sqlc.narg(note)::text, ''), mail_due_at = NULL, reminder_due_at = NULL
WHERE id = ANY(@ids::uuid[]) AND wearer_id = @wearer_id AND status <> 'resolved'
RETURNING id;

-- name: ListAlertsHandledBy :many
SELECT * FROM named_alerts
WHERE wearer_id = @wearer_id AND status = 'acknowledged' AND handled_by_user_id = @user_id::uuid
ORDER BY pressed_at DESC;

-- name: InsertEvent :execrows
-- Inserts nothing for an alert or user that was deleted, or for a repeat of a once-only kind.
INSERT INTO alert_events (alert_id, kind, user_id, at)
SELECT alerts.id, @kind, users.id, @at FROM alerts, users WHERE alerts.id = @alert_id AND users.id = @user_id
ON CONFLICT DO NOTHING;

-- name: HasEventSince :one
SELECT EXISTS (SELECT FROM alert_events WHERE alert_id = @alert_id AND kind = @kind AND at > @since);
