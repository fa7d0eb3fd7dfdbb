export { measureLineTurn, type LineTurn } from './lineTurn';
export {
  LANDMARK_KINDS,
  MANEUVER_KINDS,
  TURN_TYPES,
  type LandmarkKind,
  type Maneuver,
  type Turn,
  type TurnType,
} from './maneuver';
export { MIN_NOTE_GAP_M, type RoadbookNote } from './note';
export { getGeneratedDistM, moveNote, turnNote } from './noteEditing';
export { renumberNotes } from './noteOrder';
export { buildRoadbookRows, findNextNoteIndex, type RoadbookRow } from './roadbookRows';
export type { Tulip, TulipPose, TulipStroke } from './tulip';
export { MAX_STRAIGHT_DEG, selectTurnType } from './turnType';
