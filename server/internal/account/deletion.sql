-- name: DeleteInvitesOfUser :many
DELETE FROM invites WHERE accepted_by = @user_id::uuid OR target = ANY(@targets::text[]) RETURNING wearer_id;

-- name: DeleteJobsToUser :exec
-- Reads the recipient of push.Payload and of mail.Payload. The outbox holds only unfinished jobs, so the scan is short.
DELETE FROM outbox WHERE payload ->> 'userId' = (@user_id::uuid)::text OR payload #>> '{message,to}' = @email::text;
