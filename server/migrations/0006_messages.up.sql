CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    wearer_id       uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    -- Assigned under the wearer's lock, so within a thread it is the commit order.
    sequence        bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    is_from_wearer  boolean NOT NULL,
    sender_user_id  uuid REFERENCES users ON DELETE SET NULL,
    body            text CHECK (char_length(body) BETWEEN 1 AND 1000),
    audio_file_name text,
    duration_sec    integer,
    status          text NOT NULL CHECK (status IN ('sent', 'failed', 'delivered', 'acknowledged')),
    -- Identifies a repeated msg record.
    record_hash     bytea,
    created_at      timestamptz NOT NULL,
    received_at     timestamptz NOT NULL,
    acknowledged_at timestamptz,
    CHECK (num_nonnulls(body, audio_file_name) = 1),
    CHECK ((audio_file_name IS NULL) = (duration_sec IS NULL)),
    CHECK (is_from_wearer = (record_hash IS NOT NULL)),
    CHECK ((status = 'acknowledged') = (acknowledged_at IS NOT NULL))
);
CREATE INDEX ON messages (wearer_id, created_at, sequence);
CREATE INDEX ON messages (wearer_id, sequence);
CREATE UNIQUE INDEX ON messages (wearer_id, record_hash) WHERE record_hash IS NOT NULL;
CREATE INDEX ON messages (sender_user_id) WHERE sender_user_id IS NOT NULL;

CREATE TABLE message_read_markers (
    wearer_id uuid NOT NULL,
    user_id   uuid NOT NULL,
    sequence  bigint NOT NULL,
    PRIMARY KEY (wearer_id, user_id),
    FOREIGN KEY (wearer_id, user_id) REFERENCES memberships ON DELETE CASCADE
);

-- Files that may exist although no message refers to them: uploads in progress and the clips of
-- deleted circles. A row outlives its file, so a crash leaves no file behind for good.
CREATE TABLE unreferenced_audio_files (
    file_name text PRIMARY KEY,
    delete_at timestamptz NOT NULL
);
