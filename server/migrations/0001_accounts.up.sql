CREATE TABLE terms (
    version      text PRIMARY KEY,
    -- The row with the highest sequence is the current version.
    sequence     bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    body         text NOT NULL,
    published_at timestamptz NOT NULL
);

CREATE VIEW current_terms AS
SELECT version, body, published_at FROM terms ORDER BY sequence DESC LIMIT 1;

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
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The highest generation of refresh token that has been used. Lower generations are refused.
    used_generation integer NOT NULL DEFAULT 0,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);
CREATE INDEX ON password_resets (expires_at);

INSERT INTO terms (version, published_at, body) VALUES ('1', '2027-01-04T12:00:00Z', $terms$## Kinbell is not an emergency service

Kinbell tells a Care Circle when the wearer presses the button on their watch. It does not detect falls, nobody at Kinbell watches over alerts, and it never calls emergency services. If you think someone is in danger, call your local emergency number yourself.

## Alerts can be late or missed

An alert needs a charged watch with a Wi-Fi or cellular connection, and a phone that is on, online and allowed to show notifications. Silent mode and Do Not Disturb can hide it. Locations can be inexact or out of date. Do not make Kinbell the wearer’s only way to get help.

## Not medical advice

The planner shows what was confirmed on the watch, which may differ from what really happened. Nothing in Kinbell replaces a doctor or pharmacist.

## The wearer’s consent

Pair a watch only if its wearer, or someone legally entitled to decide for them, has agreed. Tell the wearer who is in their circle and what each person can see. Never use Kinbell to follow someone without their knowledge.

## Your account

You must be an adult and give your real name and a phone number that reaches you. Keep your password to yourself. Use what you learn about the wearer only to care for them.

## What Kinbell stores

About you: your name, email address, phone number, a scrambled form of your password, your notification settings and the address that notifications are sent to. Kinbell never reads your phone’s location, microphone or contacts.

About the wearer: their name, birth year, phone number and time zone, the watch’s identity, locations and battery reports, alerts, messages, planner tasks and any emergency info that an admin enters.

## Who can see it

The people in a circle see your name and phone number, and its admins decide what each of them sees about the wearer. Notifications and email pass through the services that deliver them, and Google provides the map. Kinbell does not sell this information or use it for advertising.

## How long it is kept

Locations and battery reports are kept for 30 days, apart from the latest one and the location of an alert. Alerts are kept for 2 years. An admin can delete a circle and all of its history at any time.

You can delete your account under Profile. Your name, email address and phone number are erased. Your messages and your part in past alerts stay with the circle, under the name “Former member”.

## Availability and responsibility

We work to keep Kinbell running at all hours but cannot promise that it is never interrupted. As far as the law allows, we are not liable for harm caused by an alert that is late, missed or unanswered. These terms take away none of the rights that the law gives you. We may close an account that is used to harm someone.

## Changes to these terms

When these terms change, the app asks you to accept them again. Alerts keep arriving until you decide. Declining signs you out, which stops alerts on that phone.$terms$);
