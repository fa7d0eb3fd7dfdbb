CREATE TABLE rides (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
  content_id uuid NOT NULL,
  -- No foreign keys: these are the phone's values, and a ride outlives its route and its trip.
  route_id uuid,
  route_version integer,
  route_name text CHECK (char_length(route_name) <= 100),
  trip_id uuid,
  started_at timestamptz NOT NULL,
  points json NOT NULL,
  point_count integer NOT NULL,
  outline text NOT NULL,
  distance_m double precision NOT NULL CHECK (distance_m >= 0),
  duration_s bigint NOT NULL CHECK (duration_s >= 0),
  waypoints_hit integer NOT NULL CHECK (waypoints_hit >= 0),
  waypoints_total integer NOT NULL CHECK (waypoints_total >= 0),
  off_track_m double precision NOT NULL CHECK (off_track_m >= 0),
  ridden_fraction double precision NOT NULL CHECK (ridden_fraction BETWEEN 0 AND 1),
  score smallint NOT NULL CHECK (score BETWEEN 0 AND 100),
  waypoints json NOT NULL,
  exceeded_speed_zones json NOT NULL,
  scored_by text NOT NULL DEFAULT 'phone' CHECK (scored_by IN ('phone', 'server')),
  -- The requested scoring. A job with another id has been superseded.
  scoring_id uuid,
  -- A deleted row is kept for a limited time, because a later edit from another phone restores it.
  deleted_at timestamptz
);
CREATE INDEX ON rides (user_id, id);
CREATE UNIQUE INDEX ON rides (scoring_id) WHERE scoring_id IS NOT NULL;
CREATE INDEX ON rides (trip_id) WHERE scoring_id IS NOT NULL;
CREATE INDEX ON rides (deleted_at) WHERE deleted_at IS NOT NULL;

-- What a group sees of a ride that the server has scored against the route of a trip.
-- Both scores are stored, because the organiser can change the trip's options afterwards.
CREATE TABLE trip_results (
  ride_id uuid PRIMARY KEY REFERENCES rides ON DELETE CASCADE,
  trip_route_id uuid NOT NULL REFERENCES trip_routes ON DELETE CASCADE,
  waypoint_score smallint NOT NULL CHECK (waypoint_score BETWEEN 0 AND 100),
  coverage_score smallint NOT NULL CHECK (coverage_score BETWEEN 0 AND 100),
  duration_s bigint NOT NULL CHECK (duration_s >= 0),
  details json NOT NULL
);
CREATE INDEX ON trip_results (trip_route_id);

-- The best ride of each current participant, under the trip's current options.
CREATE VIEW best_trip_results AS
SELECT DISTINCT ON (trips.group_id, trips.id, rides.user_id)
       trips.group_id, trips.id AS trip_id, rides.user_id, ride_id, is_competition, score_time,
       CASE WHEN score_waypoints THEN waypoint_score ELSE coverage_score END AS score
FROM trip_results
JOIN trip_routes ON trip_routes.id = trip_route_id
JOIN trips ON trips.id = trip_routes.trip_id
JOIN rides ON rides.id = ride_id AND rides.deleted_at IS NULL
JOIN trip_participants AS participant
  ON participant.trip_id = trips.id AND participant.user_id = rides.user_id
ORDER BY trips.group_id, trips.id, rides.user_id, score DESC, trip_results.duration_s, ride_id;
