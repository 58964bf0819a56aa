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
CREATE INDEX ON source (sender_address) WHERE sender_address IS NOT NULL;
CREATE INDEX ON source (school_id) WHERE school_id IS NOT NULL;
CREATE INDEX ON source (household_id, received_at, id) WHERE status = 'queued';

CREATE TABLE source_file (
    id uuid PRIMARY KEY,
    source_id uuid NOT NULL REFERENCES source ON DELETE CASCADE,
    position integer NOT NULL,
    name text NOT NULL,
    content_type text NOT NULL,
    byte_count integer NOT NULL CHECK (byte_count BETWEEN 0 AND 10 * 1024 * 1024),
    -- Whether the server is to read the file's text when it processes the source.
    needs_reading boolean NOT NULL,
    error text CHECK (error IN
        ('unsupported', 'password_protected', 'corrupt', 'timed_out', 'too_many_pages', 'too_large')),
    UNIQUE (source_id, position)
);

-- A file's bytes until they are in the object store, in chunks that are numbered from 0.
CREATE TABLE staged_file (
    file_id uuid NOT NULL REFERENCES source_file ON DELETE CASCADE,
    chunk_index integer NOT NULL,
    content bytea NOT NULL,
    PRIMARY KEY (file_id, chunk_index)
);
-- Images and PDFs are already compressed.
ALTER TABLE staged_file ALTER content SET STORAGE EXTERNAL;

-- Files whose objects are still to be deleted. The trigger also sees a household's cascade.
CREATE TABLE deleted_file (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    file_id uuid NOT NULL
);

CREATE FUNCTION list_deleted_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_file (file_id) SELECT id FROM deleted_rows;
    RETURN NULL;
END $$;

CREATE TRIGGER list_deleted_files AFTER DELETE ON source_file
    REFERENCING OLD TABLE AS deleted_rows
    FOR EACH STATEMENT EXECUTE FUNCTION list_deleted_files();
