CREATE TABLE household (
    id uuid PRIMARY KEY,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    inbound_alias text NOT NULL UNIQUE CHECK (inbound_alias ~ '^[a-z0-9]{8}$'),
    time_zone text NOT NULL,
    region text NOT NULL CHECK (region IN ('england_and_wales', 'scotland', 'northern_ireland')),
    -- The subscription state is derived from these three times and the clock.
    trial_ends_at timestamptz NOT NULL,
    subscription_ends_at timestamptz,
    billing_issue_at timestamptz,
    subscription_plan text CHECK (subscription_plan IN ('monthly', 'yearly')),
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX ON household (deleted_at) WHERE deleted_at IS NOT NULL;

-- The latest signed transaction of each subscription. The household's row summarises them.
CREATE TABLE subscription (
    original_transaction_id text PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    plan text CHECK (plan IN ('monthly', 'yearly')),
    expires_at timestamptz NOT NULL,
    billing_issue_at timestamptz,
    signed_at timestamptz NOT NULL
);
CREATE INDEX ON subscription (household_id);

CREATE TABLE member (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    user_id uuid NOT NULL UNIQUE REFERENCES app_user ON DELETE CASCADE,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
    role text NOT NULL CHECK (role IN ('owner', 'adult', 'helper')),
    reminder_offset_days smallint[] NOT NULL
        CHECK (0 <= ALL (reminder_offset_days) AND 14 >= ALL (reminder_offset_days)),
    joined_at timestamptz NOT NULL
);
CREATE INDEX ON member (household_id);
CREATE UNIQUE INDEX ON member (household_id) WHERE role = 'owner';

CREATE TABLE invite (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('adult', 'helper')),
    code text NOT NULL CHECK (char_length(code) = 6),
    expires_at timestamptz NOT NULL,
    accepted_by uuid UNIQUE REFERENCES member ON DELETE CASCADE,
    revoked_at timestamptz
);
CREATE INDEX ON invite (household_id);
CREATE INDEX ON invite (email);

CREATE TABLE school (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
    sender_domains text[] NOT NULL DEFAULT '{}',
    calendar_feed_url text CHECK (char_length(calendar_feed_url) <= 2000),
    feed_last_fetched_at timestamptz,
    feed_status text NOT NULL CHECK (feed_status IN ('none', 'ok', 'error')),
    feed_error text,
    feed_event_count integer,
    is_feed_pending boolean NOT NULL,
    UNIQUE (household_id, id)
);

CREATE TABLE child (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    school_id uuid NOT NULL,
    first_name text NOT NULL CHECK (char_length(first_name) BETWEEN 1 AND 30),
    year_group text CHECK (char_length(year_group) BETWEEN 1 AND 30),
    -- The year in which the school year began that year_group was entered or confirmed in.
    school_year integer NOT NULL,
    class_name text CHECK (char_length(class_name) BETWEEN 1 AND 30),
    colour text NOT NULL CHECK (colour ~ '^#[0-9a-f]{6}$'),
    FOREIGN KEY (household_id, school_id) REFERENCES school (household_id, id)
        DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON child (household_id);
