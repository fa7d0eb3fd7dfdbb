import { movePosition } from '@dustbook/core/geometry';
import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import {
  buildLine,
  formatSegment,
  formatTrack,
  ORIGIN,
  readContent,
  readFile,
} from '@test/gpxFactory';

const TRACK = formatTrack();

function formatNamedFile(name: string) {
  return `<gpx><trk><name>${name}</name>${formatSegment()}</trk></gpx>`;
}

async function readPointCounts(body: string) {
  const { tracks } = await readContent(`<gpx>${body}</gpx>`);
  return tracks.map((track) => track.points.length);
}

/** Reads a track that starts with `pointXml`. */
function readWithFirstPoint(pointXml: string) {
  return readContent(`<gpx>${TRACK.replace('<trkseg>', `<trkseg>${pointXml}`)}</gpx>`);
}

describe('dialects', () => {
  it.each([
    ['GPX 1.0', `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${TRACK}</gpx>`],
    ['a prefix', `<gpx>${TRACK}</gpx>`.replace(/<(\/?)/g, '<$1g:')],
    ['an undeclared prefix', `<gpx>${TRACK}<extensions><locus:x/></extensions></gpx>`],
    ['blank lines before the declaration', `\n\n<?xml version="1.0"?><gpx>${TRACK}</gpx>`],
    ['a DOCTYPE without declarations', `<!DOCTYPE gpx><gpx>${TRACK}</gpx>`],
    ['a track inside a comment', `<gpx><!-- ${TRACK} -->${TRACK}</gpx>`],
    ['padding after the root', `<gpx>${TRACK}</gpx>${'\0'.repeat(100)}`],
    ['points outside a segment', `<gpx>${TRACK.replace(/<\/?trkseg>/g, '')}</gpx>`],
  ])('reads %s', async (_title, xml) => {
    const { tracks } = await readContent(xml);

    expect(tracks).toMatchObject([{ distanceM: expect.closeTo(200) }]);
  });

  it.each([
    ['UTF-16 with a byte order mark', Buffer.from(`\ufeff${formatNamedFile('Étape')}`, 'utf16le')],
    [
      'declared ISO-8859-1',
      Buffer.from(
        `<?xml version="1.0" encoding="ISO-8859-1"?>${formatNamedFile('Étape')}`,
        'latin1'
      ),
    ],
  ])('decodes %s', async (_title, bytes) => {
    expect((await readContent(bytes)).name).toBe('Étape');
  });
});

describe('names', () => {
  it.each([
    ['a bare ampersand', 'Sand & rock', 'Sand & rock'],
    ['digits', '007', '007'],
    ['character references', '&#201;&#x74;ape &amp;lt;', 'Étape &lt;'],
    ['CDATA', '<![CDATA[<b> &amp; ]]>', '<b> &amp;'],
    ['control characters', 'a\0b\u0007c', 'a b c'],
    ['an emoji across the length limit', `${'a'.repeat(99)}🏁`, 'a'.repeat(99)],
  ])('reads a name with %s', async (_title, source, expectedName) => {
    expect((await readContent(formatNamedFile(source))).name).toBe(expectedName);
  });

  it('falls back to the metadata name', async () => {
    const { name } = await readContent(`<gpx><metadata><name>Erg</name></metadata>${TRACK}</gpx>`);

    expect(name).toBe('Erg');
  });

  it('numbers unnamed tracks after the file', async () => {
    const { tracks } = await readContent(`<gpx>${TRACK}${TRACK}</gpx>`);

    expect(tracks.map((track) => track.name)).toEqual(['ride', 'ride (2)']);
  });
});

describe('tracks and routes', () => {
  const ROUTE = '<rte><rtept lat="31" lon="-4"/><rtept lat="31.1" lon="-4"/></rte>';

  it.each([
    [499, [6]],
    [501, [3, 3]],
  ])('reads segments %i m apart as tracks of %j points', async (gapM, expectedCounts) => {
    const nextLine = buildLine({ start: movePosition(ORIGIN, 0, 200 + gapM) });

    const pointCounts = await readPointCounts(
      `<trk>${formatSegment()}${formatSegment(nextLine)}</trk>`
    );

    expect(pointCounts).toEqual(expectedCounts);
  });

  it('reports a track without length as skipped', async () => {
    const content = await readContent(`<gpx>${formatTrack([ORIGIN, ORIGIN])}${TRACK}</gpx>`);

    expect(content).toMatchObject({ tracks: [{}], skipped: { emptyTrackCount: 1 } });
  });

  it('prefers tracks to routes', async () => {
    expect(await readPointCounts(ROUTE + TRACK)).toEqual([3]);
  });

  it('reads routes when no track has length', async () => {
    expect(await readPointCounts(`${ROUTE}<trk/>`)).toEqual([2]);
  });

  it('puts Garmin shaping points after their route point, across chunks', async () => {
    const line = buildLine({ pointCount: 3000 });
    const [first, ...attributes] = line.map(({ lat, lon }) => `lat="${lat}" lon="${lon}"`);
    const last = attributes.pop();
    const shapingPoints = attributes.map((text) => `<gpxx:rpt ${text}/>`).join('');

    const { tracks } = await readContent(
      `<gpx><rte><rtept ${first}><extensions><gpxx:RoutePointExtension>${shapingPoints}</gpxx:RoutePointExtension></extensions></rtept><rtept ${last}/></rte></gpx>`
    );

    expect(tracks[0].points).toMatchObject(line);
  });

  it('keeps the sections of a country file apart', async () => {
    const section = formatTrack(buildLine({ pointCount: 300 }));

    expect(await readPointCounts(section.repeat(40))).toEqual(Array(40).fill(300));
  });

  it('measures a track across the antimeridian', async () => {
    const line = [
      { lat: 0, lon: 179.999 },
      { lat: 0, lon: -179.999 },
    ];

    const { tracks } = await readContent(`<gpx>${formatTrack(line)}</gpx>`);

    expect(tracks[0].distanceM).toBeCloseTo(222.4, 1);
  });

  it('offers the waypoints of a file without a track as places', async () => {
    const content = await readContent(
      '<gpx><wpt lat="31" lon="-4"><name>Well</name><desc>Dry</desc></wpt><wpt lat="32" lon="-4"/></gpx>'
    );

    expect(content.waypoints).toEqual([
      { lat: 31, lon: -4, name: 'Well', note: 'Dry' },
      { lat: 32, lon: -4, name: 'ride 2', note: '' },
    ]);
  });
});

describe('points', () => {
  it.each([
    ['an exponent', 'lat="3.1E1" lon="-4.5e-4"', { lat: 31, lon: -0.00045 }],
    ['a decimal comma', 'lat="31,5" lon="-4,25"', { lat: 31.5, lon: -4.25 }],
    ['one zero coordinate', 'lat="0" lon="-4"', { lat: 0, lon: -4 }],
  ])('reads a point with %s', async (_title, attributes, expectedPoint) => {
    const { tracks } = await readWithFirstPoint(`<trkpt ${attributes}/>`);

    expect(tracks[0].points[0]).toMatchObject(expectedPoint);
  });

  it.each([
    'lat="31"',
    'lat="31" lon=""',
    'lat="0" lon="0.0"',
    'lat="91" lon="1"',
    'lat="0x1" lon="1"',
  ])('reports a point with %s as skipped', async (attributes) => {
    const content = await readWithFirstPoint(`<trkpt ${attributes}/>`);

    expect(content).toMatchObject({
      tracks: [{ distanceM: expect.closeTo(200) }],
      skipped: { invalidPointCount: 1 },
    });
  });

  it.each([
    ['2026-05-01T10:00:00', Date.UTC(2026, 4, 1, 10)],
    ['2026-05-01 12:00:00.25+0200', Date.UTC(2026, 4, 1, 10, 0, 0, 250)],
    ['2026-02-30T10:00:00Z', null],
    ['Invalid Date', null],
  ])('reads the time %s as %s', async (time, expectedTime) => {
    const { tracks } = await readWithFirstPoint(
      `<trkpt lat="31" lon="-4"><time>${time}</time></trkpt>`
    );

    expect(tracks[0].points[0].t).toBe(expectedTime);
  });

  it('ignores an elevation inside the extensions', async () => {
    const { tracks } = await readWithFirstPoint(
      '<trkpt lat="31" lon="-4"><extensions><ele>1</ele></extensions><ele>812.5</ele></trkpt>'
    );

    expect(tracks[0].points[0].ele).toBe(812.5);
  });

  it.each([0, -10])('keeps document order at a time step of %i s', async (intervalS) => {
    const { tracks } = await readContent(`<gpx>${formatTrack(buildLine(), intervalS)}</gpx>`);

    expect(tracks[0].points).toMatchObject(buildLine());
  });
});

describe('errors', () => {
  it.each([
    ['empty_file', 'unreadable_file', ' \n'],
    ['web_page', 'unreadable_file', '<!DOCTYPE html><html lang=en><body>Sign in<br></body></html>'],
    ['other_format', 'unreadable_file', '<kml/>'],
    ['other_format', 'unreadable_file', '{"type":"FeatureCollection"}'],
    [
      'unsupported_encoding',
      'unreadable_file',
      '<?xml version="1.0" encoding="ISO-2022-KR"?><gpx/>',
    ],
    ['truncated', 'unreadable_file', `<gpx>${TRACK}`],
    ['malformed_xml', 'unreadable_file', `<gpx>${TRACK}</rte></gpx>`],
    ['malformed_xml', 'unreadable_file', `<gpx>${TRACK}</gpx><gpx>${TRACK}</gpx>`],
    ['malformed_xml', 'unreadable_file', `<gpx>${TRACK}${'\0'.repeat(512)}</gpx>`],
    ['doctype_entities', 'unreadable_file', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>'],
    ['nesting_too_deep', 'unreadable_file', `<gpx>${'<a>'.repeat(100_000)}`],
    ['element_too_large', 'unreadable_file', formatNamedFile('a'.repeat(5_000_000))],
    ['element_too_large', 'unreadable_file', `<gpx><wpt>${'<a/>'.repeat(20_001)}</wpt></gpx>`],
    ['no_track', 'no_track', '<gpx><trk><trkseg/></trk></gpx>'],
    [
      'too_many_waypoints',
      'too_many_points',
      `<gpx>${'<wpt lat="1" lon="1"/>'.repeat(10_001)}</gpx>`,
    ],
    ['file_too_large', 'file_too_large', new Uint8Array(MAX_FILE_SIZE_BYTES + 1)],
  ])('reports cause %s with code %s', async (cause, code, content) => {
    const result = await readFile(content);

    expect(result.status === 'failed' && [result.error.cause, result.error.code]).toEqual([
      cause,
      code,
    ]);
  });

  it('accepts exactly 50,000 points', async () => {
    const line = buildLine({ pointCount: 50_000, spacingM: 5 });

    expect(await readPointCounts(formatTrack(line))).toEqual([50_000]);
  });

  it('offers the tracks that fit when the file has too many points', async () => {
    const longTrack = formatTrack(buildLine({ pointCount: 50_001, spacingM: 5 }));

    const result = await readFile(`<gpx>${longTrack}${TRACK}</gpx>`);

    expect(result).toMatchObject({
      error: expect.objectContaining({ code: 'too_many_points' }),
      fittingContent: { tracks: [{ distanceM: expect.closeTo(200) }] },
    });
  });
});

describe('progress', () => {
  const LONG_FILE = `<gpx>${formatTrack(buildLine({ pointCount: 5000 }))}</gpx>`;

  // Every step then uses up its time slice, however fast the machine is.
  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  it('ascends through intermediate values to 1', async () => {
    const values: number[] = [];

    await readFile(LONG_FILE, { onProgress: (progress) => values.push(progress) });

    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(new Set(values).size).toBeGreaterThan(3);
    expect(values.at(-1)).toBe(1);
  });

  it('stops at the step after the signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = await readFile(LONG_FILE, { signal: controller.signal, onProgress });

    expect(result).toEqual({ status: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });
});
