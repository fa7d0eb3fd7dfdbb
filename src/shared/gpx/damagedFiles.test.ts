import fc from 'fast-check';
import { RouteInput, TrackInput } from '@/shared/api/generated/schemas';
import { buildLine, formatSegment, readFile } from '@test/gpxFactory';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 500 };
const POINT_COUNT = 8;
const LINE = buildLine({ pointCount: POINT_COUNT });
const TRACK = `<trk><name>Étape</name>${formatSegment(LINE.slice(0, 4), 10)}${formatSegment(LINE.slice(4))}</trk>`;
const GPX_FILE = Buffer.from(`<?xml version="1.0" encoding="UTF-8"?><gpx><!-- a -->${TRACK}</gpx>`);
const OPENRALLY_FILE = Buffer.from(
  `<gpx xmlns:o="http://www.openrally.org/xmlschemas/GpxExtensions/v1.0.3">
  <wpt lat="31" lon="-4"><desc>Go</desc><extensions><o:distance>0.00</o:distance><o:cap>120</o:cap><o:dz>40</o:dz>
  <o:wpm clear="100" name="A"/><o:tulip><![CDATA[data:image/png;base64,iVBORw0KGgoAAAA=]]></o:tulip></extensions></wpt>
  <wpt lat="0" lon="0"><extensions><o:distance>0.500</o:distance><o:danger>2</o:danger><o:fz/><o:reset>1.5</o:reset></extensions></wpt>
  ${TRACK}</gpx>`
);

/** Replaces up to one byte of `file` with up to one other. */
function createMutationArbitrary(file: Buffer) {
  const byteArbitrary = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('<>/"&=!?-e9 ')));
  return fc
    .tuple(fc.noBias(fc.nat(file.length - 1)), fc.nat(1), fc.array(byteArbitrary, { maxLength: 1 }))
    .map(([index, removedCount, inserted]) =>
      Buffer.concat([
        file.subarray(0, index),
        Buffer.from(inserted),
        file.subarray(index + removedCount),
      ])
    );
}

it.each([
  ['GPX', GPX_FILE],
  ['OpenRally', OPENRALLY_FILE],
])('refuses a %s file that is cut at any byte', async (_format, file) => {
  for (let length = 0; length < file.length; length++) {
    const result = await readFile(file.subarray(0, length));

    expect(result.status === 'failed' && result.error.code).toBe('unreadable_file');
  }
});

it('returns every point of a mutated track, or reports a loss', () =>
  fc.assert(
    fc.asyncProperty(createMutationArbitrary(GPX_FILE), async (bytes) => {
      const result = await readFile(bytes);
      fc.pre(result.status === 'read');

      const { tracks, skipped } = result.content;
      const isWhole = tracks.flatMap((track) => track.points).length === POINT_COUNT;
      expect(isWhole || Object.values(skipped).some((count) => count > 0)).toBe(true);
    }),
    PROPERTY_OPTIONS
  ));

it('returns only content that the API accepts from a mutated roadbook', () =>
  fc.assert(
    fc.asyncProperty(createMutationArbitrary(OPENRALLY_FILE), async (bytes) => {
      const result = await readFile(bytes);
      fc.pre(result.status === 'read');

      const { name, tracks, roadbook } = result.content;
      const route = { name, trackId: null, roadbook: roadbook ?? undefined };
      expect(RouteInput.safeParse(route).error).toBeUndefined();
      for (const track of tracks) {
        expect(TrackInput.safeParse({ ...track, source: 'openrally' }).error).toBeUndefined();
      }
    }),
    PROPERTY_OPTIONS
  ));
