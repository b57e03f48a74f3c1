-- name: GetWearer :one
SELECT id, name, birth_year, phone, time_zone, emergency_number, can_receive_messages, can_send_audio,
    can_share_location, watch_imei, paired_at, last_report_at
FROM wearers WHERE id = @id;

-- name: LockWearer :one
SELECT id, name, birth_year, phone, time_zone, emergency_number, can_receive_messages, can_send_audio,
    can_share_location, watch_imei, paired_at, last_report_at
FROM wearers WHERE id = @id FOR NO KEY UPDATE;

-- name: RecordContact :one
UPDATE wearers
SET last_report_at = greatest(last_report_at, @record_time::timestamptz),
    connectivity_check_at = CASE WHEN is_offline_notified THEN @record_time ELSE connectivity_check_at END
WHERE watch_imei = @imei::text
RETURNING id, name, birth_year, phone, time_zone, emergency_number, can_receive_messages, can_send_audio,
    can_share_location, watch_imei, paired_at, last_report_at;
