CREATE TABLE children (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  nickname text NOT NULL,
  grade text NOT NULL,
  school_id uuid NOT NULL REFERENCES schools,
  student_id text,
  home_place jsonb,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON children (user_id);

CREATE TABLE partners (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  plate text NOT NULL,
  rating_count integer NOT NULL DEFAULT 0,
  star_total integer NOT NULL DEFAULT 0
);

CREATE TABLE api_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('partner', 'school', 'operator')),
  label text NOT NULL,
  partner_id uuid REFERENCES partners,
  school_id uuid REFERENCES schools,
  CHECK ((role = 'partner') = (partner_id IS NOT NULL)),
  CHECK ((role = 'school') = (school_id IS NOT NULL))
);
