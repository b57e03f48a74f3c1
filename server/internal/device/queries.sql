-- name: LockToken :exec
SELECT pg_advisory_xact_lock(hashtextextended('push token ' || @push_token::text, 0));

-- name: ListTokenOwners :many
SELECT user_id FROM devices WHERE push_token = @push_token::text;

-- name: LockUsers :many
SELECT id, name FROM users WHERE id = ANY(@user_ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: ListDevices :many
SELECT user_id, notifications_enabled, can_bypass_mute, can_receive_push, last_seen_at
FROM devices WHERE user_id = ANY(@user_ids::uuid[]) ORDER BY last_seen_at;

-- name: HasSession :one
SELECT EXISTS (SELECT FROM sessions WHERE id = @session_id);

-- name: DeleteConflictingDevices :exec
-- Deletes the device of another account that has the token, and the device of this session if
-- another device of the same account has the token.
DELETE FROM devices
WHERE (devices.push_token = @push_token::text AND devices.user_id <> @user_id)
   OR (devices.session_id = @session_id::uuid AND EXISTS (
       SELECT FROM devices AS other
       WHERE other.push_token = @push_token AND other.user_id = @user_id AND other.id <> devices.id
   ));

-- name: MoveDeviceToSession :exec
UPDATE devices SET session_id = @session_id::uuid WHERE push_token = @push_token::text;

-- name: UpsertDevice :exec
INSERT INTO devices (id, user_id, session_id, push_token, platform, notifications_enabled, can_bypass_mute, last_seen_at)
VALUES (@id, @user_id, @session_id::uuid, @push_token, @platform, @notifications_enabled, @can_bypass_mute, @last_seen_at)
ON CONFLICT (session_id) DO UPDATE
SET push_token = coalesce(excluded.push_token, devices.push_token), platform = excluded.platform,
    notifications_enabled = excluded.notifications_enabled, can_bypass_mute = excluded.can_bypass_mute,
    last_seen_at = excluded.last_seen_at;

-- name: DeleteExcessDevices :exec
DELETE FROM devices WHERE id IN (
    SELECT excess.id FROM devices AS excess WHERE excess.user_id = @user_id
    ORDER BY excess.can_receive_push DESC, excess.last_seen_at DESC OFFSET @max_device_count::integer
);

-- name: DeleteDeviceByToken :exec
DELETE FROM devices WHERE push_token = @push_token::text;

-- name: DeleteDeviceOfSession :exec
DELETE FROM devices WHERE session_id = @session_id::uuid;

-- name: DeleteDevicesOfUser :exec
DELETE FROM devices WHERE user_id = @user_id AND session_id IS DISTINCT FROM @kept_session_id::uuid;

-- name: ListAlertedWearers :many
SELECT wearers.id, wearers.name
FROM memberships JOIN wearers ON wearers.id = memberships.wearer_id
WHERE memberships.user_id = @user_id AND 'alerts' = ANY(memberships.permissions);

-- name: RecordTestAlert :exec
UPDATE users SET test_alert_sent_at = @sent_at::timestamptz WHERE id = @user_id;
