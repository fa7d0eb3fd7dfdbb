import { toRadians } from '@dustbook/core/geometry';
import { describe, expect, it } from 'vitest';
import { listInnerTexts, parseLine, setUpConversion } from '../../../../test/conversionFactory';
import { buildWay, type PlaneCoordinates } from '../../../../test/roadFactory';
import { noteSchema } from '../../notes/schemas';

const convertRide = setUpConversion();

const VERTICES_PER_ARM = 4;
const RING_VERTEX_COUNT = 4 * VERTICES_PER_ARM;
const ARM_END_RADIUS_M = 500;

/** Rides through a roundabout with four arms, from the south or off-piste from between two arms. */
function convertRoundabout({
  exitNumber = 2,
  radiusM = 15,
  isClockwise = false,
  isOffPiste = false,
}) {
  function getPoint(vertex: number, distanceM: number): PlaneCoordinates {
    const angleRad = toRadians(((isClockwise ? -360 : 360) * vertex) / RING_VERTEX_COUNT);
    return [distanceM * Math.sin(angleRad), -distanceM * Math.cos(angleRad)];
  }
  const ring = Array.from({ length: RING_VERTEX_COUNT + 1 }, (_, vertex) =>
    getPoint(vertex, radiusM)
  );
  const armEnds = [0, 1, 2, 3].map((arm) => getPoint(arm * VERTICES_PER_ARM, ARM_END_RADIUS_M));
  const arms = armEnds.map((end, arm) => buildWay([ring[arm * VERTICES_PER_ARM], end]));
  const entryVertex = isOffPiste ? VERTICES_PER_ARM / 2 : 0;
  const ride = [
    getPoint(entryVertex, ARM_END_RADIUS_M),
    ...ring.slice(entryVertex, exitNumber * VERTICES_PER_ARM + 1),
    armEnds[exitNumber],
  ];
  return convertRide(ride, { ways: [buildWay(ring, { isRoundabout: true, oneway: 1 }), ...arms] });
}

describe('roundabouts', () => {
  it.each([
    { exitNumber: 1, isClockwise: false, turnAngleDeg: 90 },
    { exitNumber: 2, isClockwise: false, turnAngleDeg: 0 },
    { exitNumber: 1, isClockwise: true, turnAngleDeg: -90 },
  ])('makes one note for %j', async ({ turnAngleDeg, ...roundabout }) => {
    const { notes } = await convertRoundabout(roundabout);

    expect(notes.slice(1, -1)).toMatchObject([
      { text: `Roundabout exit ${roundabout.exitNumber}`, turnAngleDeg },
    ]);
  });

  it.each([
    [false, -180],
    [true, 180],
  ])('draws the direction of travel when isClockwise=%s', async (isClockwise, expectedTurnDeg) => {
    const { notes } = await convertRoundabout({ isClockwise });

    const turnsDeg = notes[1].tulip?.route[0].arcs.filter(
      (value, index) => index % 3 === 2 && value
    );
    expect(turnsDeg).toEqual([expectedTurnDeg]);
  });

  it('draws the rest of the ring and the exits before and after its own', async () => {
    const { notes } = await convertRoundabout({ exitNumber: 2 });

    expect(notes[1].tulip?.branches).toHaveLength(3);
  });

  it('draws every other arm of a roundabout that the route enters off-piste', async () => {
    const { notes } = await convertRoundabout({ exitNumber: 3, radiusM: 50, isOffPiste: true });

    expect(notes[1].tulip?.branches).toHaveLength(4);
  });

  it('draws the rest of the ring at the exit of a large roundabout', async () => {
    const { notes } = await convertRoundabout({ exitNumber: 3, radiusM: 50 });

    expect(notes[2].tulip?.branches).toHaveLength(1);
  });

  it('recognizes a roundabout whose entry and exit share a node', async () => {
    const ride = parseLine('-350,-350 0,0 350,-350');
    const ring = buildWay(parseLine('0,0 15,15 0,30 -15,15 0,0'), { isRoundabout: true });

    const { notes } = await convertRide(ride, { ways: [ring, buildWay(ride)] });

    expect(noteSchema.parse(notes[1]).text).toBe('Roundabout exit 1');
  });

  it('does not word the exit again within the same note', async () => {
    const result = await convertRoundabout({ exitNumber: 2, radiusM: 28 });

    expect(listInnerTexts(result)).toEqual(['Roundabout exit 2']);
  });

  it('adds a note at the exit of a large roundabout', async () => {
    const result = await convertRoundabout({ exitNumber: 3, radiusM: 50 });

    expect(listInnerTexts(result)).toEqual(['Roundabout exit 3', 'Take the exit']);
  });
});
