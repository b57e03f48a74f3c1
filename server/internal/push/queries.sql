-- name: ListCircleDevices :many
SELECT devices.id, devices.user_id
FROM memberships
JOIN users ON users.id = memberships.user_id
JOIN devices ON devices.user_id = memberships.user_id AND devices.can_receive_push
WHERE memberships.wearer_id = @wearer_id
  AND @permission::text = ANY(memberships.permissions)
  AND NOT @topic::text = ANY(users.muted_topics);

-- name: ListUserDevices :many
SELECT id FROM devices WHERE user_id = @user_id AND can_receive_push;

-- name: GetRecipientToken :one
SELECT devices.push_token::text AS token, devices.platform
FROM devices
WHERE devices.id = @device_id AND devices.user_id = @user_id AND devices.can_receive_push
  AND (@permission::text = '' OR EXISTS (
      SELECT FROM memberships
      WHERE memberships.wearer_id = sqlc.narg(wearer_id) AND memberships.user_id = devices.user_id
        AND @permission::text = ANY(memberships.permissions)
  ));
