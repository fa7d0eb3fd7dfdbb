import { movePosition } from '@dustbook/core/geometry';
import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { browserDocuments } from '@dev/browser/browserDocuments';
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
  const bytes = new Uint8Array(Buffer.from(`<gpx>${body}</gpx>`));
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

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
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

    await pressControl('button', 'Save track');

    const expectedPoints = [...buildLine({ start: NORTH_START }), ...buildLine()];
    await waitFor(() =>
      expect(server.records.listRecords('track')).toMatchObject([
        { name: 'North', points: expectedPoints },
      ])
    );
  });

  it('lists the waypoints of a file without a track as places', async () => {
    await pickDocument(createDocument(FUEL_WAYPOINT));

    await pressControl('button', 'Save place');

    expect(await screen.findByRole('button', { name: /Fuel/ })).toBeOnTheScreen();
  });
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
