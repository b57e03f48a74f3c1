-- name: LockAvailableWearers :many
SELECT id, watch_imei::text AS imei, can_share_location, low_battery_report_at, watch_replaced_at
FROM wearers WHERE watch_imei = ANY(@imeis::text[]) FOR NO KEY UPDATE SKIP LOCKED;

-- name: LockWearerOfWatch :exec
SELECT FROM wearers WHERE watch_imei = @imei::text FOR NO KEY UPDATE;

-- name: RecordContacts :exec
-- The set-based form of wearer.RecordContact. Each wearer must occur once. Except during an outage
-- it changes no indexed column, so the updates are heap-only.
UPDATE wearers
SET last_report_at = contacts.record_time,
    connectivity_check_at = CASE WHEN is_offline_notified THEN contacts.record_time ELSE connectivity_check_at END
FROM (SELECT unnest(@wearer_ids::uuid[]) AS wearer_id, unnest(@record_times::timestamptz[]) AS record_time) AS contacts
WHERE wearers.id = contacts.wearer_id AND wearers.last_report_at < contacts.record_time;

-- name: InsertReports :many
-- Returns the rows that are not repeats. OFFSET 0 keeps the subquery an index lookup for each row.
INSERT INTO vitals_reports (wearer_id, reported_at, sent_at, battery_pct, charging, wifi_connected, wifi_name, cell_connected, cell_bars)
SELECT wearer_id, record_time, nullif(sent_time, record_time), battery_pct, charging, wifi_connected, nullif(wifi_name, ''), cell_connected, cell_bars
FROM (
    SELECT unnest(@wearer_ids::uuid[]) AS wearer_id, unnest(@record_times::timestamptz[]) AS record_time,
        unnest(@sent_times::timestamptz[]) AS sent_time, unnest(@battery_pcts::integer[]) AS battery_pct,
        unnest(@charging::boolean[]) AS charging, unnest(@wifi_connected::boolean[]) AS wifi_connected,
        unnest(@wifi_names::text[]) AS wifi_name, unnest(@cell_connected::boolean[]) AS cell_connected,
        unnest(@cell_bars::integer[]) AS cell_bars
) AS records
WHERE NOT EXISTS (
    SELECT FROM vitals_reports AS stored WHERE stored.wearer_id = records.wearer_id AND stored.sent_at = records.sent_time OFFSET 0
)
ON CONFLICT DO NOTHING
RETURNING wearer_id, reported_at, battery_pct, charging;

-- name: InsertFixes :many
-- Returns the rows that are not repeats. A fix replaces the coordinates of an SOS with the same time,
-- which have no source, so no wearer and record time may occur twice.
INSERT INTO location_fixes (wearer_id, taken_at, sent_at, lat, lng, accuracy_m, source)
SELECT wearer_id, record_time, nullif(sent_time, record_time), lat, lng, accuracy_m, source
FROM (
    SELECT unnest(@wearer_ids::uuid[]) AS wearer_id, unnest(@record_times::timestamptz[]) AS record_time,
        unnest(@sent_times::timestamptz[]) AS sent_time, unnest(@lats::float8[]) AS lat, unnest(@lngs::float8[]) AS lng,
        unnest(@accuracies_m::integer[]) AS accuracy_m, unnest(@sources::text[]) AS source
) AS records
WHERE NOT EXISTS (
    SELECT FROM location_fixes AS stored WHERE stored.wearer_id = records.wearer_id AND stored.sent_at = records.sent_time OFFSET 0
)
ON CONFLICT (wearer_id, taken_at) DO UPDATE
SET sent_at = excluded.sent_at, lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, source = excluded.source
WHERE location_fixes.source IS NULL
RETURNING wearer_id, taken_at;
