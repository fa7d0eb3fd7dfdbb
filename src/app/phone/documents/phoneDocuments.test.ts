import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { phoneDocuments } from './phoneDocuments';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

function createFile(...pathSegments: ConstructorParameters<typeof File>) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(BYTES);
  return file;
}

it('opens the picker for every file type, without a copy', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await phoneDocuments.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('returns the display name and the size of a picked file', async () => {
  const { uri } = createFile(Paths.cache, '42');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Stage.gpx', lastModified: 0 }] });

  expect(await phoneDocuments.pickDocument()).toMatchObject({ name: 'Stage.gpx', sizeBytes: 3 });
});

it('deletes the copy in the iOS inbox', async () => {
  const file = createFile(Paths.document, 'Inbox', 'Stage.gpx');

  (await phoneDocuments.openDocument(file.uri)).deleteCopy();

  expect(file.exists).toBe(false);
});

it('keeps a file outside the iOS inbox', async () => {
  const file = createFile(Paths.cache, 'Documents', 'Inbox', 'Stage.gpx');

  (await phoneDocuments.openDocument(file.uri)).deleteCopy();

  expect(file.exists).toBe(true);
});

it('prints with the page size of the job and without the system font scale', async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: createFile(Paths.cache, 'print.pdf').uri, numberOfPages: 1 });

  await phoneDocuments.printToPdf({ html: '<html>', widthPt: 420, heightPt: 595 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<html>',
    width: 420,
    height: 595,
    textZoom: 100,
  });
});

it('shares an OpenRally file under its name, as GPX', async () => {
  await phoneDocuments.shareDocument({
    name: 'Stage.openrally.gpx',
    kind: 'openrally',
    bytes: BYTES,
  });

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/exports\/Stage\.openrally\.gpx$/),
    {
      mimeType: 'application/gpx+xml',
      UTI: 'com.topografix.gpx',
    }
  );
});

it('replaces the previous export of the same name', async () => {
  const document = { name: 'Stage.pdf', kind: 'pdf', bytes: BYTES } as const;
  await phoneDocuments.shareDocument(document);

  await phoneDocuments.shareDocument({ ...document, bytes: new Uint8Array([9]) });

  expect([...(await new File(Paths.cache, 'exports', 'Stage.pdf').bytes())]).toEqual([9]);
});
