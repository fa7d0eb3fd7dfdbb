export { MANEUVER_KINDS, type Maneuver } from './maneuver';
export type { RoadbookNote } from './note';
export { renumberNotes } from './noteOrder';
export type { Tulip } from './tulip';
