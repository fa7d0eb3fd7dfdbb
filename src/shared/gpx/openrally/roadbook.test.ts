import { movePosition } from '@dustbook/core/geometry';
import { buildLine, formatTrack, ORIGIN, readContent } from '@test/gpxFactory';

const NAMESPACE = 'http://www.openrally.org/xmlschemas/GpxExtensions/v0.2';
const PNG_URL = 'data:image/png;base64,iVBORw0KGgoAAAAN';
const IMPERIAL = '<metadata><extensions><o:units>statue</o:units></extensions></metadata>';

function formatRow(distance: number, elements = '', { lat, lon } = { lat: 0, lon: 0 }) {
  return `<wpt lat="${lat}" lon="${lon}"><extensions><o:distance>${distance}</o:distance>${elements}</extensions></wpt>`;
}

async function readRoadbook(...children: string[]) {
  const content = await readContent(`<gpx xmlns:o="${NAMESPACE}">${children.join('')}</gpx>`);
  if (!content.roadbook) throw new Error(`Expected a roadbook, found format=${content.format}`);
  return { ...content.roadbook, skipped: content.skipped };
}

async function readTotalsM(...children: string[]) {
  const { notes } = await readRoadbook(...children);
  return notes.map((note) => Math.round(note.totalDistM));
}

async function readZoneValues(...children: string[]) {
  const { speedZones } = await readRoadbook(...children);
  return speedZones.map((zone) => [zone.startDistM, zone.endDistM, zone.limitKmh]);
}

async function readTulipImage(source: string) {
  const { notes } = await readRoadbook(formatRow(0, `<o:tulip>${source}</o:tulip>`));
  return notes[0].imported?.tulipImage;
}

function decodeImage(imageUrl: string | null | undefined) {
  return Buffer.from(imageUrl?.split(',')[1] ?? '', 'base64').toString();
}

describe('notes', () => {
  it("does not take another program's distance extension for OpenRally", async () => {
    const { format } = await readContent(
      `<gpx xmlns:o="https://osmand.net">${formatRow(1, '', ORIGIN)}</gpx>`
    );

    expect(format).toBe('gpx');
  });

  it('stores CAP 360 as 0', async () => {
    const { notes } = await readRoadbook(formatRow(0, '<o:cap>360</o:cap>'));

    expect(notes[0].capDeg).toBe(0);
  });

  it.each(['<o:danger>2</o:danger>', '<o:twodanger/>'])('reads %s', async (element) => {
    const { notes } = await readRoadbook(formatRow(0, element));

    expect(notes[0].dangerLevel).toBe(2);
  });

  it('keeps elements that the app does not use', async () => {
    const { notes } = await readRoadbook(formatRow(0, '<o:timecontrol allowed="60"/>'));

    expect(notes[0].imported?.elements).toEqual([
      { name: 'timecontrol', text: '', attributes: { allowed: '60' } },
    ]);
  });

  it('converts miles, mph and yards', async () => {
    const roadbook = await readRoadbook(
      IMPERIAL,
      formatRow(1, '<o:dz/><o:speed>25</o:speed><o:wpm clear="100"/>', ORIGIN),
      formatRow(2, '<o:fz/>')
    );

    expect(roadbook).toMatchObject({
      speedZones: [{ startDistM: 1609.344, endDistM: 3218.688, limitKmh: 40 }],
      waypoints: [{ radiusM: 91 }],
    });
  });

  it('gives a waypoint without `clear` the usual radius of its type', async () => {
    const { waypoints } = await readRoadbook(formatRow(1, '<o:wpc name="K9"/>', ORIGIN));

    expect(waypoints).toMatchObject([{ ...ORIGIN, name: 'K9', distM: 1000, radiusM: 300 }]);
  });
});

describe('distances', () => {
  it('continues after a reset', async () => {
    expect(await readTotalsM(formatRow(5, '<o:reset>1</o:reset>'), formatRow(3))).toEqual([
      5000, 7000,
    ]);
  });

  it('continues after a restart that has no reset', async () => {
    expect(await readTotalsM(formatRow(50), formatRow(1), formatRow(2))).toEqual([
      50_000, 51_000, 52_000,
    ]);
  });

  it('does not let one mistyped total shift the later rows', async () => {
    expect(await readTotalsM(formatRow(10), formatRow(1.1), formatRow(12))).toEqual([
      10_000, 10_000, 12_000,
    ]);
  });

  it('measures a row without a total from the previous row', async () => {
    const row = formatRow(NaN, '', movePosition(ORIGIN, 0, 300));

    expect(await readTotalsM(formatRow(1, '', ORIGIN), row)).toEqual([1000, 1300]);
  });

  it("corrects the author's odometer by the track", async () => {
    const line = buildLine({ pointCount: 51 });

    const totalsM = await readTotalsM(
      formatRow(3.2, '', line[30]),
      formatRow(4.2),
      formatTrack(line)
    );

    expect(totalsM).toEqual([3000, 4000]);
  });

  it('puts a row on the return leg when its total says so', async () => {
    const line = buildLine({ pointCount: 21 });
    const track = formatTrack([...line, ...[...line].reverse()]);

    expect(await readTotalsM(formatRow(3.6, '', line[5]), track)).toEqual([3500]);
  });
});

describe('speed zones', () => {
  it('ends one zone and starts the next in the same row', async () => {
    const zones = await readZoneValues(
      formatRow(1, '<o:dz>50</o:dz>'),
      formatRow(2, '<o:dz/><o:fz/><o:speed>30</o:speed>'),
      formatRow(3, '<o:fz/>')
    );

    expect(zones).toEqual([
      [1000, 2000, 50],
      [2000, 3000, 30],
    ]);
  });

  it('splits a zone where the limit changes', async () => {
    const zones = await readZoneValues(
      formatRow(1, '<o:dz>50</o:dz>'),
      formatRow(2, '<o:speed>50</o:speed>'),
      formatRow(3, '<o:speed>30</o:speed>'),
      formatRow(4, '<o:fz/>')
    );

    expect(zones).toEqual([
      [1000, 3000, 50],
      [3000, 4000, 30],
    ]);
  });

  it('ends an open zone at the last row', async () => {
    expect(await readZoneValues(formatRow(1, '<o:dz>50</o:dz>'), formatRow(4))).toEqual([
      [1000, 4000, 50],
    ]);
  });

  it('reports a zone without a limit as skipped', async () => {
    const roadbook = await readRoadbook(formatRow(1, '<o:dz/>'), formatRow(2, '<o:fz/>'));

    expect(roadbook).toMatchObject({ speedZones: [], skipped: { speedZoneCount: 1 } });
  });
});

describe('images', () => {
  it.each([
    ['in CDATA with white space', `<![CDATA[\n ${PNG_URL.replace('AAAA', 'AA\nAA')} \n]]>`],
    ['wrapped in SVG', `<![CDATA[<svg>\n<img href="${PNG_URL}"/>\n</svg>]]>`],
    ['with a wrong media type', PNG_URL.replace('png', 'jpg')],
    ['without a header', PNG_URL.split(',')[1]],
  ])('reads a PNG %s', async (_title, source) => {
    expect(await readTulipImage(source)).toBe(PNG_URL);
  });

  it.each([
    ['in CDATA', '<![CDATA[<svg><text x="1">A &amp; B</text></svg>]]>'],
    ['as child elements', '<svg><text x="1">A &amp; B</text></svg>'],
  ])('makes a standalone image of SVG %s', async (_title, source) => {
    expect(decodeImage(await readTulipImage(source))).toBe(
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><text x="1">A &amp; B</text></svg>'
    );
  });

  it.each([
    '<image xlink:href="https://example.com/a.png"/>',
    '<style>@import "https://example.com/a.css";</style>',
    '<path fill="url(//example.com/a.svg)"/>',
  ])('removes the address from %s', async (markup) => {
    const base64 = Buffer.from(`<svg><circle/>${markup}</svg>`).toString('base64');

    const svg = decodeImage(await readTulipImage(`data:image/svg+xml;base64,${base64}`));

    expect(svg).toContain('<circle/>');
    expect(svg).not.toContain('example.com');
  });

  it('reports an image that is an address as skipped', async () => {
    const roadbook = await readRoadbook(
      formatRow(0, '<o:tulip href="https://example.com/a.png"/>')
    );

    expect(roadbook).toMatchObject({
      notes: [{ imported: { tulipImage: null } }],
      skipped: { imageCount: 1 },
    });
  });
});
