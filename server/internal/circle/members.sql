-- name: InsertMembership :exec
INSERT INTO memberships (wearer_id, user_id, role, rights, joined_at) VALUES (@wearer_id, @user_id, @role, @rights, @joined_at);

-- name: ListMemberships :many
SELECT user_id, users.name, users.phone, role, rights, permissions, joined_at
FROM memberships JOIN users ON users.id = memberships.user_id
WHERE wearer_id = @wearer_id
ORDER BY joined_at, role, users.name, user_id;

-- name: UpdateMembership :one
UPDATE memberships SET role = @role, rights = @rights WHERE wearer_id = @wearer_id AND user_id = @user_id RETURNING permissions;

-- name: DeleteMembership :exec
DELETE FROM memberships WHERE wearer_id = @wearer_id AND user_id = @user_id;

-- name: LockWearersOfUser :exec
-- The fixed order prevents a deadlock between two users who share several circles.
SELECT FROM wearers WHERE id IN (SELECT wearer_id FROM memberships WHERE user_id = @user_id)
ORDER BY id FOR NO KEY UPDATE;

-- name: LockUser :exec
SELECT FROM users WHERE id = @id FOR UPDATE;

-- name: GetUserName :one
SELECT name FROM users WHERE id = @id;

-- name: RevokeInvites :many
-- A null created_by selects the invites of all members.
UPDATE invites SET status = 'revoked'
WHERE wearer_id = @wearer_id AND status = 'pending' AND (sqlc.narg(created_by)::uuid IS NULL OR created_by = sqlc.narg(created_by))
RETURNING id;
