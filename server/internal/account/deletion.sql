-- name: DeleteAcceptedInvites :exec
DELETE FROM invites WHERE accepted_by = @user_id::uuid;

-- name: EraseInviteTargets :many
-- The codes stay valid, because a target is not verified and may be another person's. On the phone
-- channel the app delivers the code, which needs no target.
UPDATE invites SET target = '', channel = 'phone' WHERE target = ANY(@targets::text[]) RETURNING wearer_id;

-- name: DeleteJobsToUser :exec
-- Reads the recipient of push.Payload and of mail.Payload in every row of the outbox.
DELETE FROM outbox WHERE id = ANY(ARRAY(
    SELECT queued.id FROM outbox AS queued
    WHERE queued.payload ->> 'userId' = (@user_id::uuid)::text OR queued.payload #>> '{message,to}' = @email::text
    FOR UPDATE SKIP LOCKED
));
