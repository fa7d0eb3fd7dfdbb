export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_STORED_BYTES_PER_USER = 1024 * 1024 * 1024;
export const MAX_TRACK_POINT_COUNT = 50_000;
/** Waypoints and roadbook rows in one imported file. */
export const MAX_FILE_WAYPOINT_COUNT = 10_000;
/** Places are rows in AsyncStorage, which Android limits to 6 MB. */
export const MAX_IMPORTED_PLACE_COUNT = 500;
export const MAX_XML_DEPTH = 64;
/** Characters in one point or text of an imported file, images included. */
export const MAX_XML_ELEMENT_LENGTH = 4 * 1024 * 1024;
export const MAX_RIDE_POINT_COUNT = 200_000;
export const MAX_ROUTE_LENGTH_M = 5_000_000;
/** Straight-line distance between the two control points of a leg that follows roads. */
export const MAX_ROUTED_LEG_LENGTH_M = 50_000;
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_TEXT_LENGTH = 120;
export const MAX_NOTE_ICON_COUNT = 12;
export const MAX_DANGER_LEVEL = 3;
export const MAX_WAYPOINT_RADIUS_M = 5000;
export const MAX_SPEED_LIMIT_KMH = 250;
export const MAX_PLACE_NOTE_LENGTH = 1000;
export const MAX_SHARE_CAPACITY = 500;
/** The radius that a share can hide around each end of its track. */
export const MAX_SHARE_TRIM_M = 10_000;
export const MIN_SHARED_LENGTH_M = 200;
export const MAX_REPORT_COMMENT_LENGTH = 1000;

/** Applies to tracks, routes and places separately. Rides have no limit. */
export const MAX_RECORD_COUNT_PER_USER = 5000;
/** Applies to the rider's waypoints and speed zones separately. */
export const MAX_ROUTE_PLAN_ITEM_COUNT = 10_000;
/** The longest route can have 50,000 generated notes. */
export const MAX_ROUTE_NOTE_COUNT = 60_000;
export const MAX_GROUP_COUNT_PER_USER = 100;
/** A group's members and results are returned without pagination. */
export const MAX_GROUP_MEMBER_COUNT = 200;
/** A group's trips are returned without pagination. */
export const MAX_GROUP_TRIP_COUNT = 500;
export const MAX_PACK_TILE_COUNT = 50_000;
/** The longest file name that Android and iOS store. */
export const MAX_FILE_NAME_LENGTH = 255;

export const MIN_USER_NAME_LENGTH = 3;
export const MAX_USER_NAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 128;
