-- Formats like Date.prototype.toISOString, so that a row can be sent as an API response.
CREATE FUNCTION to_iso_timestamp(value timestamptz) RETURNS text
  LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  name text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE saved_addresses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  place jsonb NOT NULL,
  use_count integer NOT NULL DEFAULT 0,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON saved_addresses (user_id);

CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  phone text NOT NULL,
  relation text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (user_id, phone)
);

-- One row for each number that is signing in. Both hashes are HMACs keyed with SIGN_IN_SECRET.
CREATE TABLE sign_in_challenges (
  phone_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz,
  resend_at timestamptz,
  wrong_code_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  requested_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
