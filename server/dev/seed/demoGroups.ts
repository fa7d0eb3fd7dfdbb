import type { Competition } from '../../src/modules/trips/schemas';
import { DEMO_ITINERARIES } from '../demoRegion/demoTracks';
import type { TestUserProfile } from '../testLogins/repository';
import { TEST_USERS } from '../testLogins/testUsers';

export type DemoRider = Required<TestUserProfile>;

export interface DemoRide {
  speedKmh: number;
  /** Each one passes the waypoint with `order` at `offsetM` to the right; negative is to the left. */
  detours: { order: number; offsetM: number }[];
}

export interface DemoTrip {
  name: string;
  /** The name of one of the organiser's routes. */
  routeName: string;
  daysFromToday: number;
  competition: Competition;
  participants: { rider: DemoRider; ride?: DemoRide }[];
}

export interface DemoGroup {
  name: string;
  organiser: DemoRider;
  members: DemoRider[];
  trips: DemoTrip[];
}

function defineRider(idSuffix: string, displayName: string): DemoRider {
  return { id: `00000000-0000-4000-8000-000000000${idSuffix}`, displayName, isPremium: false };
}

const { free: frida, premium: pablo } = TEST_USERS;
const amira = defineRider('901', 'Amira Haddad');
const jonas = defineRider('902', 'Jonas Keller');
const chiara = defineRider('903', 'Chiara Moretti');
const tomasz = defineRider('904', 'Tomasz Wójcik');

const TIMED_COMPETITION: Competition = { enabled: true, scoreWaypoints: true, scoreTime: true };
const UNTIMED_COMPETITION: Competition = { ...TIMED_COMPETITION, scoreTime: false };
const NO_COMPETITION: Competition = { ...UNTIMED_COMPETITION, enabled: false };

export const DEMO_GROUPS: DemoGroup[] = [
  {
    name: 'Tamrout Rally Club',
    organiser: pablo,
    members: [amira, frida, jonas, chiara, tomasz],
    trips: [
      {
        name: 'Club navigation cup',
        routeName: DEMO_ITINERARIES.oldMineRoad.name,
        daysFromToday: -13,
        competition: TIMED_COMPETITION,
        participants: [
          { rider: amira, ride: { speedKmh: 34, detours: [] } },
          { rider: pablo, ride: { speedKmh: 38, detours: [{ order: 2, offsetM: 60 }] } },
          { rider: frida, ride: { speedKmh: 30, detours: [{ order: 3, offsetM: -220 }] } },
          {
            rider: jonas,
            ride: {
              speedKmh: 26,
              detours: [
                { order: 1, offsetM: -300 },
                { order: 4, offsetM: 450 },
              ],
            },
          },
          { rider: chiara },
        ],
      },
      {
        name: 'Dune challenge',
        routeName: DEMO_ITINERARIES.duneCrossing.name,
        daysFromToday: 15,
        competition: TIMED_COMPETITION,
        participants: [{ rider: amira }, { rider: frida }, { rider: tomasz }],
      },
    ],
  },
  {
    name: 'Gravel friends',
    organiser: frida,
    members: [chiara, pablo, tomasz],
    trips: [
      {
        name: 'First sand',
        routeName: DEMO_ITINERARIES.duneCrossing.name,
        daysFromToday: -34,
        competition: UNTIMED_COMPETITION,
        participants: [
          { rider: frida, ride: { speedKmh: 32, detours: [] } },
          { rider: chiara, ride: { speedKmh: 28, detours: [{ order: 2, offsetM: 140 }] } },
          { rider: pablo, ride: { speedKmh: 36, detours: [{ order: 3, offsetM: -380 }] } },
        ],
      },
      {
        name: 'Oasis breakfast ride',
        routeName: DEMO_ITINERARIES.palmGroves.name,
        daysFromToday: 6,
        competition: NO_COMPETITION,
        participants: [{ rider: chiara }, { rider: tomasz }],
      },
    ],
  },
];
