CREATE TABLE terms (
    version      text PRIMARY KEY,
    body         text NOT NULL,
    published_at timestamptz NOT NULL UNIQUE
);

CREATE TABLE users (
    id                 uuid PRIMARY KEY,
    name               text NOT NULL,
    email              text NOT NULL UNIQUE,
    phone              text NOT NULL,
    password_hash      text NOT NULL,
    terms_version      text REFERENCES terms,
    terms_accepted_at  timestamptz,
    -- The notification preferences that are turned off.
    muted_topics       text[] NOT NULL DEFAULT '{}'
        CHECK (muted_topics <@ '{messages,lowBattery,watchOffline,missedMedication}'),
    test_alert_sent_at timestamptz,
    created_at         timestamptz NOT NULL
);

-- A session is valid while its row exists and has not expired.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
