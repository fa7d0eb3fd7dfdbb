export { buildTrack } from './model/buildTrack';
export { TrackRow } from './ui/TrackRow';
