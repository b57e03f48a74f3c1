-- name: ScheduleAudioFileDeletion :exec
INSERT INTO unreferenced_audio_files (file_name, delete_at) VALUES (@file_name, @delete_at);

-- name: ScheduleAudioDeletionOfWearer :many
INSERT INTO unreferenced_audio_files (file_name, delete_at)
SELECT audio_file_name, @delete_at FROM messages WHERE wearer_id = @wearer_id AND audio_file_name IS NOT NULL
RETURNING file_name;

-- name: TakeUnreferencedAudioFiles :many
DELETE FROM unreferenced_audio_files WHERE file_name = ANY(@file_names::text[]) RETURNING file_name;

-- name: ListDueAudioFiles :many
SELECT file_name FROM unreferenced_audio_files WHERE delete_at <= @now LIMIT @batch_size::integer;
