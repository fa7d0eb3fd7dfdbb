import { getPositionAtDistance, measurePath, type Position } from '@dustbook/core/geometry';
import type {
  ConversionInput,
  ConversionResult,
} from '../src/modules/conversion/conversionContract';
import { convertTrack } from '../src/modules/conversion/convertTrack';
import type { MapLandmark } from '../src/modules/conversion/repository';
import { replaceRoads, toPositions, type PlaneCoordinates, type TestWay } from './roadFactory';
import { setUpTestServer } from './testServer';

const POINT_SPACING_M = 5;

interface Scenario extends Partial<ConversionInput> {
  ways?: TestWay[];
  landmarks?: [MapLandmark['kind'], PlaneCoordinates][];
  /** An origin other than that of the ways puts the ride outside the road data. */
  origin?: Position;
}

function sampleRide(positions: Position[]) {
  const path = measurePath(positions);
  return Array.from({ length: Math.round(path.lengthM / POINT_SPACING_M) + 1 }, (_, index) => ({
    ...getPositionAtDistance(path, index * POINT_SPACING_M),
    ele: null,
    t: null,
  }));
}

/** Returns a function that converts a ride on the given map data. Call it once, at file level. */
export function setUpConversion() {
  const server = setUpTestServer();
  return async (
    ride: PlaneCoordinates[],
    { ways = [], landmarks = [], origin, ...input }: Scenario = {}
  ) => {
    const { database } = server.getContext();
    await replaceRoads(database, ways);
    await database.query('DELETE FROM osm.landmarks');
    for (const [kind, coordinates] of landmarks) {
      const [{ lat, lon }] = toPositions([coordinates]);
      await database.query(
        'INSERT INTO osm.landmarks (kind, geom) VALUES ($1, ST_Point($2, $3, 4326))',
        [kind, lon, lat]
      );
    }
    return convertTrack(database, {
      points: sampleRide(toPositions(ride, origin)),
      legs: null,
      waypoints: [],
      speedZones: [],
      junctionsOnly: false,
      ...input,
    });
  };
}

/** Returns the texts of the notes between the start and the finish. */
export function listInnerTexts({ notes }: ConversionResult) {
  return notes.slice(1, -1).map(({ text }) => text);
}

/** Parses `"0,0 0,500"`, which stays on one line where nested arrays would not. */
export function parseLine(text: string): PlaneCoordinates[] {
  return text.split(' ').map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return [eastM, northM];
  });
}
