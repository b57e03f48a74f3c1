-- name: LockWearerOfWatch :exec
SELECT FROM wearers WHERE watch_imei = @imei::text FOR NO KEY UPDATE;

-- name: InsertRecords :many
-- Locks the wearers that are available and stores their records that are not repeats. Returns each
-- locked wearer with each of its new records, if any. A repeat has the key of a stored row, or the
-- sent_at of one. OFFSET 0 keeps that test an index lookup for each record.
WITH locked AS (
    SELECT id AS wearer_id, watch_imei::text AS imei, can_share_location, low_battery_report_at, watch_replaced_at
    FROM wearers WHERE watch_imei = ANY(@report_imeis::text[] || @fix_imeis::text[]) FOR NO KEY UPDATE SKIP LOCKED
), reports AS (
    SELECT unnest(@report_imeis::text[]) AS imei, unnest(@report_times::timestamptz[]) AS record_time,
        unnest(@report_sent_times::timestamptz[]) AS sent_time, unnest(@battery_pcts::integer[]) AS battery_pct,
        unnest(@charging::boolean[]) AS charging, unnest(@wifi_connected::boolean[]) AS wifi_connected,
        unnest(@wifi_names::text[]) AS wifi_name, unnest(@cell_connected::boolean[]) AS cell_connected,
        unnest(@cell_bars::integer[]) AS cell_bars
), fixes AS (
    SELECT unnest(@fix_imeis::text[]) AS imei, unnest(@fix_times::timestamptz[]) AS record_time,
        unnest(@fix_sent_times::timestamptz[]) AS sent_time, unnest(@lats::float8[]) AS lat, unnest(@lngs::float8[]) AS lng,
        unnest(@accuracies_m::integer[]) AS accuracy_m, unnest(@sources::text[]) AS source
), new_reports AS (
    INSERT INTO vitals_reports (wearer_id, reported_at, sent_at, battery_pct, charging, wifi_connected, wifi_name, cell_connected, cell_bars)
    SELECT wearer_id, record_time, nullif(sent_time, record_time), battery_pct, charging, wifi_connected, nullif(wifi_name, ''), cell_connected, cell_bars
    FROM reports JOIN locked USING (imei) WHERE NOT EXISTS (
        SELECT FROM vitals_reports AS stored WHERE stored.wearer_id = locked.wearer_id AND stored.sent_at = reports.sent_time OFFSET 0
    )
    ON CONFLICT DO NOTHING
    RETURNING wearer_id, reported_at, battery_pct, charging
), new_fixes AS (
    INSERT INTO location_fixes (wearer_id, taken_at, sent_at, lat, lng, accuracy_m, source)
    SELECT wearer_id, record_time, nullif(sent_time, record_time), lat, lng, accuracy_m, source
    FROM fixes JOIN locked USING (imei) WHERE can_share_location AND NOT EXISTS (
        SELECT FROM location_fixes AS stored WHERE stored.wearer_id = locked.wearer_id AND stored.sent_at = fixes.sent_time OFFSET 0
    )
    -- A fix replaces the coordinates of an SOS with the same time, which have no source.
    ON CONFLICT (wearer_id, taken_at) DO UPDATE
    SET sent_at = excluded.sent_at, lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, source = excluded.source
    WHERE location_fixes.source IS NULL
    RETURNING wearer_id, taken_at
), new_records AS (
    SELECT wearer_id, reported_at AS record_time, false AS is_fix, battery_pct, charging FROM new_reports
    UNION ALL
    SELECT wearer_id, taken_at, true, 0, false FROM new_fixes
), contacts AS (
    SELECT wearer_id, record_time FROM new_records
    UNION ALL
    -- With sharing off, the coordinates are dropped, but the record shows that the watch is online.
    SELECT wearer_id, record_time FROM fixes JOIN locked USING (imei) WHERE NOT can_share_location
), updated_wearers AS (
    -- The set-based form of wearer.RecordContact. It changes an indexed column only during an
    -- outage, so the updates are heap-only.
    UPDATE wearers
    SET last_report_at = newest.record_time,
        connectivity_check_at = CASE WHEN is_offline_notified THEN newest.record_time ELSE connectivity_check_at END
    FROM (SELECT wearer_id, max(record_time) AS record_time FROM contacts GROUP BY wearer_id) AS newest
    WHERE wearers.id = newest.wearer_id AND wearers.last_report_at < newest.record_time
)
SELECT locked.wearer_id, imei, low_battery_report_at, watch_replaced_at, record_time, is_fix, battery_pct, charging
FROM locked LEFT JOIN new_records USING (wearer_id);
