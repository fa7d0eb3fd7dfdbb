import { buildRoadbookRows, type RoadbookNote } from '@dustbook/core/roadbook';

const FIRST_NOTE_NUMBER = 14;
const POSITION = { lat: 0, lon: 0 };
const NOTE_DEFAULTS = { text: '', icons: [], edited: false, dangerLevel: 0, position: POSITION };

const notes: RoadbookNote[] = [
  {
    ...NOTE_DEFAULTS,
    id: 'right-onto-track',
    index: 0,
    totalDistM: 11_620,
    partialDistM: 840,
    turnAngleDeg: 65,
    capDeg: 112,
    maneuvers: [
      {
        ...POSITION,
        kind: 'junction',
        distM: 11_620,
        turn: { type: 'turn', angleDeg: 65 },
        surface: 'track',
      },
      { ...POSITION, kind: 'surface_change', distM: 11_620, surface: 'track' },
    ],
    tulip: {
      route: [
        { surface: 'paved', arcs: [100, 182, 0, 100, 106, 0] },
        { surface: 'track', arcs: [100, 106, 0, 158, 79, 0] },
      ],
      branches: [{ surface: 'paved', arcs: [100, 106, 0, 68, 20, -40] }],
      arrow: { x: 158, y: 79, headingDeg: 65 },
      pin: { x: 100, y: 106, headingDeg: -135 },
      landmarks: [],
    },
  },
  {
    ...NOTE_DEFAULTS,
    id: 'keep-left',
    index: 1,
    totalDistM: 11_850,
    partialDistM: 230,
    turnAngleDeg: -35,
    capDeg: 77,
    maneuvers: [
      { ...POSITION, kind: 'junction', distM: 11_850, turn: { type: 'keep_left', angleDeg: -35 } },
    ],
    tulip: {
      route: [{ surface: 'track', arcs: [110, 182, 0, 110, 110, 0, 80, 50, -20] }],
      branches: [{ surface: 'track', arcs: [110, 110, 0, 168, 32, 25] }],
      arrow: { x: 80, y: 50, headingDeg: -36 },
      pin: { x: 110, y: 110, headingDeg: -135 },
      landmarks: [],
    },
  },
  {
    ...NOTE_DEFAULTS,
    id: 'ford',
    index: 2,
    totalDistM: 13_190,
    partialDistM: 1340,
    turnAngleDeg: 0,
    capDeg: 81,
    maneuvers: [{ ...POSITION, kind: 'landmark', distM: 13_190, landmark: 'ford' }],
    tulip: {
      route: [{ surface: 'track', arcs: [110, 182, 0, 110, 46, 0] }],
      branches: [],
      arrow: { x: 110, y: 46, headingDeg: 0 },
      pin: { x: 110, y: 110, headingDeg: -135 },
      landmarks: [{ kind: 'ford', x: 110, y: 110, headingDeg: 0 }],
    },
  },
];

export const sampleRows = buildRoadbookRows({ notes, waypoints: [], speedZones: [] }).map(
  (row, index) => ({ ...row, noteNumber: FIRST_NOTE_NUMBER + index })
);
