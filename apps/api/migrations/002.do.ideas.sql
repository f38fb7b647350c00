CREATE TABLE idea_group (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (owner_id, name_key)
);

CREATE TABLE idea (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  title text NOT NULL,
  type text NOT NULL CHECK (type IN ('note', 'photo', 'voice')),
  body text,
  caption text,
  search_text text NOT NULL,
  media_key text,
  media_duration_sec integer,
  group_id uuid REFERENCES idea_group ON DELETE SET NULL,
  hearted boolean NOT NULL DEFAULT false,
  archived boolean NOT NULL DEFAULT false,
  rating_avg numeric(3, 2),
  rating_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  share_count integer NOT NULL DEFAULT 0,
  revision integer NOT NULL DEFAULT 1,
  feed_position bigint NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON idea (owner_id, created_at, id);
CREATE INDEX ON idea (owner_id, feed_position, id);
CREATE INDEX ON idea (group_id) WHERE group_id IS NOT NULL;

CREATE TABLE deleted_idea (
  owner_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  id uuid NOT NULL,
  feed_position bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (owner_id, id)
);
CREATE INDEX ON deleted_idea (owner_id, feed_position, id);

CREATE TABLE applied_edit (
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  op_id uuid NOT NULL,
  PRIMARY KEY (idea_id, op_id)
);

CREATE TABLE idea_feed (
  owner_id uuid PRIMARY KEY REFERENCES profile ON DELETE CASCADE,
  position bigint NOT NULL
);

-- Stamps every change with the owner's next position. The counter's row stays locked until
-- commit, so positions become visible in order. One transaction takes one position.
CREATE FUNCTION stamp_feed_position() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO idea_feed AS feed VALUES (NEW.owner_id, 1)
  ON CONFLICT (owner_id) DO UPDATE SET position = feed.position + 1
    WHERE NOT feed.xmin = pg_current_xact_id()::xid
  RETURNING position INTO NEW.feed_position;
  IF NOT FOUND THEN
    SELECT position INTO NEW.feed_position FROM idea_feed WHERE owner_id = NEW.owner_id;
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON idea
  FOR EACH ROW EXECUTE FUNCTION stamp_feed_position();
CREATE TRIGGER stamp BEFORE INSERT ON deleted_idea
  FOR EACH ROW EXECUTE FUNCTION stamp_feed_position();

-- Written before its file. `discard_after` is null while an idea holds the file, in the future
-- during the upload, and in the past once the sweep may remove it. The owner has no foreign key,
-- because the record must outlive everything else until the file is gone.
CREATE TABLE media_file (
  key text PRIMARY KEY,
  owner_id uuid NOT NULL,
  idea_id uuid REFERENCES idea ON DELETE SET NULL,
  content_type text NOT NULL,
  bytes integer NOT NULL,
  upload_hash text NOT NULL,
  discard_after timestamptz(3)
);
CREATE INDEX ON media_file (owner_id);
CREATE INDEX ON media_file (idea_id);
CREATE INDEX ON media_file (discard_after) WHERE discard_after IS NOT NULL;
