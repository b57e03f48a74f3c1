-- name: InsertWearer :exec
INSERT INTO wearers (id, name, birth_year, phone, time_zone, created_at)
VALUES (@id, @name, @birth_year, @phone, @time_zone, @created_at);

-- name: UpdateWearer :exec
UPDATE wearers
SET name = coalesce(sqlc.narg(name), name),
    birth_year = coalesce(sqlc.narg(birth_year), birth_year),
    phone = coalesce(sqlc.narg(phone), phone),
    time_zone = coalesce(sqlc.narg(time_zone), time_zone),
    can_receive_messages = coalesce(sqlc.narg(can_receive_messages), can_receive_messages),
    can_send_audio = coalesce(sqlc.narg(can_send_audio), can_send_audio),
    can_share_location = coalesce(sqlc.narg(can_share_location), can_share_location)
WHERE id = @id;

-- name: AttachWatch :exec
UPDATE wearers
SET watch_imei = @imei::text, paired_at = @paired_at::timestamptz, last_report_at = @paired_at::timestamptz,
    is_offline_notified = false, connectivity_check_at = @connectivity_check_at::timestamptz
WHERE id = @id;

-- name: DetachWatch :exec
UPDATE wearers
SET watch_imei = NULL, paired_at = NULL, last_report_at = NULL, is_offline_notified = false, connectivity_check_at = NULL
WHERE id = @id;

-- name: DeleteWearer :exec
DELETE FROM wearers WHERE id = @id;

-- name: ListCircles :many
SELECT wearers.id, name, birth_year, phone, time_zone, can_receive_messages, can_send_audio, can_share_location,
    watch_imei, paired_at, last_report_at, memberships.role, memberships.permissions,
    EXISTS (
        SELECT FROM memberships AS other
        WHERE other.wearer_id = wearers.id AND other.role = 'admin' AND other.user_id <> memberships.user_id
    ) AS has_other_admin
FROM memberships JOIN wearers ON wearers.id = memberships.wearer_id
WHERE memberships.user_id = @user_id AND (sqlc.narg(wearer_id)::uuid IS NULL OR wearers.id = sqlc.narg(wearer_id))
ORDER BY memberships.joined_at, name, wearers.id;

-- name: GetEmergencyInfo :one
SELECT home_address, door_code, conditions, medicines, allergies FROM emergency_info WHERE wearer_id = @wearer_id;

-- name: UpsertEmergencyInfo :exec
INSERT INTO emergency_info (wearer_id, home_address, door_code, conditions, medicines, allergies)
VALUES (@wearer_id, @home_address, @door_code, @conditions, @medicines, @allergies)
ON CONFLICT (wearer_id) DO UPDATE
SET home_address = excluded.home_address, door_code = excluded.door_code, conditions = excluded.conditions,
    medicines = excluded.medicines, allergies = excluded.allergies;

-- name: UpdateEmergencyNumber :exec
UPDATE wearers SET emergency_number = nullif(@emergency_number::text, '') WHERE id = @id;

-- name: GetSetupProgress :one
SELECT
    EXISTS (
        SELECT FROM emergency_info
        WHERE emergency_info.wearer_id = @wearer_id AND concat(home_address, door_code, conditions, medicines, allergies) <> ''
    ) AS has_emergency_info,
    EXISTS (
        SELECT FROM invites WHERE invites.wearer_id = @wearer_id AND invites.status <> 'revoked'
        UNION ALL
        SELECT FROM memberships WHERE memberships.wearer_id = @wearer_id AND memberships.user_id <> @user_id
    ) AS has_invited,
    EXISTS (SELECT FROM users WHERE users.id = @user_id AND test_alert_sent_at IS NOT NULL) AS has_sent_test_alert;
