-- name: InsertUser :exec
INSERT INTO users (id, name, email, phone, password_hash, created_at)
VALUES (@id, @name, @email, @phone, @password_hash, @created_at);

-- name: GetUser :one
SELECT users.name, users.email, users.phone, users.terms_version, users.terms_accepted_at, users.muted_topics, users.created_at,
       (users.terms_version IS NOT DISTINCT FROM current_terms.version)::boolean AS has_accepted_current_terms
FROM users, current_terms
WHERE users.id = @id;

-- name: GetCredentialsByEmail :one
SELECT id, password_hash FROM users WHERE email = @email;

-- name: GetPasswordHash :one
SELECT password_hash FROM users WHERE id = @id;

-- name: LockCredentials :one
-- NO KEY UPDATE does not block the foreign key checks of transactions that hold a wearer's lock.
SELECT email, phone, password_hash FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateProfile :exec
UPDATE users
SET name = coalesce(sqlc.narg(name), name),
    phone = coalesce(sqlc.narg(phone), phone),
    muted_topics = ARRAY(SELECT unnest(muted_topics || @muted::text[]) EXCEPT SELECT unnest(@unmuted::text[]))
WHERE id = @id;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;
