CREATE TABLE question (
    id uuid PRIMARY KEY,
    household_id uuid NOT NULL REFERENCES household ON DELETE CASCADE,
    member_id uuid NOT NULL REFERENCES member ON DELETE CASCADE,
    text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 500),
    -- The answer without its quotations. NULL once a source that it cited has been deleted.
    answer text,
    asked_at timestamptz NOT NULL
);
CREATE INDEX ON question (member_id, asked_at);
CREATE INDEX ON question (household_id);

CREATE TABLE question_citation (
    question_id uuid NOT NULL REFERENCES question ON DELETE CASCADE,
    position integer NOT NULL,
    source_id uuid NOT NULL REFERENCES source ON DELETE CASCADE,
    quotation text,
    -- UTF-16 offsets into the source's text.
    start_offset integer,
    end_offset integer,
    -- Without offsets, the evidence of this item is highlighted. A feed's text changes with each fetch.
    plan_item_id uuid,
    PRIMARY KEY (question_id, position)
);
CREATE INDEX ON question_citation (source_id);

-- An answer repeats what its sources say, so it is erased with any one of them.
CREATE FUNCTION erase_answers() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE question SET answer = NULL WHERE id IN (SELECT question_id FROM deleted_rows);
    RETURN NULL;
END $$;

CREATE TRIGGER erase_answers AFTER DELETE ON question_citation
    REFERENCING OLD TABLE AS deleted_rows
    FOR EACH STATEMENT EXECUTE FUNCTION erase_answers();

-- The stemmed words by which Ask finds an older letter. A tsvector holds at most 1 MB.
ALTER TABLE source ADD COLUMN search_words tsvector NOT NULL GENERATED ALWAYS AS
    (strip(to_tsvector('english', coalesce(subject, '') || ' ' || left(body_text, 50000)))) STORED;
