CREATE TABLE routes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  track_id uuid REFERENCES tracks ON DELETE SET NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  status text NOT NULL CHECK (status IN ('draft', 'converting', 'ready', 'failed')),
  roadbook_only boolean NOT NULL,
  -- Version 0 is the draft: the track's line without notes.
  version integer NOT NULL CHECK (version >= 0),
  content_id uuid NOT NULL DEFAULT gen_random_uuid(),
  source_share_id uuid,
  junctions_only boolean NOT NULL DEFAULT false,
  -- The requested conversion. A job with another id has been superseded.
  conversion_id uuid CHECK ((conversion_id IS NOT NULL) = (status = 'converting')),
  conversion_step text,
  has_conversion_failed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- A deleted row is kept for a limited time, because a later edit from another phone restores it.
  deleted_at timestamptz
);
CREATE INDEX ON routes (owner_id, id);
CREATE INDEX ON routes (track_id);
CREATE INDEX ON routes (source_share_id) WHERE source_share_id IS NOT NULL;
CREATE INDEX ON routes (conversion_id) WHERE conversion_id IS NOT NULL;
CREATE INDEX ON routes (deleted_at) WHERE deleted_at IS NOT NULL;

-- The rider's waypoints and speed zones are input to a conversion, so they belong to no version.
CREATE TABLE waypoints (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) <= 100),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  dist_m double precision NOT NULL CHECK (dist_m >= 0),
  radius_m integer NOT NULL CHECK (radius_m > 0),
  mandatory boolean NOT NULL,
  PRIMARY KEY (route_id, id)
);

CREATE TABLE speed_zones (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  id uuid NOT NULL,
  start_dist_m double precision NOT NULL CHECK (start_dist_m >= 0),
  end_dist_m double precision NOT NULL CHECK (end_dist_m > start_dist_m),
  limit_kmh integer NOT NULL CHECK (limit_kmh > 0),
  start_position json,
  end_position json,
  PRIMARY KEY (route_id, id)
);

CREATE TABLE route_versions (
  route_id uuid NOT NULL REFERENCES routes ON DELETE CASCADE,
  version integer NOT NULL CHECK (version >= 0),
  geometry json NOT NULL,
  segments json NOT NULL,
  waypoints json NOT NULL,
  speed_zones json NOT NULL,
  access_warnings json NOT NULL,
  detached_items jsonb NOT NULL,
  distance_m double precision NOT NULL CHECK (distance_m >= 0),
  offroad_pct double precision,
  climb_m double precision,
  surface_distances_m json NOT NULL,
  outline text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (route_id, version)
);

CREATE TABLE roadbook_notes (
  route_id uuid NOT NULL,
  version integer NOT NULL,
  id uuid NOT NULL,
  -- Orders notes that have the same distance.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  total_dist_m double precision NOT NULL CHECK (total_dist_m >= 0),
  turn_angle_deg smallint NOT NULL CHECK (turn_angle_deg BETWEEN -180 AND 180),
  cap_deg smallint CHECK (cap_deg BETWEEN 0 AND 359),
  icons text[] NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 120),
  edited boolean NOT NULL,
  danger_level smallint NOT NULL CHECK (danger_level BETWEEN 0 AND 3),
  position json,
  maneuvers json NOT NULL,
  tulip json,
  imported json,
  PRIMARY KEY (route_id, version, id),
  FOREIGN KEY (route_id, version) REFERENCES route_versions ON DELETE CASCADE
);
