CREATE TABLE profile (
  id uuid PRIMARY KEY,
  auth_subject text NOT NULL UNIQUE,
  display_name text,
  handle text UNIQUE,
  invite_code text NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  trial_ends_at timestamptz(3) NOT NULL,
  pro_expires_at timestamptz(3),
  pro_until timestamptz(3) NOT NULL
    GENERATED ALWAYS AS (greatest(trial_ends_at, pro_expires_at)) STORED,
  deletion_requested_at timestamptz(3),
  alert_shared boolean NOT NULL DEFAULT true,
  alert_comment boolean NOT NULL DEFAULT true,
  alert_rating boolean NOT NULL DEFAULT true
);
CREATE INDEX profile_leaving ON profile (id) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE credential (
  profile_id uuid PRIMARY KEY REFERENCES profile ON DELETE CASCADE,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  email_confirmed_at timestamptz(3),
  terms_accepted_at timestamptz(3) NOT NULL
);

CREATE TABLE session (
  token_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON session (profile_id);

-- Tokens that a deletion request ended. Tied to no one.
CREATE TABLE ended_session (
  token_hash text PRIMARY KEY,
  erases_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE one_time_code (
  code_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('sign-in', 'confirm-email', 'reset-password')),
  challenge text,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON one_time_code (profile_id);

CREATE TABLE device_token (
  token_hash text PRIMARY KEY,
  token text NOT NULL,
  user_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  session_hash text NOT NULL REFERENCES session ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON device_token (user_id);
CREATE INDEX ON device_token (session_hash);

-- Throttles that all instances share. `subject` and `origin` are hashes.
CREATE TABLE attempt (
  subject text NOT NULL,
  purpose text NOT NULL,
  origin text NOT NULL,
  count integer NOT NULL,
  resets_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject, purpose, origin)
);

-- A row lives until its mail is sent, so the job queue never holds an address.
CREATE TABLE outgoing_mail (
  id uuid PRIMARY KEY,
  profile_id uuid REFERENCES profile ON DELETE CASCADE,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  next_attempt_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
