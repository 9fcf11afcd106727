CREATE TABLE quotes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  -- The Quote exactly as the customer received it, tariff included.
  content json NOT NULL
);
CREATE INDEX ON quotes (user_id);
CREATE INDEX ON quotes (expires_at);
