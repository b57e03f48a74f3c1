-- name: GetPermissions :one
SELECT permissions FROM memberships WHERE wearer_id = @wearer_id AND user_id = @user_id;

-- name: ListMembersWithPermission :many
SELECT users.id, users.name, users.email, users.phone
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE wearer_id = @wearer_id AND @permission::text = ANY(permissions)
ORDER BY joined_at, users.name;
