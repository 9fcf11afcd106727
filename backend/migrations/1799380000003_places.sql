CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Children, threads and tokens refer to schools, so an import never deletes one.
CREATE TABLE schools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The OpenStreetMap element, such as way/123. It keeps id stable across imports.
  osm_id text NOT NULL UNIQUE,
  name text NOT NULL,
  place jsonb NOT NULL,
  chat_enabled boolean NOT NULL DEFAULT false
);

-- Named places and streets. Every import replaces the rows of this and the following tables.
CREATE TABLE places (
  osm_id text PRIMARY KEY,
  label text NOT NULL,
  alternative_names text[] NOT NULL,
  category text NOT NULL,
  is_school boolean NOT NULL,
  nearby_name text,
  position geometry(Point, 4326) NOT NULL,
  -- The search terms of label and alternative_names, and keyword_terms.
  terms tsvector NOT NULL,
  -- The search terms of the type of place (spbu, pom, bensin).
  keyword_terms text[] NOT NULL,
  -- The search terms of the address, the city and nearby_name.
  address_terms tsvector NOT NULL
);
CREATE INDEX ON places USING gin (terms) WITH (fastupdate = off);
CREATE INDEX ON places USING gist (position) WHERE category <> 'street';

-- The distinct values of places.terms, for typo correction.
CREATE TABLE search_terms (
  term text NOT NULL
);
CREATE INDEX ON search_terms USING gist (term gist_trgm_ops(siglen = 256));

-- The lines and polygons of the map tiles.
CREATE TABLE map_shapes (
  layer text NOT NULL CHECK (layer IN ('roads', 'waterways', 'areas')),
  class text NOT NULL,
  name text,
  min_zoom integer NOT NULL,
  geometry geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX ON map_shapes USING gist (geometry);

-- The ways of the streets in places, for finding the street at a position.
CREATE TABLE street_segments (
  name text NOT NULL,
  terms tsvector NOT NULL,
  geometry geometry(MultiLineString, 4326) NOT NULL
);
CREATE INDEX ON street_segments USING gist (geometry);
