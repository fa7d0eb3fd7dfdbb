/** The i18next namespace of `ENGLISH_WORDING`. */
export const WORDING_NAMESPACE = 'noteWording';

/** An i18next resource bundle. Phrases are in lower case, since any of them can follow another. */
export const ENGLISH_WORDING = {
  start: 'start',
  finish: 'finish',
  waypoint: 'waypoint',

  straight: 'straight on',
  bearLeft: 'bear left',
  bearRight: 'bear right',
  turnLeft: 'left',
  turnRight: 'right',
  sharpLeft: 'sharp left',
  sharpRight: 'sharp right',
  hairpinLeft: 'hairpin left',
  hairpinRight: 'hairpin right',
  bendLeft: 'left bend',
  bendRight: 'right bend',
  longBendLeft: 'long left bend',
  longBendRight: 'long right bend',
  keepLeft: 'keep left',
  keepMiddle: 'keep middle',
  keepRight: 'keep right',
  turnaround: 'turn around',
  roundabout: 'roundabout exit {{exitNumber}}',
  roundaboutExit: 'take the exit',

  ontoTarmac: 'onto tarmac',
  ontoTrack: 'onto track',
  ontoTrail: 'onto trail',
  offPiste: 'off-piste',
  noRoadData: 'road data ends',
  followCap: 'follow CAP',
  leaveRoad: 'leave {{name}}',

  ford: 'ford',
  gate: 'gate',
  cattleGrid: 'cattle grid',
  levelCrossing: 'level crossing',
  tunnel: 'tunnel',

  zoneStart: 'speed zone {{limit}}',
  zoneEnd: 'speed zone ends',

  turnOntoSurface: '{{turn}} {{surface}}',
  straightOntoSurface: 'straight {{surface}}',
  bendSeries: 'bends {{sides}}',
  leftInitial: 'L',
  rightInitial: 'R',
  stepSeparator: ', then ',
  afterDistance: 'after {{distance}}',
  afterBends: 'comes after {{bends}}',
  eventAhead: '{{event}} in {{distance}}',
  meters: '{{value}} m',
  yards: '{{value}} yd',
  kilometersPerHour: '{{value}} km/h',
  milesPerHour: '{{value}} mph',
};

export type WordingKey = keyof typeof ENGLISH_WORDING;

/** i18next's `t` for `WORDING_NAMESPACE`, with `interpolation.escapeValue` off. */
export type TranslateWording = (
  key: WordingKey,
  values?: Record<string, string | number>
) => string;
