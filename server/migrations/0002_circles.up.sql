CREATE TABLE wearers (
    id                    uuid PRIMARY KEY,
    name                  text NOT NULL,
    birth_year            integer NOT NULL,
    phone                 text NOT NULL,
    time_zone             text NOT NULL,
    -- Null selects the default of the phone's country.
    emergency_number      text,
    can_receive_messages  boolean NOT NULL DEFAULT true,
    can_send_audio        boolean NOT NULL DEFAULT true,
    can_share_location    boolean NOT NULL DEFAULT true,
    watch_imei            text UNIQUE,
    paired_at             timestamptz,
    -- Not indexed, so that each watch record is a heap-only update.
    last_report_at        timestamptz,
    is_offline_notified   boolean NOT NULL DEFAULT false,
    -- When the connectivity job next compares last_report_at with the offline threshold.
    connectivity_check_at timestamptz,
    created_at            timestamptz NOT NULL,
    CHECK (num_nulls(watch_imei, paired_at, last_report_at) IN (0, 3))
) WITH (fillfactor = 70);
CREATE INDEX ON wearers (connectivity_check_at) WHERE connectivity_check_at IS NOT NULL;

CREATE TABLE memberships (
    wearer_id   uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    user_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role        text NOT NULL CHECK (role IN ('admin', 'member')),
    rights      text[] NOT NULL CHECK (rights <@ '{message,location,vitals,alerts,planEdit}'),
    -- The one definition of what a member may do. HTTP, WebSocket, push and mail all read it.
    permissions text[] NOT NULL GENERATED ALWAYS AS (
        CASE role
            WHEN 'admin' THEN '{member,admin,message,location,vitals,alerts,planEdit}'::text[]
            ELSE '{member}'::text[] || rights
        END
    ) STORED,
    joined_at   timestamptz NOT NULL,
    PRIMARY KEY (wearer_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE devices (
    id                    uuid PRIMARY KEY,
    user_id               uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- A device outlives an expired session, so that it keeps getting alerts.
    session_id            uuid UNIQUE REFERENCES sessions ON DELETE SET NULL,
    push_token            text UNIQUE,
    platform              text NOT NULL CHECK (platform IN ('ios', 'android')),
    notifications_enabled boolean NOT NULL,
    can_bypass_mute       boolean,
    can_receive_push      boolean NOT NULL GENERATED ALWAYS AS (notifications_enabled AND push_token IS NOT NULL) STORED,
    last_seen_at          timestamptz NOT NULL
);
CREATE INDEX ON devices (user_id);

-- Expired and cancelled requests stay for a day, so that their codes get the matching error.
CREATE TABLE pairing_requests (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    imei              text NOT NULL,
    code              text NOT NULL,
    wrong_code_count  integer NOT NULL DEFAULT 0,
    last_requested_at timestamptz NOT NULL,
    expires_at        timestamptz NOT NULL
);
CREATE INDEX ON pairing_requests (imei, id);
CREATE INDEX ON pairing_requests (expires_at);

CREATE TABLE invites (
    id          uuid PRIMARY KEY,
    wearer_id   uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    code        text NOT NULL UNIQUE,
    -- Empty after the deletion of an account with this email address or phone number.
    target      text NOT NULL,
    channel     text NOT NULL CHECK (channel IN ('email', 'phone')),
    rights      text[] NOT NULL CHECK (rights <@ '{message,location,vitals,alerts,planEdit}'),
    -- A pending invite past expires_at is served as expired.
    status      text NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked')),
    created_by  uuid REFERENCES users ON DELETE SET NULL,
    accepted_by uuid REFERENCES users ON DELETE SET NULL,
    created_at  timestamptz NOT NULL,
    expires_at  timestamptz NOT NULL
);
CREATE INDEX ON invites (wearer_id, created_at);
CREATE INDEX ON invites (created_by);
CREATE INDEX ON invites (accepted_by);
CREATE INDEX ON invites (expires_at);
CREATE INDEX ON invites (target);

CREATE TABLE emergency_info (
    wearer_id    uuid PRIMARY KEY REFERENCES wearers ON DELETE CASCADE,
    home_address text NOT NULL,
    door_code    text NOT NULL,
    conditions   text NOT NULL,
    medicines    text NOT NULL,
    allergies    text NOT NULL
);
