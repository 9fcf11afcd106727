CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE service_areas (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The order in service-areas.geojson. Where areas overlap, the first one applies.
  sequence_number integer GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  polygon geometry(MultiPolygon, 4326) NOT NULL,
  cash_allowed boolean NOT NULL,
  max_km integer NOT NULL
);

-- One row, which identifies the input of the last successful import.
CREATE TABLE map_import (
  content_hash text PRIMARY KEY
);
