import { DEMO_ITINERARIES, type DemoItinerary } from '../demoRegion/demoTracks';
import { JUNCTIONS } from '../demoRegion/roadNetwork';
import type { GridPoint } from '../demoRegion/shapes';
import type { TestUserProfile } from '../testLogins/repository';
import { TEST_USERS } from '../testLogins/testUsers';

export interface DemoOccupancy {
  capacity: number;
  ridersCount: number;
}

export interface DemoPlace {
  name: string;
  point: GridPoint;
  note: string;
}

export interface DemoPublisher {
  id: string;
  tracks: (DemoItinerary & DemoOccupancy)[];
  places: (DemoPlace & DemoOccupancy)[];
}

/** What a test user shares with the group that they organise. */
export interface DemoGroupShares {
  ownerId: string;
  itinerary: DemoItinerary;
  place: DemoPlace;
}

export const EXPLORE_RIDERS: Required<TestUserProfile>[] = [
  'Youssef Amrani',
  'Léa Fontaine',
  'Marta Ribeiro',
  'Sven Aalto',
  'Nadia Benali',
  'Owen Pryce',
  'Ines Duarte',
  'Karim Ziani',
  'Hanna Vogt',
  'Luca Ferri',
  'Maya Novak',
  'Teo Marín',
  'Ruth Okafor',
].map((displayName, index) => ({
  id: `00000000-0000-4000-8000-000000000${801 + index}`,
  displayName,
  isPremium: false,
}));

const [youssef, lea, marta] = EXPLORE_RIDERS;

/** A publisher of tracks has three of them, as the publishing rule requires. */
export const DEMO_PUBLISHERS: DemoPublisher[] = [
  {
    id: marta.id,
    tracks: [],
    places: [
      {
        name: 'Ksar Qdim ruins',
        point: JUNCTIONS.ruin,
        note: 'Park outside the walls and walk in. Best light in the last hour before sunset.',
        capacity: 15,
        ridersCount: 2,
      },
      {
        name: 'Hassi Lahmar well',
        point: JUNCTIONS.well,
        note: 'The only shade on the Salt Piste. Herders water their goats here, so arrive slowly.',
        capacity: 10,
        ridersCount: 0,
      },
    ],
  },
  {
    id: lea.id,
    tracks: [
      {
        name: 'Fossil beds loop',
        stops: 'crossroads plain camp fossilBed southTurn',
        capacity: 30,
        ridersCount: 3,
      },
      {
        name: 'Lac Amezrif to the canyon',
        stops: 'amezrif lakeTurn damFoot mesa canyon southTurn',
        capacity: 15,
        ridersCount: 11,
      },
      {
        name: 'Crêtes de l’Azgar',
        stops: 'amezrif spring saddle mine pass',
        capacity: 8,
        ridersCount: 5,
      },
    ],
    places: [
      {
        name: 'Café du Tizi',
        point: JUNCTIONS.pass,
        note: 'Mint tea and omelettes at the top of the pass. Cash only, closed on Fridays.',
        capacity: 25,
        ridersCount: 9,
      },
    ],
  },
  {
    id: youssef.id,
    tracks: [
      {
        name: 'Salt Piste',
        stops: 'mesa well crossroads plain camp tiniri saltPan oumjal',
        capacity: 40,
        ridersCount: 9,
      },
      {
        name: 'Tizi switchbacks',
        stops: 'roundaboutNorth foothill pass acacia tassilt',
        capacity: 12,
        ridersCount: 12,
      },
      {
        name: 'Ouzal gorge',
        stops: 'roundaboutEast eastTurn acacia gorge sheepfold cairn oumjal',
        capacity: 20,
        ridersCount: 7,
      },
    ],
    places: [
      {
        name: 'Erg Tiniri bivouac',
        point: JUNCTIONS.camp,
        note: 'Firm ground at the foot of the dunes, with room for a few tents. No water. Take your rubbish with you.',
        capacity: 8,
        ridersCount: 6,
      },
    ],
  },
];

export const DEMO_GROUP_SHARES: DemoGroupShares[] = [
  {
    ownerId: TEST_USERS.free.id,
    itinerary: DEMO_ITINERARIES.palmGroves,
    place: {
      name: 'Aït Nour square',
      point: JUNCTIONS.aitNour,
      note: 'We meet here at 8:30. Fill up in Tamrout first.',
    },
  },
  {
    ownerId: TEST_USERS.premium.id,
    itinerary: DEMO_ITINERARIES.ridgePiste,
    place: {
      name: 'Club paddock',
      point: JUNCTIONS.quarry,
      note: 'Leave vans and trailers in the old quarry. Briefing is 20 minutes before the first start.',
    },
  },
];
