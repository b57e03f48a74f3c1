-- name: InsertSession :exec
INSERT INTO sessions (id, user_id, expires_at) VALUES (@id, @user_id, @expires_at);

-- name: GetSessionTermsStatus :one
SELECT (users.terms_version IS NOT DISTINCT FROM current_terms.version)::boolean AS has_accepted_current_terms
FROM sessions JOIN users ON users.id = sessions.user_id, current_terms
WHERE sessions.id = @id AND sessions.expires_at > @now;

-- name: RenewSession :execrows
UPDATE sessions SET used_generation = @generation, expires_at = @expires_at
WHERE id = @id AND used_generation <= @generation AND expires_at > @now;

-- name: DeleteSession :execrows
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :exec
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id;

-- name: DeleteExpiredSessions :execrows
DELETE FROM sessions WHERE id = ANY(ARRAY(
    SELECT expired.id FROM sessions AS expired WHERE expired.expires_at <= @now
    LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
));
