import { movePosition } from '@dustbook/core/geometry';
import { MAX_IMPORTED_PLACE_COUNT } from '@dustbook/core/limits';
import { randomUUID } from 'expo-crypto';
import { buildLine, formatSegment, formatTrack, ORIGIN, readFile } from '@test/gpxFactory';
import { runSteps } from '@/shared/lib/steps';
import { buildImportChanges } from './importChanges';
import { createInitialSelection, planImport, type ImportSelection } from './importPlan';

const FUEL_WAYPOINT = `<wpt lat="${ORIGIN.lat}" lon="${ORIGIN.lon}"><name>Fuel</name></wpt>`;
const OPENRALLY_ROW =
  '<wpt lat="0" lon="0"><desc>Gate</desc><extensions><or:distance>0.1</or:distance></extensions></wpt>';

async function createRequest(body: string, selection: Partial<ImportSelection> = {}) {
  const bytes = Buffer.from(
    `<gpx xmlns:or="http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3">${body}</gpx>`
  );
  const result = await readFile(bytes);
  if (result.status !== 'read') throw new Error(`Expected status=read, got ${result.status}`);
  const { content } = result;
  const plan = planImport(content, { ...createInitialSelection(content), ...selection });
  return { file: { bytes, content }, plan, routeName: content.name };
}

async function listImportedRoutes(body: string, selection?: Partial<ImportSelection>) {
  const request = await createRequest(body, selection);
  const changes = await runSteps(buildImportChanges(request, randomUUID()));
  return changes.filter(({ recordType }) => recordType === 'route').map(({ content }) => content);
}

it('creates one route for each track that is not joined', async () => {
  const northLine = buildLine({ start: movePosition(ORIGIN, 0, 1000) });
  const body = `<trk><name>South</name>${formatSegment()}</trk>
    <trk><name>North</name>${formatSegment(northLine)}</trk>`;

  const routes = await listImportedRoutes(body, { indexes: [0, 1], isJoined: false });

  expect(routes).toMatchObject([{ name: 'South' }, { name: 'North' }]);
});

it('adds only the waypoints on the line to the route', async () => {
  const routes = await listImportedRoutes(
    `${FUEL_WAYPOINT}<wpt lat="40" lon="2"/>${formatTrack()}`
  );

  expect(routes).toMatchObject([{ status: 'draft', waypoints: [{ name: 'Fuel' }] }]);
});

it.each([
  { track: formatTrack(), roadbookOnly: false },
  { track: '', roadbookOnly: true },
])(
  'creates a ready route from OpenRally with roadbookOnly=$roadbookOnly',
  async ({ track, roadbookOnly }) => {
    const routes = await listImportedRoutes(OPENRALLY_ROW + track);

    expect(routes).toMatchObject([{ status: 'ready', roadbookOnly, notes: [{ text: 'Gate' }] }]);
  }
);

it('refuses more places than the limit', async () => {
  const placeCount = MAX_IMPORTED_PLACE_COUNT + 1;

  const { plan } = await createRequest(FUEL_WAYPOINT.repeat(placeCount), {
    indexes: [...Array(placeCount).keys()],
  });

  expect(plan.exceededLimit).toBe('too_many_places');
});
