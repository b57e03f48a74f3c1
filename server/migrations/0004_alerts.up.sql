CREATE TABLE alerts (
    id                    uuid PRIMARY KEY,
    wearer_id             uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    type                  text NOT NULL CHECK (type IN ('emergency', 'help')),
    status                text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'acknowledged', 'resolved')),
    -- The IMEI, kind and time as sent. A gateway retry has the same key.
    record_key            text NOT NULL,
    is_time_replaced      boolean NOT NULL,
    pressed_at            timestamptz NOT NULL,
    received_at           timestamptz NOT NULL,
    battery_pct           integer,

    -- A copy of the fix, because an alert is kept longer than the fixes are.
    fix_lat               double precision,
    fix_lng               double precision,
    fix_accuracy_m        integer,
    fix_source            text,
    fix_taken_at          timestamptz,
    fix_attached_at       timestamptz,

    handled_by_user_id    uuid REFERENCES users ON DELETE SET NULL,
    acknowledged_at       timestamptz,
    resolved_by_user_id   uuid REFERENCES users ON DELETE SET NULL,
    resolved_at           timestamptz,
    outcome               text CHECK (outcome IN ('helped', 'emergency_services', 'false_alarm')),
    resolved_note         text,

    -- Escalation steps that are still to come. Null means done or cancelled.
    mail_due_at           timestamptz,
    reminder_due_at       timestamptz,
    -- Reminder rounds of which the push sender accepted at least one push.
    sent_reminder_count   integer NOT NULL DEFAULT 0,
    last_reminder_sent_at timestamptz,

    CHECK (num_nulls(fix_lat, fix_lng, fix_taken_at, fix_attached_at) IN (0, 4)),
    CHECK ((status = 'resolved') = (resolved_at IS NOT NULL)),
    CHECK (status <> 'open' OR acknowledged_at IS NULL),
    CHECK (status <> 'acknowledged' OR acknowledged_at IS NOT NULL)
);
CREATE UNIQUE INDEX ON alerts (wearer_id, record_key) WHERE NOT is_time_replaced;
CREATE INDEX ON alerts (wearer_id, pressed_at, id);
CREATE INDEX ON alerts (wearer_id, status, pressed_at, id);
-- Only retention matches this expression, so the planner cannot use it for the alerts of one wearer.
CREATE INDEX alerts_retention_idx ON alerts (timezone('UTC', pressed_at));
CREATE INDEX ON alerts (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX ON alerts (reminder_due_at) WHERE reminder_due_at IS NOT NULL;
CREATE INDEX ON alerts (handled_by_user_id) WHERE handled_by_user_id IS NOT NULL;
CREATE INDEX ON alerts (resolved_by_user_id) WHERE resolved_by_user_id IS NOT NULL;

-- Timeline entries that concern one member. The other entries derive from the columns of alerts.
CREATE TABLE alert_events (
    id       bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
    kind     text NOT NULL CHECK (kind IN ('sent', 'mailed', 'opened', 'backup_requested', 'handler_left')),
    user_id  uuid REFERENCES users ON DELETE SET NULL,
    at       timestamptz NOT NULL
);
CREATE INDEX ON alert_events (alert_id);
CREATE INDEX ON alert_events (user_id);
CREATE UNIQUE INDEX ON alert_events (alert_id, kind, user_id) WHERE kind IN ('sent', 'mailed', 'opened');

-- The name of a deleted or absent user is empty.
CREATE VIEW named_alerts AS
SELECT alerts.*, wearers.name AS wearer_name, wearers.time_zone AS wearer_time_zone,
    coalesce(handler.name, '') AS handler_name, coalesce(resolver.name, '') AS resolver_name,
    (alerts.status = 'acknowledged' AND NOT EXISTS (
        SELECT FROM memberships
        WHERE memberships.wearer_id = alerts.wearer_id AND memberships.user_id = alerts.handled_by_user_id
          AND 'alerts' = ANY(memberships.permissions)
        -- OFFSET keeps this one index probe for each acknowledged alert.
        OFFSET 0
    ))::boolean AS is_handler_gone
FROM alerts
JOIN wearers ON wearers.id = alerts.wearer_id
LEFT JOIN users AS handler ON handler.id = alerts.handled_by_user_id
LEFT JOIN users AS resolver ON resolver.id = alerts.resolved_by_user_id;
