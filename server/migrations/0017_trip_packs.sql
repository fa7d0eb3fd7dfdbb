-- The routes that a user can have a pack for: own routes and those of joined trips, each in the
-- latest version that the user can read.
CREATE VIEW packable_routes AS
SELECT DISTINCT ON (user_id, route_id) user_id, route_id, version, outline, roadbook_only
FROM (
  SELECT owner_id AS user_id, route_id, routes.version, outline, roadbook_only
  FROM routes
  JOIN route_versions ON route_id = routes.id AND route_versions.version = routes.version
  WHERE deleted_at IS NULL
  UNION ALL
  SELECT user_id, route_id, version, outline, roadbook_only
  FROM trip_routes JOIN trip_participants USING (trip_id)
  WHERE route_id IS NOT NULL
) AS readable_versions
ORDER BY user_id, route_id, version DESC;

ALTER TABLE offline_packs ADD COLUMN user_id uuid REFERENCES users ON DELETE CASCADE;
UPDATE offline_packs SET user_id = owner_id FROM routes WHERE routes.id = route_id;
ALTER TABLE offline_packs
  ALTER COLUMN user_id SET NOT NULL,
  DROP CONSTRAINT offline_packs_route_id_key,
  ADD UNIQUE (route_id, user_id);
CREATE INDEX ON offline_packs (user_id, id);

-- A trip keeps its version of a deleted route, so its participants keep their packs.
CREATE OR REPLACE FUNCTION delete_offline_pack_of_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM offline_packs WHERE route_id = NEW.id AND user_id = NEW.owner_id;
  RETURN NULL;
END
$$;
