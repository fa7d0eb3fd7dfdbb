import type { LandmarkKind, Maneuver, Turn, TurnType } from '../roadbook';
import type { Surface } from '../route';
import type { TranslateWording, WordingKey } from './englishWording';
import { convertSpeedLimit, type Units } from './rowFigures';

const METERS_PER_YARD = 0.9144;
const DISTANCE_STEP = 10;

export interface WordingLocale {
  translate: TranslateWording;
  units: Units;
}

const TURN_KEYS: Record<TurnType, WordingKey | { left: WordingKey; right: WordingKey }> = {
  straight: 'straight',
  bear: { left: 'bearLeft', right: 'bearRight' },
  turn: { left: 'turnLeft', right: 'turnRight' },
  sharp: { left: 'sharpLeft', right: 'sharpRight' },
  hairpin: { left: 'hairpinLeft', right: 'hairpinRight' },
  bend: { left: 'bendLeft', right: 'bendRight' },
  long_bend: { left: 'longBendLeft', right: 'longBendRight' },
  keep_left: 'keepLeft',
  keep_middle: 'keepMiddle',
  keep_right: 'keepRight',
  turnaround: 'turnaround',
  roundabout: 'roundabout',
  roundabout_exit: 'roundaboutExit',
};

const SURFACE_KEYS: Record<Surface, WordingKey> = {
  paved: 'ontoTarmac',
  track: 'ontoTrack',
  trail: 'ontoTrail',
  off_piste: 'offPiste',
  unknown: 'noRoadData',
};

const LANDMARK_KEYS: Record<LandmarkKind, WordingKey> = {
  ford: 'ford',
  gate: 'gate',
  cattle_grid: 'cattleGrid',
  level_crossing: 'levelCrossing',
  tunnel: 'tunnel',
};

/** Words a distance within a note, in steps of 10 metres or yards. */
export function describeGap(distanceM: number, { translate, units }: WordingLocale): string {
  const distance = units === 'km' ? distanceM : distanceM / METERS_PER_YARD;
  const value = Math.max(1, Math.round(distance / DISTANCE_STEP)) * DISTANCE_STEP;
  return translate(units === 'km' ? 'meters' : 'yards', { value });
}

function describeTurn(
  { type, angleDeg }: Turn,
  { exitNumber = 1, surface }: Maneuver,
  translate: TranslateWording
): string {
  const keys = TURN_KEYS[type];
  const side = angleDeg < 0 ? 'left' : 'right';
  const values = type === 'roundabout' ? { exitNumber } : undefined;
  const turn = translate(typeof keys === 'string' ? keys : keys[side], values);
  if (!surface) return turn;
  const key = type === 'straight' ? 'straightOntoSurface' : 'turnOntoSurface';
  return translate(key, { turn, surface: translate(SURFACE_KEYS[surface]) });
}

function describeSpeedZone({ limitKmh }: Maneuver, { translate, units }: WordingLocale): string {
  if (limitKmh === undefined) return translate('zoneEnd');
  const value = convertSpeedLimit(limitKmh, units);
  const limit = translate(units === 'km' ? 'kilometersPerHour' : 'milesPerHour', { value });
  return translate('zoneStart', { limit });
}

export function describeManeuver(maneuver: Maneuver, locale: WordingLocale): string {
  const { translate } = locale;
  if (maneuver.kind === 'start' || maneuver.kind === 'finish') return translate(maneuver.kind);
  if (maneuver.kind === 'speed_zone') return describeSpeedZone(maneuver, locale);
  if (maneuver.kind === 'waypoint') return maneuver.name ?? translate('waypoint');
  if (maneuver.turn) return describeTurn(maneuver.turn, maneuver, translate);
  if (maneuver.landmark) return translate(LANDMARK_KEYS[maneuver.landmark]);
  return translate(maneuver.surface ? SURFACE_KEYS[maneuver.surface] : 'straight');
}

/** Words one maneuver in full, and a series of bends by their sides, such as "bends L-R-L". */
export function describeStep(step: readonly Maneuver[], locale: WordingLocale): string {
  if (step.length === 1) return describeManeuver(step[0], locale);
  const initials = step.map(({ turn }) =>
    locale.translate(turn && turn.angleDeg < 0 ? 'leftInitial' : 'rightInitial')
  );
  return locale.translate('bendSeries', { sides: initials.join('-') });
}
