CREATE TABLE location_fixes (
    wearer_id  uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    taken_at   timestamptz NOT NULL,
    lat        double precision NOT NULL,
    lng        double precision NOT NULL,
    -- Accuracy and source are null for the coordinates of an SOS.
    accuracy_m integer,
    source     text CHECK (source IN ('gps', 'wifi')),
    PRIMARY KEY (wearer_id, taken_at)
);

CREATE TABLE vitals_reports (
    wearer_id      uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    reported_at    timestamptz NOT NULL,
    battery_pct    integer NOT NULL CHECK (battery_pct BETWEEN 0 AND 100),
    charging       boolean NOT NULL,
    wifi_connected boolean NOT NULL,
    wifi_name      text,
    cell_connected boolean NOT NULL,
    cell_bars      integer NOT NULL CHECK (cell_bars BETWEEN 0 AND 4),
    PRIMARY KEY (wearer_id, reported_at)
);
