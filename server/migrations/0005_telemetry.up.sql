CREATE TABLE location_fixes (
    wearer_id  uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    taken_at   timestamptz NOT NULL,
    -- The time as sent, if it was in the future and taken_at is the receipt time.
    sent_at    timestamptz,
    lat        double precision NOT NULL,
    lng        double precision NOT NULL,
    -- Accuracy and source are null for the coordinates of an SOS.
    accuracy_m integer,
    source     text CHECK (source IN ('gps', 'wifi')),
    PRIMARY KEY (wearer_id, taken_at)
);
CREATE UNIQUE INDEX ON location_fixes (wearer_id, sent_at) WHERE sent_at IS NOT NULL;

CREATE TABLE vitals_reports (
    wearer_id      uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    reported_at    timestamptz NOT NULL,
    -- The time as sent, if it was in the future and reported_at is the receipt time.
    sent_at        timestamptz,
    battery_pct    integer NOT NULL CHECK (battery_pct BETWEEN 0 AND 100),
    charging       boolean NOT NULL,
    wifi_connected boolean NOT NULL,
    wifi_name      text,
    cell_connected boolean NOT NULL,
    cell_bars      integer NOT NULL CHECK (cell_bars BETWEEN 0 AND 4),
    PRIMARY KEY (wearer_id, reported_at)
);
CREATE UNIQUE INDEX ON vitals_reports (wearer_id, sent_at) WHERE sent_at IS NOT NULL;

-- Only retention matches these expressions. The planner would use an index on the plain column to
-- find the latest row of one wearer, by scanning the newer rows of all others.
CREATE INDEX location_fixes_retention_idx ON location_fixes (timezone('UTC', taken_at));
CREATE INDEX vitals_reports_retention_idx ON vitals_reports (timezone('UTC', reported_at));

-- The latest "Locate now" request of a wearer.
CREATE TABLE locate_requests (
    wearer_id       uuid PRIMARY KEY REFERENCES wearers ON DELETE CASCADE,
    requested_at    timestamptz NOT NULL,
    -- The time of the latest fix when the request was made.
    previous_fix_at timestamptz
);

-- The time of the report that caused the low-battery push of the current discharge cycle.
ALTER TABLE wearers ADD COLUMN low_battery_report_at timestamptz;
-- Null for the first watch. Reports from before this time describe an earlier watch.
ALTER TABLE wearers ADD COLUMN watch_replaced_at timestamptz
    GENERATED ALWAYS AS (CASE WHEN paired_at > created_at THEN paired_at END) STORED;
