-- name: InsertInvite :one
INSERT INTO invites (id, wearer_id, code, target, channel, rights, status, created_by, created_at, expires_at)
VALUES (@id, @wearer_id, @code, @target, @channel, @rights, 'pending', @created_by::uuid, @created_at, @expires_at)
RETURNING *;

-- name: GetInvite :one
SELECT * FROM invites WHERE id = @id;

-- name: GetInviteByCode :one
SELECT * FROM invites WHERE code = @code;

-- name: ListInvites :many
SELECT * FROM invites WHERE wearer_id = @wearer_id AND status <> 'accepted'
ORDER BY created_at DESC, id LIMIT @row_count::integer;

-- name: RenewInvite :one
UPDATE invites SET status = 'pending', code = @code, created_by = @created_by::uuid, created_at = @created_at, expires_at = @expires_at
WHERE id = @id
RETURNING *;

-- name: RevokeInvite :exec
UPDATE invites SET status = 'revoked' WHERE id = @id;

-- name: AcceptInvite :exec
UPDATE invites SET status = 'accepted', accepted_by = @accepted_by::uuid WHERE id = @id;

-- name: GetInviter :one
SELECT name, phone FROM users WHERE id = @id;

-- name: DeleteExpiredInvites :execrows
DELETE FROM invites WHERE id IN (
    SELECT expired.id FROM invites AS expired WHERE expired.expires_at < @expired_before
    LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
);
