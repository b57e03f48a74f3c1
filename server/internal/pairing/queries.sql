-- name: LockWatch :exec
SELECT pg_advisory_xact_lock(hashtextextended('pairing ' || @imei::text, 0));

-- name: IsWatchPaired :one
SELECT EXISTS (SELECT FROM wearers WHERE watch_imei = @imei::text);

-- name: GetLatestRequest :one
SELECT * FROM pairing_requests WHERE imei = @imei ORDER BY id DESC LIMIT 1;

-- name: GetRequestByCode :one
SELECT * FROM pairing_requests WHERE imei = @imei AND code = @code ORDER BY id DESC LIMIT 1;

-- name: InsertRequest :one
INSERT INTO pairing_requests (imei, code, last_requested_at, expires_at)
VALUES (@imei, @code, @last_requested_at, @expires_at)
RETURNING *;

-- name: UpdateLastRequestTime :exec
UPDATE pairing_requests SET last_requested_at = @last_requested_at WHERE id = @id;

-- name: CountWrongCode :one
UPDATE pairing_requests SET wrong_code_count = wrong_code_count + 1 WHERE id = @id RETURNING wrong_code_count;

-- name: DeleteRequests :exec
DELETE FROM pairing_requests WHERE imei = @imei;

-- name: DeleteExpiredRequests :execrows
DELETE FROM pairing_requests WHERE id IN (
    SELECT expired.id FROM pairing_requests AS expired WHERE expired.expires_at < @expired_before
    LIMIT @batch_size::integer FOR UPDATE SKIP LOCKED
);
