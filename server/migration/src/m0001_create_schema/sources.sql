CREATE TABLE source (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    member_id uuid REFERENCES member ON DELETE SET NULL,
    school_id uuid REFERENCES school ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('email', 'photo', 'feed', 'text')),
    status text NOT NULL CHECK (status IN ('queued', 'processing', 'done', 'failed', 'empty')),
    error text,
    sender_address text,
    subject text,
    body_text text NOT NULL,
    original_sender text,
    original_date date,
    -- SHA-256 of an email's Message-ID and body, which identifies a redelivery.
    delivery_hash bytea,
    received_at timestamptz NOT NULL,
    UNIQUE (household_id, delivery_hash)
);
CREATE INDEX ON source (household_id, received_at DESC, id DESC);
CREATE INDEX ON source (member_id);
CREATE INDEX ON source (school_id) WHERE school_id IS NOT NULL;
