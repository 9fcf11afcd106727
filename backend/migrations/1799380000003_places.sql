CREATE TABLE schools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The OpenStreetMap element, such as way/123. It keeps id stable across imports.
  osm_id text NOT NULL UNIQUE,
  name text NOT NULL,
  place jsonb NOT NULL,
  chat_enabled boolean NOT NULL DEFAULT false
);
