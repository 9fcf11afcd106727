CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE service_areas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  polygon geometry(MultiPolygon, 4326) NOT NULL,
  cash_allowed boolean NOT NULL,
  max_km integer NOT NULL
);
