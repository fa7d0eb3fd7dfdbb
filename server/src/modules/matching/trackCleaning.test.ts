import { movePosition } from '@dustbook/core/geometry';
import type { TrackPoint } from '@dustbook/core/track';
import { describe, expect, it } from 'vitest';
import { parseLine, toPlaneLine } from '../../../test/roadFactory';
import { buildDrawing, buildRecording } from '../../../test/roadMatching';
import { cleanTrack } from './trackCleaning';

const ride = buildRecording(parseLine('0,0 1000,0'));

function cleanPoints(points: TrackPoint[]): TrackPoint[] {
  return cleanTrack({ points, legs: null }).points;
}

function displacePoints(indexes: number[], distanceM: number): TrackPoint[] {
  return ride.map((point, index) =>
    indexes.includes(index) ? { ...point, ...movePosition(point, 0, distanceM) } : point
  );
}

describe('cleanTrack', () => {
  it.each([
    { subject: 'a spike of 60 m', indexes: [50], distanceM: 60 },
    { subject: 'a spike of several points', indexes: [50, 51, 52, 53], distanceM: 300 },
    { subject: 'two spikes with one good point between', indexes: [50, 52], distanceM: 300 },
    { subject: 'a stale first fix', indexes: [0], distanceM: 60_000 },
    { subject: 'a wrong last fix', indexes: [100], distanceM: 5000 },
  ])('removes $subject', ({ indexes, distanceM }) => {
    const points = cleanPoints(displacePoints(indexes, distanceM));

    expect(points).toEqual(ride.filter((_point, index) => !indexes.includes(index)));
  });

  it('removes two consecutive spikes at a sharp corner', () => {
    const corner = buildRecording(parseLine('0,0 500,0 200,400'), { hasTimes: false });
    const points = corner.toSpliced(51, 0, ...buildDrawing(parseLine('500,-500 2000,900')));

    expect(cleanPoints(points)).toEqual(corner);
  });

  it('keeps the points around a loss of signal', () => {
    const points = ride.toSpliced(20, 60);

    expect(cleanPoints(points)).toEqual(points);
  });

  it('keeps a planned hairpin between two long straights', () => {
    const points = buildDrawing(
      parseLine('-30,0 -15,0 0,0 300,0 310,10 300,20 0,20 -15,20 -30,20')
    );

    expect(cleanPoints(points)).toEqual(points);
  });

  it('keeps a planned detour to one distant vertex', () => {
    const points = buildDrawing(parseLine('0,0 20,0 40,0 40,500 40,0 60,0 80,0'));

    expect(cleanPoints(points)).toEqual(points);
  });

  it('keeps every control point of straight legs', () => {
    const points = displacePoints([50], 300);

    const track = cleanTrack({ points, legs: [{ toIdx: 100, mode: 'straight' }] });

    expect(track.points).toEqual(points);
  });

  it('replaces the drift of a stop with one point', () => {
    const stop = buildRecording(parseLine('500,0 500.1,0'), { spacingM: 0.0002, noiseM: 3 });
    const [start, finish] = buildDrawing(parseLine('450,0 550,0'));

    const points = cleanPoints([start, ...stop, finish]);

    expect(toPlaneLine(points)).toEqual(parseLine('450,0 500,0 550,0'));
  });

  it('throws for a track without length', () => {
    expect(() => cleanPoints(buildDrawing(parseLine('0,0 0,0 0,0')))).toThrow(
      'The track has no length'
    );
  });
});
