-- name: GetLatestFix :one
SELECT lat, lng, accuracy_m, source, taken_at FROM location_fixes
WHERE wearer_id = @wearer_id ORDER BY taken_at DESC LIMIT 1;

-- name: GetLocateRequest :one
SELECT requested_at, previous_fix_at FROM locate_requests WHERE wearer_id = @wearer_id;

-- name: SaveLocateRequest :exec
INSERT INTO locate_requests (wearer_id, requested_at, previous_fix_at)
VALUES (@wearer_id, @requested_at, (SELECT max(taken_at) FROM location_fixes WHERE location_fixes.wearer_id = @wearer_id))
ON CONFLICT (wearer_id) DO UPDATE SET requested_at = excluded.requested_at, previous_fix_at = excluded.previous_fix_at;

-- name: DeleteExpiredFixes :execrows
DELETE FROM location_fixes WHERE ctid = ANY(ARRAY(
    SELECT expired.ctid FROM location_fixes AS expired
    WHERE timezone('UTC', expired.taken_at) < timezone('UTC', @cutoff::timestamptz)
      AND expired.taken_at < (SELECT max(other.taken_at) FROM location_fixes AS other WHERE other.wearer_id = expired.wearer_id)
    ORDER BY timezone('UTC', expired.taken_at) LIMIT @batch_size::integer
    FOR UPDATE SKIP LOCKED
));
