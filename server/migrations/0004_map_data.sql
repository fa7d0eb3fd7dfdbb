-- The import-osm command replaces this schema as a whole, with tables that copy these definitions.
CREATE SCHEMA osm;

CREATE TABLE osm.ways (
  way_id bigint NOT NULL,
  highway text NOT NULL,
  surface text NOT NULL CHECK (surface IN ('paved', 'track', 'trail')),
  name text,
  ref text,
  -- 1: only in node order. -1: only against it. 0: both directions.
  oneway smallint NOT NULL,
  motor_access text NOT NULL CHECK (motor_access IN ('allowed', 'private', 'no_motor_vehicles')),
  is_roundabout boolean NOT NULL,
  is_bridge boolean NOT NULL,
  is_tunnel boolean NOT NULL,
  is_ford boolean NOT NULL,
  -- One node id for each point of geom.
  node_ids bigint[] NOT NULL,
  geom geometry(LineString, 4326) NOT NULL
);
CREATE INDEX ON osm.ways (way_id);
CREATE INDEX ON osm.ways USING gist (geom);

CREATE TABLE osm.landmarks (
  kind text NOT NULL
    CHECK (kind IN ('ford', 'gate', 'cattle_grid', 'level_crossing', 'fuel', 'village')),
  name text,
  geom geometry(Point, 4326) NOT NULL
);
CREATE INDEX ON osm.landmarks USING gist (geom);

-- Where road data exists. An unmatched position is off-piste inside it and unknown outside it.
CREATE TABLE osm.coverage (
  geom geometry(Polygon, 4326) NOT NULL
);
CREATE INDEX ON osm.coverage USING gist (geom);

-- The countries, states and provinces whose whole border is in the imported files.
CREATE TABLE osm.boundaries (
  is_country boolean NOT NULL,
  geom geometry(MultiPolygon, 4326) NOT NULL
);

-- The areas and lines that map images show, from min_zoom on.
CREATE TABLE osm.features (
  kind text NOT NULL,
  min_zoom smallint NOT NULL,
  geom geometry(Geometry, 3857) NOT NULL
);
CREATE INDEX ON osm.features USING gist (geom);
CREATE INDEX ON osm.features USING gist (geom) WHERE min_zoom <= 12;
CREATE INDEX ON osm.features USING gist (geom) WHERE min_zoom <= 9;

CREATE TABLE osm.labels (
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  text text NOT NULL,
  -- Clockwise rotation of the text.
  angle_deg real NOT NULL DEFAULT 0,
  min_zoom smallint NOT NULL,
  geom geometry(Point, 3857) NOT NULL
);
CREATE INDEX ON osm.labels USING gist (geom);
CREATE INDEX ON osm.labels USING gist (geom) WHERE min_zoom <= 9;

-- One row after the first import. Cached images carry its id, so an import invalidates them.
CREATE TABLE osm.dataset (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  imported_at timestamptz NOT NULL DEFAULT now()
);
