import { randomUUID } from 'node:crypto';
import { getPositionAtDistance, measurePath, movePosition } from '@dustbook/core/geometry';
import { measureLineTurn, type RoadbookNote } from '@dustbook/core/roadbook';
import type { Route } from '../src/modules/routes/schemas';
import type { TestUser } from './testServer';
import { buildTrackPoints } from './trackFactory';

const CORNER = { lat: 30, lon: -5 };
const SPACING_M = 10;

/** Returns a line that runs east to a fixed corner, and from there 1 km toward `exitBearingDeg`. */
export function buildCornerPoints({ approachM = 1000, exitBearingDeg = 180 } = {}) {
  const approach = buildTrackPoints({
    start: movePosition(CORNER, 270, SPACING_M),
    bearingDeg: 270,
    pointCount: approachM / SPACING_M,
    spacingM: SPACING_M,
  });
  const exit = buildTrackPoints({
    start: CORNER,
    bearingDeg: exitBearingDeg,
    pointCount: 101,
    spacingM: SPACING_M,
  });
  return [...approach.reverse(), ...exit];
}

export function buildInsertedNote(route: Route, totalDistM: number, text: string): RoadbookNote {
  const path = route.roadbookOnly ? null : measurePath(route.geometry);
  return {
    id: randomUUID(),
    index: 0,
    totalDistM,
    partialDistM: 0,
    turnAngleDeg: 0,
    capDeg: path && measureLineTurn(path, totalDistM).capDeg,
    icons: [],
    text,
    edited: true,
    dangerLevel: 0,
    position: path && getPositionAtDistance(path, totalDistM),
    maneuvers: [],
    tulip: null,
  };
}

/** Sends `note` with `changes` as an edit that was made on the version of `route`. */
export function sendNote(
  user: TestUser,
  route: Route,
  note: RoadbookNote,
  changes: Partial<RoadbookNote> = {}
) {
  return user.api
    .put(`/routes/${route.id}/notes/${note.id}`)
    .send({ ...note, edited: true, ...changes, routeVersion: route.version });
}

export function sendNoteDeletion(user: TestUser, route: Route, note: RoadbookNote) {
  return user.api.delete(`/routes/${route.id}/notes/${note.id}`);
}
