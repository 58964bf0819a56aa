CREATE TABLE app_user (
    id uuid PRIMARY KEY,
    -- The name that an identity provider supplied, offered as the display name.
    suggested_name text,
    created_at timestamptz NOT NULL
);

CREATE TABLE user_identity (
    provider text NOT NULL CHECK (provider IN ('apple', 'google')),
    subject text NOT NULL,
    user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
    PRIMARY KEY (provider, subject)
);
CREATE INDEX ON user_identity (user_id);

CREATE TABLE apple_token (
    subject text PRIMARY KEY,
    -- NULL from the account's deletion until Apple has revoked the token.
    user_id uuid REFERENCES app_user ON DELETE SET NULL,
    client_id text NOT NULL,
    refresh_token text NOT NULL
);
CREATE INDEX ON apple_token (user_id);

-- Verified addresses only. Each one signs its user in and may forward mail.
CREATE TABLE user_email (
    email text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
    is_primary boolean NOT NULL,
    verified_at timestamptz NOT NULL
);
CREATE INDEX ON user_email (user_id);
CREATE UNIQUE INDEX ON user_email (user_id) WHERE is_primary;

CREATE TABLE email_code (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    -- The user who is adding the address. NULL for a sign-in code.
    user_id uuid REFERENCES app_user ON DELETE CASCADE,
    -- NULL until the job that mails the code has generated it.
    code_hash bytea,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_code (email);
CREATE INDEX ON email_code (user_id) WHERE user_id IS NOT NULL;

-- One sign-in on one device: a chain of refresh tokens.
CREATE TABLE session (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
    last_used_token_hash bytea,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON session (user_id);

CREATE TABLE refresh_token (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES session ON DELETE CASCADE,
    parent_token_hash bytea,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_token (session_id);

CREATE TABLE rate_limit (
    key_hash bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
