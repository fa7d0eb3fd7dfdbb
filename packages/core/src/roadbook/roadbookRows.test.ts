import type { RoadbookNote } from './note';
import { renumberNotes } from './noteOrder';
import { buildRoadbookRows } from './roadbookRows';

type RoadbookContent = Parameters<typeof buildRoadbookRows>[0];

function buildNote(totalDistM: number, overrides: Partial<RoadbookNote> = {}) {
  return {
    id: String(totalDistM),
    totalDistM,
    turnAngleDeg: 0,
    capDeg: null,
    icons: [],
    text: '',
    edited: false,
    dangerLevel: 0,
    position: null,
    maneuvers: [],
    tulip: null,
    ...overrides,
  };
}

function buildRows(notes: ReturnType<typeof buildNote>[], content: Partial<RoadbookContent> = {}) {
  return buildRoadbookRows({
    notes: renumberNotes(notes),
    waypoints: [],
    speedZones: [],
    ...content,
  });
}

const notesEveryKilometer = [0, 1000, 2000, 3000, 4000].map((distM) => buildNote(distM));

describe('buildRoadbookRows', () => {
  it('marks a note that is under 300 m from the previous one as close', () => {
    const rows = buildRows([buildNote(0), buildNote(299), buildNote(599)]);

    expect(rows.map((row) => row.isClose)).toEqual([false, true, false]);
  });

  it('frames only a note with danger level 3', () => {
    const rows = buildRows([buildNote(0, { dangerLevel: 2 }), buildNote(500, { dangerLevel: 3 })]);

    expect(rows.map((row) => row.hasDangerFrame)).toEqual([false, true]);
  });

  it('prints the total of an imported note after a reset', () => {
    const imported = { printedTotalM: 200, tulipImage: null, descriptionImage: null, elements: [] };

    expect(buildRows([buildNote(5200, { imported })])[0].printedTotalM).toBe(200);
  });

  it('leaves out icons that have no symbol', () => {
    const [row] = buildRows([buildNote(0, { icons: ['gate', 'constructor', 'volcano'] })]);

    expect(row.symbols).toEqual(['gate']);
  });

  it('shows a waypoint on the nearest note', () => {
    const rows = buildRows(notesEveryKilometer, { waypoints: [{ distM: 980, order: 3 }] });

    expect(rows.map((row) => row.waypointNumbers)).toEqual([[], [3], [], [], []]);
  });

  it('keeps a merged waypoint on its note although the next note is nearer', () => {
    const maneuvers = [{ kind: 'waypoint' as const, lat: 0, lon: 0, distM: 95 }];
    const waypoints = [{ distM: 95.6, order: 1 }];

    const rows = buildRows([buildNote(0, { maneuvers }), buildNote(100)], { waypoints });

    expect(rows.map((row) => row.waypointNumbers)).toEqual([[1], []]);
  });

  it('frames a zone from its DZ row to its FZ row', () => {
    const speedZones = [{ startDistM: 1000, endDistM: 3000, limitKmh: 30 }];

    expect(buildRows(notesEveryKilometer, { speedZones })).toMatchObject([
      { isInsideZone: false },
      { isInsideZone: true, isZoneStart: true, isZoneEnd: false, limitKmh: 30 },
      { isInsideZone: true, isZoneStart: false, isZoneEnd: false, limitKmh: null },
      { isInsideZone: true, isZoneStart: false, isZoneEnd: true, limitKmh: null },
      { isInsideZone: false },
    ]);
  });

  it('shows the limit on the first row inside a zone that has no DZ note', () => {
    const speedZones = [{ startDistM: 1500, endDistM: 3500, limitKmh: 50 }];

    const rows = buildRows(notesEveryKilometer, { speedZones });

    expect(rows.map((row) => row.limitKmh)).toEqual([null, null, 50, null, null]);
  });

  it('shows the new limit where one zone ends and the next starts', () => {
    const speedZones = [
      { startDistM: 2000, endDistM: 3000, limitKmh: 50 },
      { startDistM: 1000, endDistM: 2000, limitKmh: 30 },
    ];

    const row = buildRows(notesEveryKilometer, { speedZones })[2];

    expect(row).toMatchObject({ isZoneStart: true, isZoneEnd: true, limitKmh: 50 });
  });
});
