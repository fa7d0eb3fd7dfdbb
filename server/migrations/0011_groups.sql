CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 6),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON groups (owner_id);

-- The owner is also a member.
CREATE TABLE group_members (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_members (user_id);

-- The earliest remaining member becomes the owner. A group without one is deleted by the cascade.
CREATE FUNCTION transfer_groups_of_deleted_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock order is that of the API: a group before its members.
  PERFORM 1 FROM groups WHERE owner_id = OLD.id FOR NO KEY UPDATE;
  UPDATE groups
  SET owner_id = coalesce(
    (SELECT user_id FROM group_members JOIN users ON users.id = user_id
     WHERE group_id = groups.id AND user_id <> OLD.id
     ORDER BY joined_at LIMIT 1 FOR KEY SHARE),
    owner_id)
  WHERE owner_id = OLD.id;
  RETURN OLD;
END $$;

CREATE TRIGGER transfer_groups BEFORE DELETE ON users
FOR EACH ROW EXECUTE FUNCTION transfer_groups_of_deleted_user();

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  date timestamptz NOT NULL,
  is_competition boolean NOT NULL,
  score_waypoints boolean NOT NULL,
  score_time boolean NOT NULL,
  UNIQUE (group_id, id)
);

-- The route version of a trip, with a copy of what the results show of it.
-- The copy stays when the route is deleted with its owner's account.
CREATE TABLE trip_routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id uuid NOT NULL UNIQUE REFERENCES trips ON DELETE CASCADE,
  route_id uuid,
  version integer,
  name text NOT NULL,
  roadbook_only boolean NOT NULL,
  distance_m double precision NOT NULL,
  offroad_pct double precision,
  outline text NOT NULL,
  sections json NOT NULL,
  waypoints json NOT NULL,
  FOREIGN KEY (route_id, version) REFERENCES route_versions MATCH FULL ON DELETE SET NULL
);
CREATE INDEX ON trip_routes (route_id, version);

CREATE TABLE trip_participants (
  trip_id uuid NOT NULL,
  group_id uuid NOT NULL,
  user_id uuid NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (trip_id, user_id),
  FOREIGN KEY (group_id, trip_id) REFERENCES trips (group_id, id) ON DELETE CASCADE,
  FOREIGN KEY (group_id, user_id) REFERENCES group_members ON DELETE CASCADE
);
CREATE INDEX ON trip_participants (user_id, group_id);
