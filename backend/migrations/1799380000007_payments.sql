-- The one QR that the customer was given for an order.
CREATE TABLE payments (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  acquirer_reference text NOT NULL,
  amount integer NOT NULL,
  qr_content text NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Null once the QR is paid or can no longer be paid.
  next_query_at timestamptz,
  is_queried_after_expiry boolean NOT NULL DEFAULT false
);
CREATE INDEX ON payments (next_query_at) WHERE next_query_at IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  attempt_count integer NOT NULL DEFAULT 0,
  last_error text,
  next_attempt_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  settled_at timestamptz
);
CREATE INDEX ON refunds (next_attempt_at) WHERE settled_at IS NULL;
