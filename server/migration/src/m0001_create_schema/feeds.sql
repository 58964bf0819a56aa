-- One row for each school that has a calendar_feed_url.
CREATE TABLE feed (
    school_id uuid PRIMARY KEY REFERENCES school ON DELETE CASCADE,
    source_id uuid UNIQUE REFERENCES source ON DELETE SET NULL,
    etag text,
    last_modified text,
    imported_at timestamptz,
    has_events boolean NOT NULL,
    next_fetch_at timestamptz NOT NULL,
    failure_count integer NOT NULL,
    empty_count integer NOT NULL
);
CREATE INDEX ON feed (next_fetch_at);

-- What a feed last said of a plan item.
CREATE TABLE feed_entry (
    plan_item_id uuid PRIMARY KEY REFERENCES plan_item ON DELETE CASCADE,
    school_id uuid NOT NULL REFERENCES feed ON DELETE CASCADE,
    occurrence_key text NOT NULL,
    title text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    start_time time,
    end_time time,
    notes text,
    location text,
    child_ids uuid[] NOT NULL,
    is_cancelled boolean NOT NULL
);
CREATE INDEX ON feed_entry (school_id);
