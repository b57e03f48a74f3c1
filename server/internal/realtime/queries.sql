-- name: NotifyMembers :exec
SELECT pg_notify(@channel::text, (@notification::jsonb || jsonb_build_object('userIds', ARRAY(
    SELECT user_id FROM memberships WHERE wearer_id = @wearer_id AND @permission::text = ANY(permissions)
)))::text);

-- name: Notify :exec
SELECT pg_notify(@channel::text, @notification::text);

-- name: ListAudience :many
SELECT wearer_id, user_id FROM memberships
WHERE wearer_id = ANY(@wearer_ids::uuid[]) AND @permission::text = ANY(permissions);

-- name: ListWearerIDsOfSession :one
SELECT ARRAY(SELECT wearer_id FROM memberships WHERE memberships.user_id = sessions.user_id)::uuid[]
FROM sessions WHERE sessions.id = @session_id;
