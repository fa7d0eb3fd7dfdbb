CREATE TABLE tracks (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  source text NOT NULL CHECK (source IN ('gpx', 'openrally', 'drawn', 'recorded')),
  -- No foreign key: a copy stays a copy after its share has ended.
  source_share_id uuid,
  content_id uuid NOT NULL,
  points json NOT NULL,
  legs json,
  point_count integer NOT NULL CHECK (point_count >= 2),
  distance_m double precision NOT NULL CHECK (distance_m >= 0),
  outline text NOT NULL,
  created_at timestamptz NOT NULL,
  -- A deleted row is kept for a limited time, because a later edit from another phone restores it.
  deleted_at timestamptz
);
CREATE INDEX ON tracks (owner_id, id);
CREATE INDEX ON tracks (source_share_id) WHERE source_share_id IS NOT NULL;
CREATE INDEX ON tracks (deleted_at) WHERE deleted_at IS NOT NULL;
