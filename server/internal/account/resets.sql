-- name: InsertReset :one
INSERT INTO password_resets (token_hash, user_id, expires_at)
SELECT @token_hash, users.id, @expires_at FROM users WHERE users.email = @email FOR KEY SHARE
RETURNING user_id;

-- name: GetResetUser :one
SELECT users.id, users.email
FROM password_resets JOIN users ON users.id = password_resets.user_id
WHERE password_resets.token_hash = @token_hash AND password_resets.expires_at > @now;

-- name: DeleteResetsOfUser :exec
DELETE FROM password_resets WHERE user_id = @user_id;

-- name: DeleteExpiredResets :execrows
DELETE FROM password_resets WHERE token_hash = ANY(ARRAY(
    SELECT expired.token_hash FROM password_resets AS expired WHERE expired.expires_at <= @now
    LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
));
