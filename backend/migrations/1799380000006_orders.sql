-- Account deletion nulls user_id, quote_id, pickup, dropoff, route_polyline and via_roads.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid REFERENCES users,
  -- No foreign key: expired quotes are deleted.
  quote_id uuid UNIQUE,
  service text NOT NULL CHECK (service IN ('ride', 'delivery', 'school_depart', 'school_return')),
  child_id uuid REFERENCES children ON DELETE SET NULL,
  pickup jsonb,
  dropoff jsonb,
  item jsonb,
  route_meters integer NOT NULL,
  route_polyline text,
  duration_seconds integer NOT NULL,
  via_roads text[],
  tariff jsonb NOT NULL,
  base_fare integer NOT NULL,
  distance_fare integer NOT NULL,
  trip_fare integer NOT NULL,
  app_fee integer NOT NULL,
  rounding integer NOT NULL,
  total integer NOT NULL,
  pay_method text NOT NULL CHECK (pay_method IN ('qris', 'cash')),
  pay_status text NOT NULL
    CHECK (pay_status IN ('pending', 'paid', 'failed', 'refunded', 'cash_due')),
  status text NOT NULL CHECK (status IN (
    'awaiting_payment', 'searching', 'accepted', 'picked_up', 'completed', 'cancelled', 'no_partner'
  )),
  deadline_at timestamptz,
  partner_id uuid REFERENCES partners,
  share_token text UNIQUE,
  completed_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (base_fare + distance_fare = trip_fare),
  CHECK (trip_fare + app_fee + rounding = total)
);
CREATE INDEX ON orders (user_id, sequence_number);
CREATE INDEX ON orders (user_id)
  WHERE status IN ('awaiting_payment', 'searching', 'accepted', 'picked_up');
CREATE INDEX ON orders (user_id, completed_at) WHERE completed_at IS NOT NULL;
CREATE INDEX ON orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX ON orders (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX ON orders (partner_id) WHERE status IN ('accepted', 'picked_up');

CREATE TABLE status_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  status text NOT NULL,
  at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  UNIQUE (order_id, status)
);

CREATE TABLE ratings (
  order_id uuid PRIMARY KEY REFERENCES orders,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL
);
