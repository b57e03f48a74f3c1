-- Occurrences are not stored: they follow from the version that covers their date.
CREATE TABLE tasks (
    id         uuid PRIMARY KEY,
    wearer_id  uuid NOT NULL REFERENCES wearers ON DELETE CASCADE,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON tasks (wearer_id);
CREATE INDEX ON tasks (created_by);

-- An edit or a change of time zone ends the current version and adds one that starts where it ended.
CREATE TABLE task_versions (
    id                uuid PRIMARY KEY,
    task_id           uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
    wearer_id         uuid NOT NULL,
    -- A deleted task has no current version.
    is_current        boolean NOT NULL DEFAULT true,
    title             text NOT NULL,
    category          text NOT NULL CHECK (category IN ('water', 'medication', 'walk', 'other')),
    note              text,
    minute_of_day     integer NOT NULL CHECK (minute_of_day BETWEEN 0 AND 1439),
    time_zone         text NOT NULL,
    repeat_kind       text NOT NULL CHECK (repeat_kind IN ('none', 'daily', 'weekdays')),
    weekdays          integer[] CHECK ((weekdays IS NOT NULL) = (repeat_kind = 'weekdays')),
    single_date       date CHECK ((single_date IS NOT NULL) = (repeat_kind = 'none')),
    -- The version covers the dates from start_date up to, and excluding, end_date.
    start_date        date NOT NULL,
    end_date          date NOT NULL CHECK (end_date >= start_date),
    -- The date and missed time of the next medication occurrence that the job has to check.
    missed_check_date date,
    missed_check_at   timestamptz CHECK ((missed_check_at IS NULL) = (missed_check_date IS NULL)),
    created_at        timestamptz NOT NULL
);
CREATE INDEX ON task_versions (task_id);
CREATE UNIQUE INDEX ON task_versions (task_id) WHERE is_current;
CREATE INDEX ON task_versions (wearer_id, end_date);
CREATE INDEX ON task_versions (missed_check_at, id) WHERE missed_check_at IS NOT NULL;

CREATE TABLE task_completions (
    wearer_id  uuid NOT NULL,
    date       date NOT NULL,
    task_id    uuid NOT NULL,
    -- A completed occurrence keeps this version, even if an edit before its due time covers the date.
    version_id uuid NOT NULL REFERENCES task_versions ON DELETE CASCADE,
    done_at    timestamptz NOT NULL,
    -- The time as the watch sent it, which identifies a repeated record.
    sent_at    timestamptz NOT NULL,
    PRIMARY KEY (wearer_id, date, task_id)
);
CREATE INDEX ON task_completions (version_id);
