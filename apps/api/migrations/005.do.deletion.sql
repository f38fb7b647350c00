-- When the person last asked for deletion or kept the account, and whether the ledger knows yet.
ALTER TABLE profile
  ADD deletion_decided_at timestamptz(3),
  ADD ledger_behind boolean NOT NULL DEFAULT false;
CREATE INDEX profile_ledger_behind ON profile (id) WHERE ledger_behind;

-- An account past the point of no return. Its credential is gone; `email` waits for the last mail.
CREATE TABLE erasure (
  profile_id uuid PRIMARY KEY REFERENCES profile ON DELETE CASCADE,
  email text,
  started_at timestamptz(3) NOT NULL,
  failures integer NOT NULL DEFAULT 0
);

-- Tells a restart from a restore. The row counts only while `xmin` equals `written_by`: restoring
-- a dump rewrites it in another transaction, and restoring files empties an unlogged table.
CREATE UNLOGGED TABLE ledger_applied (written_by xid NOT NULL);
INSERT INTO ledger_applied VALUES (pg_current_xact_id()::xid);
