CREATE TABLE question (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES member ON DELETE CASCADE,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    answer text NOT NULL,
    cited_source_ids uuid[] NOT NULL,
    asked_at timestamptz NOT NULL
);
CREATE INDEX ON question (member_id, asked_at);
CREATE INDEX ON question (household_id);
