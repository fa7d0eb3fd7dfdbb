CREATE TABLE places (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  note text NOT NULL CHECK (char_length(note) <= 1000),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON places (owner_id, id);
