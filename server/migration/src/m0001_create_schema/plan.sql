CREATE TABLE plan_item (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    item_type text NOT NULL CHECK (item_type IN ('event', 'deadline', 'todo')),
    title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
    start_at timestamptz,
    end_at timestamptz CHECK (end_at >= start_at),
    all_day boolean NOT NULL,
    due_at timestamptz,
    child_ids uuid[] NOT NULL,
    school_id uuid REFERENCES school ON DELETE SET NULL,
    notes text CHECK (char_length(notes) <= 2000),
    location text CHECK (char_length(location) <= 200),
    amount_pence integer CHECK (amount_pence >= 0),
    confidence double precision NOT NULL CHECK (confidence BETWEEN 0 AND 1),
    review jsonb,
    external_uid text,
    series_id uuid,
    assignee_id uuid REFERENCES member ON DELETE SET NULL,
    -- Member id to that member's own reminder offsets for this item.
    reminder_offsets jsonb NOT NULL,

    -- A copy of the item's newest row in plan_item_source.
    source_id uuid REFERENCES source ON DELETE SET NULL,
    evidence jsonb,

    -- A row with these two set is a proposal to change another item.
    proposal_kind text CHECK (proposal_kind IN ('move', 'cancel')),
    proposal_target_id uuid REFERENCES plan_item ON DELETE CASCADE,
    has_open_proposal boolean NOT NULL,

    -- What the duplicate rule compares. A member's edit never changes these.
    extracted_type text NOT NULL,
    extracted_title text NOT NULL,
    extracted_date date,
    extracted_time time,
    extracted_school_id uuid,
    extracted_child_ids uuid[] NOT NULL,

    -- Field name to the time and id of its last edit by a member.
    field_edits jsonb NOT NULL,

    confirmed_at timestamptz,
    done_at timestamptz,
    done_by uuid REFERENCES member ON DELETE SET NULL,
    cancelled_at timestamptz,
    deleted_at timestamptz,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    updated_by uuid REFERENCES member ON DELETE SET NULL,

    -- The latest start of a plan that still lists the item. Its index keeps past years out of the scan.
    listed_until timestamptz GENERATED ALWAYS AS (CASE
        WHEN deleted_at IS NOT NULL THEN NULL
        -- Still to be done, or needs review.
        WHEN done_at IS NULL AND cancelled_at IS NULL
            AND (item_type <> 'event' OR confirmed_at IS NULL OR start_at IS NULL) THEN 'infinity'
        ELSE greatest(
            start_at,
            due_at,
            -- end_at is exclusive. Arithmetic is immutable only in a fixed time zone.
            (end_at AT TIME ZONE 'UTC' - interval '1 microsecond') AT TIME ZONE 'UTC',
            -- A to-do with no date ends when it is ticked.
            CASE WHEN start_at IS NULL AND due_at IS NULL THEN done_at END)
    END) STORED,
    CHECK ((proposal_kind IS NULL) = (proposal_target_id IS NULL))
);
CREATE INDEX ON plan_item (household_id, extracted_date);
CREATE INDEX ON plan_item (household_id, listed_until);
CREATE INDEX ON plan_item (source_id);
CREATE INDEX ON plan_item (school_id);
CREATE INDEX ON plan_item (proposal_target_id) WHERE proposal_target_id IS NOT NULL;
CREATE INDEX ON plan_item (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON plan_item (done_by) WHERE done_by IS NOT NULL;
CREATE INDEX ON plan_item (updated_by) WHERE updated_by IS NOT NULL;

CREATE TABLE plan_item_source (
    plan_item_id uuid NOT NULL REFERENCES plan_item ON DELETE CASCADE,
    source_id uuid NOT NULL REFERENCES source ON DELETE CASCADE,
    evidence jsonb,
    PRIMARY KEY (plan_item_id, source_id)
);
CREATE INDEX ON plan_item_source (source_id);

-- The edits that were applied, so that a retry changes nothing.
CREATE TABLE plan_item_edit (
    plan_item_id uuid NOT NULL REFERENCES plan_item ON DELETE CASCADE,
    edit_id uuid NOT NULL,
    PRIMARY KEY (plan_item_id, edit_id)
);
