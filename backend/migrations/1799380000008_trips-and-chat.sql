CREATE TABLE partner_locations (
  order_id uuid PRIMARY KEY REFERENCES orders,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading double precision NOT NULL,
  eta_seconds integer,
  -- The last route requested from the partner's position, along which eta_seconds is measured.
  eta_route json,
  at timestamptz NOT NULL
);

CREATE TABLE proof_photos (
  order_id uuid PRIMARY KEY REFERENCES orders,
  jpeg bytea NOT NULL
);

-- A thread is either with the partner of an order or with a school about a child.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  order_id uuid UNIQUE REFERENCES orders,
  child_id uuid REFERENCES children ON DELETE CASCADE,
  school_id uuid REFERENCES schools,
  customer_unread_count integer NOT NULL DEFAULT 0,
  UNIQUE (child_id, school_id),
  CHECK ((order_id IS NULL) = (child_id IS NOT NULL)),
  CHECK ((child_id IS NULL) = (school_id IS NULL))
);
CREATE INDEX ON threads (user_id);
CREATE INDEX ON threads (school_id) WHERE school_id IS NOT NULL;

CREATE TABLE messages (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  sender_role text NOT NULL CHECK (sender_role IN ('customer', 'partner', 'school')),
  text text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (thread_id, id)
);
CREATE INDEX ON messages (thread_id, sequence_number);

-- Tells every server instance to close the sockets of a signed-out or revoked token.
CREATE FUNCTION notify_token_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('token_revocations', to_json(encode(OLD.token_hash, 'hex'))::text);
  RETURN NULL;
END $$;
CREATE TRIGGER notify_token_revocation AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_token_revocation();
CREATE TRIGGER notify_token_revocation AFTER DELETE ON api_tokens
  FOR EACH ROW EXECUTE FUNCTION notify_token_revocation();
