import { randomUUID } from 'node:crypto';
import { renumberNotes, type RoadbookNote } from '@dustbook/core/roadbook';
import type { SpeedZone, Waypoint } from '@dustbook/core/route';
import type { TestUser } from './testServer';

interface ImportedRoute {
  trackId?: string | null;
  notes?: Partial<RoadbookNote>[];
  waypoints?: Waypoint[];
  speedZones?: SpeedZone[];
}

export function buildImportedNote({ totalDistM = 0, ...overrides }: Partial<RoadbookNote>) {
  return {
    id: randomUUID(),
    totalDistM,
    turnAngleDeg: 0,
    capDeg: null,
    icons: [],
    text: `Note at ${totalDistM} m`,
    edited: false,
    dangerLevel: 0,
    position: null,
    maneuvers: [],
    tulip: null,
    imported: { printedTotalM: totalDistM, tulipImage: null, descriptionImage: null, elements: [] },
    ...overrides,
  };
}

/** Returns the id of a route with an imported roadbook. Without `trackId` it is roadbook-only. */
export async function createImportedRoute(
  user: TestUser,
  {
    trackId = null,
    notes = [{ totalDistM: 0 }, { totalDistM: 1000 }],
    waypoints = [],
    speedZones = [],
  }: ImportedRoute = {}
) {
  const id = randomUUID();
  const roadbook = { notes: renumberNotes(notes.map(buildImportedNote)), waypoints, speedZones };
  await user.api
    .put(`/routes/${id}`)
    .send({ name: 'Test roadbook', trackId, roadbook })
    .expect(204);
  return id;
}
