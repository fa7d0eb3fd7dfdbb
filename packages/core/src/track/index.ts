export { LEG_MODES, TRACK_SOURCES, type Leg, type LegMode, type TrackPoint } from './track';
