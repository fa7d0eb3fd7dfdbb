import { createInstance } from 'i18next';
import type { Maneuver, TurnType } from '../roadbook';
import { ENGLISH_WORDING, type TranslateWording } from './englishWording';
import { describeNote, formatNoteText } from './noteWording';

const NOTE_DIST_M = 1000;

let translate: TranslateWording;

beforeAll(async () => {
  const translateKey = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: ENGLISH_WORDING } },
    interpolation: { escapeValue: false },
  });
  translate = (key, values) => translateKey(key, { replace: values });
});

function buildManeuver(kind: Maneuver['kind'], offsetM: number, fields: Partial<Maneuver> = {}) {
  return { kind, lat: 30, lon: -5, distM: NOTE_DIST_M + offsetM, ...fields };
}

function buildTurn(type: TurnType, angleDeg: number, offsetM = 0, fields: Partial<Maneuver> = {}) {
  const kind = type === 'bend' ? 'corner' : 'junction';
  return buildManeuver(kind, offsetM, { turn: { type, angleDeg }, ...fields });
}

function buildNote(...maneuvers: Maneuver[]) {
  return { totalDistM: NOTE_DIST_M, maneuvers, text: 'Stored text', edited: false };
}

const staggeredJunction = buildNote(buildTurn('turn', 90), buildTurn('turn', -90, 60));

describe('describeNote', () => {
  it('names two merged turns in the title and their distance in the detail', () => {
    expect(describeNote(staggeredJunction, translate, 'km')).toEqual({
      title: 'Right, then left',
      detail: 'after 60 m',
    });
  });

  it('words distances in yards for a rider who uses miles', () => {
    expect(describeNote(staggeredJunction, translate, 'mi').detail).toBe('after 70 yd');
  });

  it('words a speed limit in the units of the rider', () => {
    const note = buildNote(buildManeuver('speed_zone', 0, { limitKmh: 48 }));

    expect(describeNote(note, translate, 'mi').title).toBe('Speed zone 30 mph');
  });

  it.each([
    ['an edited note', { ...staggeredJunction, edited: true }],
    ['a note without maneuvers', buildNote()],
  ])('shows the stored text of %s', (_, note) => {
    expect(describeNote(note, translate, 'km')).toEqual({ title: 'Stored text', detail: '' });
  });
});

describe('formatNoteText', () => {
  it('joins the title and the distance into one sentence', () => {
    expect(formatNoteText(staggeredJunction, translate)).toBe('Right, then left after 60 m');
  });

  it('names a surface change at a junction once', () => {
    const note = buildNote(
      buildTurn('turn', 80, 0, { surface: 'track', previousRoadName: 'CS-340' }),
      buildManeuver('surface_change', 0, { surface: 'track' })
    );

    expect(formatNoteText(note, translate)).toBe('Right onto track · Leave CS-340');
  });

  it('names a surface change at a bend with that bend', () => {
    const note = buildNote(
      buildManeuver('surface_change', 0, { surface: 'track' }),
      buildTurn('bend', -60, 5)
    );

    expect(formatNoteText(note, translate)).toBe('Left bend onto track');
  });

  it('starts with an obstacle rather than the bend at the same point', () => {
    const note = buildNote(
      buildManeuver('landmark', 0, { landmark: 'ford' }),
      buildTurn('bend', 60, 10)
    );

    expect(formatNoteText(note, translate)).toBe('Ford, then right bend after 10 m');
  });

  it('starts with the maneuver that the distance refers to', () => {
    const note = buildNote(buildManeuver('waypoint', 0), buildTurn('turn', 90, 70));

    expect(formatNoteText(note, translate)).toBe('Waypoint, then right after 70 m');
  });

  it('gives the distance to a later landmark', () => {
    const note = buildNote(
      buildTurn('turn', 90),
      buildManeuver('landmark', 40, { landmark: 'gate' })
    );

    expect(formatNoteText(note, translate)).toBe('Right · Gate in 40 m');
  });

  it('names a bend of the approach after the junction', () => {
    const note = buildNote(buildTurn('bend', -60, -50), buildTurn('turn', 90));

    expect(formatNoteText(note, translate)).toBe('Right · Comes after left bend');
  });

  it('lists a series of bends by their sides', () => {
    const bends = [
      buildTurn('bend', -60, 30),
      buildTurn('bend', 60, 60),
      buildTurn('bend', -60, 90),
    ];

    expect(formatNoteText(buildNote(buildTurn('turn', 90), ...bends), translate)).toBe(
      'Right, then bends L-R-L after 30 m'
    );
  });

  it('keeps interpolation syntax in a name as text', () => {
    const note = buildNote(buildTurn('turn', 90, 0, { previousRoadName: '$t(gate) {{name}} <b>' }));

    expect(formatNoteText(note, translate)).toBe('Right · Leave $t(gate) {{name}} <b>');
  });

  it('omits a road name that exceeds 120 characters', () => {
    const note = buildNote(buildTurn('turn', 90, 0, { name: 'x'.repeat(120) }));

    expect(formatNoteText(note, translate)).toBe('Right');
  });

  it('omits distances rather than turns beyond 120 characters', () => {
    const turns = [0, 20, 40, 60, 80].map((offsetM) => buildTurn('keep_right', 10, offsetM));

    expect(formatNoteText(buildNote(...turns), translate)).toBe(
      'Keep right, keep right, keep right, keep right, keep right'
    );
  });

  it('does not truncate inside a surrogate pair', () => {
    const waypoint = buildManeuver('waypoint', 0, { name: '🏁'.repeat(60) });

    expect(formatNoteText(buildNote(buildTurn('turn', 90), waypoint), translate)).toBe(
      `Right · ${'🏁'.repeat(55)}…`
    );
  });
});
