CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- unaccent is only STABLE, because its rules file can change. A generated column requires IMMUTABLE.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, value));

-- Returns the LIKE pattern of one search term. The trigram index finds a term of one or two letters
-- only at the start of a word. Wildcards are escaped last, because unaccent can produce them.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE WHEN normalize_search_text(term) ~ '^[a-z0-9]{1,2}$' THEN '% ' ELSE '%' END
  || regexp_replace(normalize_search_text(term), '[\\%_]', '\\\&', 'g') || '%';

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('track', 'place')),
  track_id uuid REFERENCES tracks ON DELETE CASCADE,
  route_id uuid REFERENCES routes ON DELETE CASCADE,
  place_id uuid REFERENCES places ON DELETE CASCADE CHECK ((place_id IS NOT NULL) = (kind = 'place')),
  target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(track_id, route_id, place_id)) STORED,
  visibility text NOT NULL CHECK (visibility IN ('private', 'group', 'public')),
  group_id uuid CHECK ((group_id IS NOT NULL) = (visibility = 'group')),
  capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 500),
  content_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- Copied from the target, so that Explore filters and orders on the indexes of one table.
  name text NOT NULL,
  note text NOT NULL,
  lat double precision,
  lon double precision CHECK ((lon IS NULL) = (lat IS NULL)),
  position geography GENERATED ALWAYS AS (ST_MakePoint(lon, lat)::geography) STORED,
  search_text text GENERATED ALWAYS AS (normalize_search_text(' ' || name || ' ' || note)) STORED,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE NULLS NOT DISTINCT (target_id, visibility, group_id),
  -- A share to a group ends with its owner's membership.
  FOREIGN KEY (group_id, owner_id) REFERENCES group_members (group_id, user_id) ON DELETE CASCADE
);
CREATE INDEX ON shares (owner_id, id);
CREATE INDEX ON shares (track_id) WHERE track_id IS NOT NULL;
CREATE INDEX ON shares (route_id) WHERE route_id IS NOT NULL;
CREATE INDEX ON shares (place_id) WHERE place_id IS NOT NULL;
CREATE INDEX ON shares (group_id, owner_id) WHERE group_id IS NOT NULL;
CREATE INDEX shares_newest_idx ON shares ((-sequence_number));
CREATE INDEX shares_nearest_idx ON shares USING gist (position);
CREATE INDEX shares_bounds_idx ON shares USING gist (point(lon, lat));
CREATE INDEX shares_search_idx ON shares USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);
-- For a term without a trigram, such as a symbol or a Chinese word of two characters.
CREATE INDEX shares_characters_idx ON shares USING gin (string_to_array(search_text, NULL))
  WITH (fastupdate = off);

-- The trimmed snapshot of a shared track. Other riders read only this, never the owner's records.
CREATE TABLE share_snapshots (
  share_id uuid PRIMARY KEY REFERENCES shares ON DELETE CASCADE,
  source_content_id uuid NOT NULL,
  trim_start_m integer NOT NULL CHECK (trim_start_m >= 0),
  trim_end_m integer NOT NULL CHECK (trim_end_m >= 0),
  distance_m double precision NOT NULL CHECK (distance_m >= 0),
  offroad_pct double precision,
  climb_m double precision,
  note_count integer NOT NULL,
  roadbook_only boolean NOT NULL,
  outline text NOT NULL,
  geometry json NOT NULL,
  segments json NOT NULL,
  -- Notes, waypoints, speed zones and access warnings. Null unless shared from a route.
  roadbook json
);

-- One row is one slot of the share's capacity. An insert requires the lock of the share's row.
CREATE TABLE share_riders (
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (share_id, user_id)
);
CREATE INDEX ON share_riders (user_id);

CREATE TABLE share_reports (
  share_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('no_access', 'dangerous', 'offensive', 'spam', 'other')),
  comment text NOT NULL CHECK (char_length(comment) <= 1000),
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (share_id, reporter_id)
);
CREATE INDEX ON share_reports (reporter_id);

CREATE TABLE user_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_user_id <> user_id),
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON user_blocks (blocked_user_id);

-- The access rule of shares. The planner inlines this function, so callers can use every index.
CREATE FUNCTION list_visible_shares(viewer_id uuid) RETURNS SETOF shares
LANGUAGE sql STABLE AS $$
  SELECT * FROM shares
  WHERE (visibility = 'public' OR owner_id = viewer_id
         OR group_id = ANY (ARRAY(SELECT group_id FROM group_members WHERE user_id = viewer_id)))
    AND owner_id <> ALL (ARRAY(SELECT blocked_user_id FROM user_blocks WHERE user_id = viewer_id))
$$;

CREATE FUNCTION update_shares_of_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shares
  SET name = NEW.name, note = NEW.note, lat = NEW.lat, lon = NEW.lon, content_id = gen_random_uuid()
  WHERE place_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_shares AFTER UPDATE ON places
FOR EACH ROW EXECUTE FUNCTION update_shares_of_place();

CREATE FUNCTION update_shares_of_track() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.deleted_at IS NULL THEN
    UPDATE shares SET name = NEW.name WHERE track_id = NEW.id AND route_id IS NULL;
  ELSE
    DELETE FROM shares WHERE track_id = NEW.id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_shares AFTER UPDATE OF name, deleted_at ON tracks
FOR EACH ROW EXECUTE FUNCTION update_shares_of_track();

-- A share of a deleted route continues without the roadbook if it has a track. Otherwise it ends.
CREATE FUNCTION update_shares_of_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.deleted_at IS NULL THEN
    UPDATE shares SET name = NEW.name WHERE route_id = NEW.id;
  ELSE
    DELETE FROM shares WHERE route_id = NEW.id AND track_id IS NULL;
    WITH detached_shares AS (
      UPDATE shares SET route_id = NULL, name = tracks.name
      FROM tracks WHERE route_id = NEW.id AND tracks.id = track_id
      RETURNING shares.id)
    UPDATE share_snapshots SET roadbook = NULL, note_count = 0
    WHERE share_id IN (SELECT id FROM detached_shares);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_shares AFTER UPDATE OF name, deleted_at ON routes
FOR EACH ROW EXECUTE FUNCTION update_shares_of_route();

CREATE VIEW share_copies AS
SELECT 'track' AS record_type, id, owner_id, source_share_id AS share_id, created_at
FROM tracks WHERE source_share_id IS NOT NULL AND deleted_at IS NULL
UNION ALL
SELECT 'route', id, owner_id, source_share_id, created_at
FROM routes WHERE source_share_id IS NOT NULL AND deleted_at IS NULL;

-- The copy of a share from a route is the rider's route, and otherwise any record made from it.
-- So the track that stays behind after the route's deletion holds no slot.
CREATE FUNCTION has_share_copy(rider_id uuid, source_share_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN EXISTS (
  SELECT FROM share_copies JOIN shares ON shares.id = share_id
  WHERE share_id = source_share_id AND share_copies.owner_id = rider_id
    AND (record_type = 'route' OR shares.route_id IS NULL));

-- Deleting the copy frees the rider's slot. A copy that a later edit restores takes a slot
-- only if one is free, so the edit is never lost and the rider count never exceeds the capacity.
CREATE FUNCTION update_slot_of_copy() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.deleted_at IS NULL THEN
    PERFORM FROM shares WHERE id = NEW.source_share_id FOR UPDATE;
    INSERT INTO share_riders (share_id, user_id)
    SELECT id, NEW.owner_id FROM list_visible_shares(NEW.owner_id)
    WHERE id = NEW.source_share_id AND kind = 'track' AND owner_id <> NEW.owner_id
      AND has_share_copy(NEW.owner_id, NEW.source_share_id)
      AND capacity > (SELECT count(*) FROM share_riders WHERE share_id = NEW.source_share_id)
    ON CONFLICT DO NOTHING;
  ELSIF NOT has_share_copy(NEW.owner_id, NEW.source_share_id) THEN
    DELETE FROM share_riders WHERE share_id = NEW.source_share_id AND user_id = NEW.owner_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_slot AFTER INSERT OR UPDATE OF deleted_at ON tracks
FOR EACH ROW WHEN (NEW.source_share_id IS NOT NULL) EXECUTE FUNCTION update_slot_of_copy();
CREATE TRIGGER update_slot AFTER INSERT OR UPDATE OF deleted_at ON routes
FOR EACH ROW WHEN (NEW.source_share_id IS NOT NULL) EXECUTE FUNCTION update_slot_of_copy();

CREATE FUNCTION free_slots_of_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM share_riders USING shares
  WHERE shares.id = share_id AND group_id = OLD.group_id AND user_id = OLD.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER free_share_slots AFTER DELETE ON group_members
FOR EACH ROW EXECUTE FUNCTION free_slots_of_member();
