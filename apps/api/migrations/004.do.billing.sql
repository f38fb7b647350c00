CREATE TABLE store_purchase (
  store text NOT NULL CHECK (store IN ('local', 'apple', 'google')),
  -- Apple's original transaction id, Google's purchase token, or a local receipt's hash.
  transaction_id text NOT NULL,
  profile_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  -- The store's last word, and when it was asked.
  standing text NOT NULL DEFAULT 'last-period'
    CHECK (standing IN ('renewing', 'last-period', 'suspended', 'ended')),
  expires_at timestamptz(3) NOT NULL,
  heard_at timestamptz(3),
  -- Set while Pro outlasts expires_at, because a renewal is expected.
  extended_until timestamptz(3),
  check_after timestamptz(3),
  PRIMARY KEY (store, transaction_id)
);
CREATE INDEX ON store_purchase (profile_id);
CREATE INDEX ON store_purchase (check_after) WHERE check_after IS NOT NULL;
