import { movePosition } from '@dustbook/core/geometry';
import { MAX_FILE_SIZE_BYTES, MAX_IMPORTED_PLACE_COUNT } from '@dustbook/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { browserDocuments } from '@dev/browser/browserDocuments';
import type { MemoryServer } from '@dev/memory-server';
import { buildLine, formatSegment, formatTrack, ORIGIN } from '@test/gpxFactory';
import { renderApp } from '@test/renderApp';
import type { IncomingDocument } from '@/shared/platform';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  // The real function needs the app's scheme, which Jest does not configure.
  parse: () => ({ scheme: null, hostname: null, path: null, queryParams: null }),
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const NORTH_START = movePosition(ORIGIN, 0, 1000);
const TWO_TRACKS = `<trk><name>South</name>${formatSegment()}</trk>
  <trk><name>North</name>${formatSegment(buildLine({ start: NORTH_START }))}</trk>`;
const FUEL_WAYPOINT = `<wpt lat="${ORIGIN.lat}" lon="${ORIGIN.lon}"><name>Fuel</name></wpt>`;

function createDocument(
  body = formatTrack(),
  fields: Partial<IncomingDocument> = {}
): IncomingDocument {
  const bytes = new Uint8Array(
    Buffer.from(
      `<gpx xmlns:or="http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3">${body}</gpx>`
    )
  );
  return {
    name: 'Stage.gpx',
    sizeBytes: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(),
    ...fields,
  };
}

function pickDocument(document: IncomingDocument | null) {
  const documents = { ...browserDocuments, pickDocument: async () => document };
  return renderApp({ page: { name: 'Import' }, services: { documents } });
}

async function pressControl(role: 'button' | 'checkbox' | 'switch', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function saveRoutes({ records }: MemoryServer, buttonName: string, expectedCount = 1) {
  await pressControl('button', buttonName);
  await waitFor(() => expect(records.listRecords('route')).toHaveLength(expectedCount));
  return records.listRecords('route');
}

describe('reading', () => {
  it('returns to Routes when the rider closes the picker', async () => {
    await pickDocument(null);

    expect(await screen.findByText('No routes yet – import or draw one')).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const document = createDocument(formatTrack(), { sizeBytes: MAX_FILE_SIZE_BYTES + 1 });

    await pickDocument(document);

    await screen.findByText('File too large');
    expect(document.readBytes).not.toHaveBeenCalled();
  });

  it('says when the file is inaccessible', async () => {
    await pickDocument(
      createDocument('', { readBytes: () => Promise.reject(new Error('EACCES')) })
    );

    expect(await screen.findByText(/Dustbook can’t reach it/)).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    await pickDocument(createDocument('', { readBytes: () => new Promise(jest.fn()) }));

    await pressControl('button', 'Cancel');

    expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});

describe('preview', () => {
  it('says what was skipped', async () => {
    await pickDocument(createDocument(formatTrack([...buildLine(), { lat: 0, lon: 0 }])));

    expect(await screen.findByText(/1 point without a position/)).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    await pickDocument(createDocument());
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dune loop');

    await pressControl('button', 'Back');

    expect(await screen.findByText('Discard this import?')).toBeOnTheScreen();
  });

  it('refuses more places than the limit', async () => {
    await pickDocument(createDocument(FUEL_WAYPOINT.repeat(MAX_IMPORTED_PLACE_COUNT + 1)));

    await pressControl('button', 'Select all');

    expect(await screen.findByRole('button', { name: 'Save 501 places' })).toBeDisabled();
  });
});

describe('saving', () => {
  it('uses the typed name', async () => {
    await pickDocument(createDocument());
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dune loop');

    await pressControl('button', 'Save track');

    expect(await screen.findByRole('heading', { name: 'Dune loop' })).toBeOnTheScreen();
  });

  it('joins tracks in the order of picking', async () => {
    const { server } = await pickDocument(createDocument(TWO_TRACKS));
    for (const name of [/South/, /North/, /South/]) await pressControl('checkbox', name);

    const [route] = await saveRoutes(server, 'Save track');

    expect(route).toMatchObject({
      name: 'North',
      geometry: [...buildLine({ start: NORTH_START }), ...buildLine()],
    });
  });

  it('creates one route for each track that is not joined', async () => {
    const { server } = await pickDocument(createDocument(TWO_TRACKS));
    await pressControl('button', 'Select all');
    await pressControl('switch', 'Join into one route');

    const routes = await saveRoutes(server, 'Save 2 tracks', 2);

    expect(routes.map(({ name }) => name).sort()).toEqual(['North', 'South']);
  });

  it('adds only the waypoints on the line to the route', async () => {
    const { server } = await pickDocument(
      createDocument(`${FUEL_WAYPOINT}<wpt lat="40" lon="2"/>${formatTrack()}`)
    );

    const [route] = await saveRoutes(server, 'Save track');

    expect(route).toMatchObject({ status: 'draft', waypoints: [{ name: 'Fuel' }] });
  });

  it('lists the waypoints of a file without a track as places', async () => {
    await pickDocument(createDocument(FUEL_WAYPOINT));

    await pressControl('button', 'Save place');

    expect(await screen.findByRole('button', { name: /Fuel/ })).toBeOnTheScreen();
  });

  it.each([
    { track: formatTrack(), roadbookOnly: false },
    { track: '', roadbookOnly: true },
  ])(
    'creates a ready route from OpenRally with roadbookOnly=$roadbookOnly',
    async ({ track, roadbookOnly }) => {
      const row =
        '<wpt lat="0" lon="0"><desc>Gate</desc><extensions><or:distance>0.1</or:distance></extensions></wpt>';
      const { server } = await pickDocument(createDocument(row + track));

      const [route] = await saveRoutes(server, 'Save roadbook');

      expect(route).toMatchObject({ status: 'ready', roadbookOnly, notes: [{ text: 'Gate' }] });
    }
  );
});

describe('Open with Dustbook', () => {
  const services = {
    documents: { ...browserDocuments, openDocument: async () => createDocument() },
  };

  function sendUrl(url: string) {
    jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
  }

  it('previews the file that launched the app', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValueOnce('file:///Inbox/Stage.gpx');

    await renderApp({ services });

    expect(await screen.findByDisplayValue('Stage')).toBeOnTheScreen();
  });

  it('previews a file that arrives while the app runs', async () => {
    await renderApp({ services });
    await screen.findByText('No routes yet – import or draw one');

    sendUrl('content://mail/attachments/7');

    expect(await screen.findByDisplayValue('Stage')).toBeOnTheScreen();
  });

  it('keeps the file until the rider has signed in', async () => {
    await renderApp({ services, isSignedIn: false });
    sendUrl('content://mail/attachments/7');
    sendUrl('dustbook://sign-in?code=1');

    await pressControl('button', /Sign in/);

    expect(await screen.findByDisplayValue('Stage')).toBeOnTheScreen();
  });
});
