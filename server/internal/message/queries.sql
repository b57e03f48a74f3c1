-- name: InsertMessage :exec
INSERT INTO messages (id, wearer_id, is_from_wearer, sender_user_id, body, audio_file_name, duration_sec, status, record_hash, created_at, received_at)
VALUES (@id, @wearer_id, @is_from_wearer, @sender_user_id, @body, @audio_file_name, @duration_sec, @status, @record_hash, @created_at, @received_at);

-- name: GetMessage :one
SELECT sqlc.embed(messages), users.name AS sender_name
FROM messages LEFT JOIN users ON users.id = messages.sender_user_id
WHERE messages.id = @id;

-- name: GetMessageIDByRecordHash :one
SELECT id FROM messages WHERE wearer_id = @wearer_id AND record_hash = @record_hash;

-- name: ListMessagesBefore :many
SELECT sqlc.embed(messages), users.name AS sender_name
FROM messages LEFT JOIN users ON users.id = messages.sender_user_id
WHERE messages.wearer_id = @wearer_id
  AND (messages.created_at, messages.sequence) < (@created_at::timestamptz, @sequence::bigint)
ORDER BY messages.created_at DESC, messages.sequence DESC
LIMIT @row_count::integer;

-- name: UpdateStatus :exec
UPDATE messages SET status = @status, acknowledged_at = @acknowledged_at WHERE id = @id;

-- name: FailUndeliveredMessages :many
UPDATE messages SET status = 'failed' WHERE wearer_id = @wearer_id AND status = 'sent' RETURNING id;

-- A late record has a higher sequence than the messages after it in the thread, so the marker is
-- the highest sequence at or before the given message.
-- name: AdvanceReadMarker :exec
INSERT INTO message_read_markers (wearer_id, user_id, sequence)
SELECT messages.wearer_id, @user_id, messages.sequence
FROM messages
WHERE messages.wearer_id = @wearer_id AND messages.sequence >= @sequence::bigint
  AND (messages.created_at, messages.sequence) <= (@created_at::timestamptz, @sequence::bigint)
ORDER BY messages.sequence DESC
LIMIT 1
ON CONFLICT (wearer_id, user_id) DO UPDATE SET sequence = greatest(message_read_markers.sequence, excluded.sequence);

-- name: CountUnreadMessages :one
SELECT count(*)::integer
FROM (
    SELECT sender_user_id, received_at FROM messages
    WHERE messages.wearer_id = @wearer_id AND messages.sequence > coalesce((
        SELECT marker.sequence FROM message_read_markers marker WHERE marker.wearer_id = @wearer_id AND marker.user_id = @user_id
    ), 0)
    ORDER BY messages.sequence DESC
    LIMIT @max_count::integer
) newest
JOIN memberships ON memberships.wearer_id = @wearer_id AND memberships.user_id = @user_id
WHERE newest.sender_user_id IS DISTINCT FROM memberships.user_id AND newest.received_at >= memberships.joined_at;
