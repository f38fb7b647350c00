CREATE TABLE friendship (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz(3) NOT NULL,
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendship_pair
  ON friendship (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX ON friendship (requester_id);
CREATE INDEX ON friendship (addressee_id);

CREATE TABLE block (
  blocker_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON block (blocked_id);

-- A share that is not removed is active or paused by its owner's plan, which is never stored.
CREATE TABLE share (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  removed boolean NOT NULL DEFAULT false,
  opened boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (idea_id, recipient_id)
);
CREATE INDEX ON share (recipient_id, created_at, idea_id);

-- Whom each owner picked last time.
CREATE TABLE last_recipient (
  owner_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  PRIMARY KEY (owner_id, recipient_id)
);
CREATE INDEX ON last_recipient (recipient_id);

CREATE TABLE recipient_placement (
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  group_id uuid NOT NULL REFERENCES idea_group ON DELETE CASCADE,
  PRIMARY KEY (user_id, idea_id)
);
CREATE INDEX ON recipient_placement (idea_id);
CREATE INDEX ON recipient_placement (group_id);

CREATE TABLE rating (
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  rater_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  idea_revision integer NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (idea_id, rater_id)
);
CREATE INDEX ON rating (rater_id);

-- A removed comment has no text. A thread is ordered by its first comment's position.
CREATE TABLE comment (
  id uuid PRIMARY KEY,
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  author_id uuid REFERENCES profile ON DELETE SET NULL,
  text text,
  parent_id uuid,
  position bigint GENERATED ALWAYS AS IDENTITY,
  parent_position bigint,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (idea_id, id),
  FOREIGN KEY (idea_id, parent_id) REFERENCES comment (idea_id, id),
  CHECK (author_id IS NOT NULL OR text IS NULL)
);
CREATE INDEX comment_thread ON comment (idea_id, coalesce(parent_position, position), position);
CREATE INDEX ON comment (author_id, idea_id);
CREATE INDEX ON comment (parent_id) WHERE parent_id IS NOT NULL;

CREATE TABLE notification (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('rating', 'comment', 'shared')),
  idea_id uuid NOT NULL REFERENCES idea ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  comment_id uuid REFERENCES comment ON DELETE CASCADE,
  stars integer,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON notification (user_id, created_at, id);
CREATE INDEX notification_unread ON notification (user_id) WHERE NOT read;
CREATE INDEX ON notification (idea_id, user_id);
CREATE INDEX ON notification (actor_id);
CREATE INDEX ON notification (comment_id) WHERE comment_id IS NOT NULL;

-- A report points at content and holds no copy of it.
CREATE TABLE report (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES profile ON DELETE SET NULL,
  subject_id uuid REFERENCES profile ON DELETE SET NULL,
  idea_id uuid REFERENCES idea ON DELETE SET NULL,
  comment_id uuid REFERENCES comment ON DELETE SET NULL,
  reason text NOT NULL,
  note text,
  resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON report (reporter_id);
CREATE INDEX ON report (subject_id);
CREATE INDEX ON report (idea_id);
CREATE INDEX ON report (comment_id);
