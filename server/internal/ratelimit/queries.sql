-- name: CountRequest :one
INSERT INTO rate_limits AS existing (key_hash, request_count, window_ends_at)
VALUES (@key_hash, 1, @window_ends_at)
ON CONFLICT (key_hash) DO UPDATE
SET request_count = CASE WHEN existing.window_ends_at <= @now::timestamptz THEN 1 ELSE existing.request_count + 1 END,
    window_ends_at = CASE WHEN existing.window_ends_at <= @now THEN excluded.window_ends_at ELSE existing.window_ends_at END
RETURNING request_count, window_ends_at;

-- name: DeleteWindow :exec
DELETE FROM rate_limits WHERE key_hash = @key_hash;

-- name: DeleteEndedWindows :execrows
DELETE FROM rate_limits WHERE key_hash IN (
    SELECT ended.key_hash FROM rate_limits AS ended WHERE ended.window_ends_at <= @now
    LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
);
