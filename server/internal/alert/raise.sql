-- name: InsertAlertUnlessRepeated :one
-- Returns @id, or the id of the alert that the record repeats.
WITH repeated AS (
    SELECT id FROM alerts
    WHERE wearer_id = @wearer_id::uuid AND record_key = @record_key::text AND NOT is_time_replaced AND NOT @is_time_replaced::boolean
    UNION ALL
    SELECT id FROM alerts
    WHERE wearer_id = @wearer_id AND record_key = @record_key AND status IN ('open', 'acknowledged') AND received_at >= @repeat_since::timestamptz
    LIMIT 1
), inserted AS (
    INSERT INTO alerts (id, wearer_id, type, record_key, is_time_replaced, pressed_at, received_at, mail_due_at, reminder_due_at, battery_pct)
    SELECT @id::uuid, @wearer_id, @type::text, @record_key, @is_time_replaced, @pressed_at::timestamptz, @received_at::timestamptz,
        @mail_due_at::timestamptz, @reminder_due_at::timestamptz, (
            SELECT battery_pct FROM vitals_reports
            WHERE wearer_id = @wearer_id AND reported_at BETWEEN @battery_since::timestamptz AND @pressed_at
              AND reported_at >= (SELECT coalesce(watch_replaced_at, '-infinity') FROM wearers WHERE wearers.id = @wearer_id)
            ORDER BY reported_at DESC LIMIT 1
        )
    WHERE NOT EXISTS (SELECT FROM repeated)
)
SELECT coalesce((SELECT id FROM repeated), @id)::uuid;

-- name: StoreOwnFix :exec
WITH inserted AS (
    INSERT INTO location_fixes (wearer_id, taken_at, lat, lng)
    VALUES (@wearer_id, @pressed_at, @lat, @lng)
    ON CONFLICT DO NOTHING
)
UPDATE alerts SET fix_lat = @lat::float8, fix_lng = @lng::float8, fix_taken_at = pressed_at, fix_attached_at = received_at
WHERE alerts.id = @id;

-- name: AttachNearestFixes :exec
WITH candidates AS (
    SELECT DISTINCT nearby.id, changed.wearer_id, nearby.pressed_at
    FROM (SELECT unnest(@wearer_ids::uuid[]) AS wearer_id, unnest(@times::timestamptz[]) AS at) AS changed
    CROSS JOIN LATERAL (
        SELECT id, pressed_at FROM alerts
        WHERE alerts.wearer_id = changed.wearer_id
          AND pressed_at BETWEEN changed.at - interval '5 minutes' AND changed.at + interval '5 minutes'
        OFFSET 0
    ) AS nearby
), nearest AS (
    -- Only the two fixes next to the press are read, however many the watch has sent.
    SELECT candidates.id AS alert_id, fix.*
    FROM candidates CROSS JOIN LATERAL (
        SELECT * FROM (
            (SELECT lat, lng, accuracy_m, source, taken_at FROM location_fixes
             WHERE location_fixes.wearer_id = candidates.wearer_id
               AND taken_at BETWEEN candidates.pressed_at - interval '5 minutes' AND candidates.pressed_at
             ORDER BY taken_at DESC LIMIT 1)
            UNION ALL
            (SELECT lat, lng, accuracy_m, source, taken_at FROM location_fixes
             WHERE location_fixes.wearer_id = candidates.wearer_id
               AND taken_at BETWEEN candidates.pressed_at AND candidates.pressed_at + interval '5 minutes'
             ORDER BY taken_at LIMIT 1)
        ) AS neighbors
        ORDER BY abs(date_part('epoch', neighbors.taken_at - candidates.pressed_at)), neighbors.taken_at LIMIT 1
    ) AS fix
)
UPDATE alerts
SET fix_lat = nearest.lat, fix_lng = nearest.lng, fix_accuracy_m = nearest.accuracy_m, fix_source = nearest.source,
    fix_taken_at = nearest.taken_at, fix_attached_at = @now::timestamptz
FROM nearest
-- ANY, like OFFSET above, keeps an index lookup even in a plan that was made while alerts was empty.
WHERE alerts.id = nearest.alert_id AND alerts.id = ANY(ARRAY(SELECT alert_id FROM nearest)) AND (
    alerts.fix_taken_at IS NULL
    OR abs(date_part('epoch', nearest.taken_at - alerts.pressed_at)) < abs(date_part('epoch', alerts.fix_taken_at - alerts.pressed_at))
);
