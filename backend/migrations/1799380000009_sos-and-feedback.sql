-- Account deletion nulls user_id, lat and lng. The alert remains as a record about the trip.
CREATE TABLE sos_alerts (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  order_id uuid NOT NULL REFERENCES orders,
  user_id uuid REFERENCES users,
  lat double precision,
  lng double precision,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  handled boolean NOT NULL DEFAULT false,
  -- Null once the operator webhook has acknowledged the alert.
  next_delivery_at timestamptz
);
CREATE INDEX ON sos_alerts (user_id);
CREATE INDEX ON sos_alerts (next_delivery_at) WHERE next_delivery_at IS NOT NULL;

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  app_version text NOT NULL,
  device_model text NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON feedback (user_id);
