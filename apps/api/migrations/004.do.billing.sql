CREATE TABLE store_purchase (
  store text NOT NULL CHECK (store IN ('local', 'apple', 'google')),
  transaction_id text NOT NULL,
  profile_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (store, transaction_id)
);
CREATE INDEX ON store_purchase (profile_id);
