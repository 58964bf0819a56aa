CREATE TABLE reminder (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    plan_item_id uuid NOT NULL REFERENCES plan_item ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES member ON DELETE CASCADE,
    offset_minutes integer NOT NULL CHECK (offset_minutes BETWEEN 0 AND 14 * 24 * 60),
    fire_at timestamptz NOT NULL,
    sent boolean NOT NULL DEFAULT false,
    -- Equal to fire_at until a push fails.
    next_attempt_at timestamptz NOT NULL,
    failure_count integer NOT NULL DEFAULT 0,
    -- The devices that missed the last attempt. NULL before the first.
    retry_tokens text[],
    UNIQUE (plan_item_id, member_id, fire_at)
);
CREATE INDEX ON reminder (member_id, fire_at);
CREATE INDEX ON reminder (next_attempt_at, member_id) WHERE NOT sent;

CREATE TABLE device (
    token text PRIMARY KEY,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
    registered_at timestamptz NOT NULL
);
CREATE INDEX ON device (user_id);
CREATE INDEX ON device (session_id);
