CREATE TABLE tiles (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Identifies the map data and the style that the image was rendered from.
  map_revision text NOT NULL,
  z integer NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  image bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (map_revision, z, x, y)
);

CREATE TABLE thumbnails (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('route', 'track', 'place')),
  subject_id uuid NOT NULL,
  -- Identifies the subject's content and the map revision.
  revision text NOT NULL,
  image bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, subject_type, subject_id)
);

CREATE TABLE offline_packs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL UNIQUE REFERENCES routes ON DELETE CASCADE,
  route_version integer NOT NULL CHECK (route_version >= 0),
  -- A draft's line changes without a new version number.
  route_outline text NOT NULL,
  map_revision text NOT NULL,
  buffer_m integer NOT NULL CHECK (buffer_m > 0),
  status text NOT NULL DEFAULT 'queued'
    CHECK (status IN ('queued', 'downloading', 'ready', 'error')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE offline_pack_tiles (
  pack_id uuid NOT NULL REFERENCES offline_packs ON DELETE CASCADE,
  tile_index integer NOT NULL CHECK (tile_index >= 0),
  z integer NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  -- Null until the tile is rendered. The reference keeps the image through later imports.
  tile_id bigint REFERENCES tiles,
  size_bytes integer CHECK ((size_bytes IS NULL) = (tile_id IS NULL)),
  PRIMARY KEY (pack_id, tile_index)
);
CREATE INDEX ON offline_pack_tiles (tile_id) WHERE tile_id IS NOT NULL;

CREATE FUNCTION delete_offline_pack_of_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM offline_packs WHERE route_id = NEW.id;
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_offline_pack AFTER UPDATE OF deleted_at ON routes
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION delete_offline_pack_of_route();
