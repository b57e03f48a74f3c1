-- A row is a push, mail or watch command that is not finished yet. Finishing deletes it.
CREATE TABLE outbox (
    id            uuid PRIMARY KEY,
    sequence      bigint GENERATED ALWAYS AS IDENTITY,
    lane          text NOT NULL,
    kind          text NOT NULL,
    subject_id    uuid NOT NULL,
    -- Rows with the same non-empty key are sent one at a time, in sequence order.
    ordering_key  text NOT NULL,
    payload       jsonb NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    -- The time of the next attempt. While an attempt runs, it is the end of the lease.
    due_at        timestamptz NOT NULL,
    created_at    timestamptz NOT NULL
) WITH (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 5000);
CREATE INDEX ON outbox (lane, due_at);
CREATE INDEX ON outbox (subject_id);
CREATE INDEX ON outbox (ordering_key, sequence) WHERE ordering_key <> '';

CREATE TABLE rate_limits (
    key_hash       bytea PRIMARY KEY,
    request_count  integer NOT NULL,
    window_ends_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limits (window_ends_at);
