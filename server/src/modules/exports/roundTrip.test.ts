import { randomUUID } from 'node:crypto';
import type { OpenRallyElement } from '@dustbook/core/openrally';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { readGpxFile } from '../../../../src/shared/gpx';
import {
  buildExportedRoute,
  buildNote,
  buildSpeedZone,
  buildWaypoint,
} from '../../../test/exportFactory';
import { routeInputSchema } from '../routes/schemas';
import { writeGpx } from './gpxWriter';
import { writeOpenRally } from './openRallyWriter';
import type { ExportedRoute } from './schemas';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 30 };

async function readXml(xml: string) {
  const result = await readGpxFile({ bytes: Buffer.from(xml), fileName: '', createId: randomUUID });
  if (result.status !== 'read') throw new Error(`Unexpected result: ${JSON.stringify(result)}`);
  return result.content;
}

async function importRoute(xml: string): Promise<ExportedRoute> {
  const { name, tracks, roadbook } = await readXml(xml);
  if (!roadbook) throw new Error('The export has no roadbook');
  return { name, geometry: tracks.at(0)?.points ?? [], segments: [], ...roadbook };
}

async function exportAndImport(route: ExportedRoute) {
  return importRoute(await writeOpenRally(route));
}

function buildImportedNote(
  totalDistM: number,
  printedTotalM: number,
  elements: Partial<OpenRallyElement>[] = []
) {
  return buildNote(totalDistM, {
    imported: {
      printedTotalM,
      tulipImage: null,
      descriptionImage: null,
      elements: elements.map((element) => ({ name: '', text: '', attributes: {}, ...element })),
    },
  });
}

const textArbitrary = fc
  .array(
    fc.constantFrom(
      'a',
      'é',
      '🏁',
      '<b>',
      '&',
      '&amp;',
      '&#65;',
      '"',
      "'",
      ']]>',
      '/',
      '007',
      'true',
      'x y'
    ),
    { maxLength: 12 }
  )
  .map((parts) => parts.join(''));

const distanceArbitrary = fc.integer({ min: 0, max: 10_000 });

function sortByDistance<Item extends { distM: number }>(items: Item[]) {
  return items.toSorted((first, second) => first.distM - second.distM);
}

const routeArbitrary = fc
  .record({
    hasLine: fc.boolean(),
    notes: fc.array(
      fc.record({
        distM: distanceArbitrary,
        text: textArbitrary.map((text) => `Note${text}`),
        capDeg: fc.option(fc.integer({ min: 0, max: 359 })),
        dangerLevel: fc.integer({ min: 0, max: 3 }),
      }),
      { minLength: 1, maxLength: 4 }
    ),
    waypoints: fc.array(
      fc.record({
        distM: distanceArbitrary,
        name: textArbitrary,
        radiusM: fc.integer({ min: 1, max: 5000 }),
        mandatory: fc.boolean(),
      }),
      { maxLength: 3 }
    ),
    zoneEnds: fc.uniqueArray(
      fc.record({
        distM: distanceArbitrary,
        limitKmh: fc.option(fc.integer({ min: 1, max: 250 })),
      }),
      { maxLength: 4, selector: ({ distM }) => distM }
    ),
  })
  .map(({ hasLine, notes, waypoints, zoneEnds }) =>
    buildExportedRoute({
      ...(hasLine ? {} : { geometry: [] }),
      notes: sortByDistance(notes).map(({ distM, ...fields }) => buildNote(distM, fields)),
      waypoints: sortByDistance(waypoints).map((fields) => buildWaypoint(fields.distM, fields)),
      speedZones: sortByDistance(zoneEnds).flatMap(({ distM, limitKmh }, index, ends) =>
        limitKmh && ends[index + 1] ? buildSpeedZone(distM, ends[index + 1].distM, limitKmh) : []
      ),
    })
  );

function listZoneValues({ speedZones }: ExportedRoute) {
  return speedZones.map((zone) => [zone.startDistM, zone.endDistM, zone.limitKmh]);
}

describe('OpenRally round trip', () => {
  // Rendering the images is slow, so the tests share one sample of routes.
  const roundTrips: { route: ExportedRoute; xml: string; importedRoute: ExportedRoute }[] = [];

  beforeAll(async () => {
    for (const route of fc.sample(routeArbitrary, PROPERTY_OPTIONS)) {
      const xml = await writeOpenRally(route);
      roundTrips.push({ route, xml, importedRoute: await importRoute(xml) });
    }
  });

  function assertPreserved(selectValues: (route: ExportedRoute) => unknown) {
    for (const { route, importedRoute } of roundTrips) {
      expect(selectValues(importedRoute)).toEqual(selectValues(route));
    }
  }

  it('preserves distance, CAP, text and danger of every note', () =>
    assertPreserved(({ notes }) =>
      notes
        .filter(({ text }) => text.startsWith('Note'))
        .map((note) => [note.totalDistM, note.capDeg, note.text, note.dangerLevel])
    ));

  it('preserves waypoints', () =>
    assertPreserved(({ waypoints }) =>
      waypoints.map(({ distM, name, radiusM, mandatory }) => [distM, name, radiusM, mandatory])
    ));

  it('preserves speed zones', () => assertPreserved(listZoneValues));

  it('writes the same rows, images included, after importing its own export', async () => {
    for (const { xml, importedRoute } of roundTrips) {
      expect(await writeOpenRally(importedRoute)).toBe(xml);
    }
  });

  it('gives a roadbook that the API accepts', () => {
    for (const { importedRoute: roadbook } of roundTrips) {
      const result = routeInputSchema.safeParse({ name: 'Stage', trackId: null, roadbook });

      expect(result.error).toBeUndefined();
    }
  });

  it('continues the printed total of an added row from the last reset', async () => {
    const route = buildExportedRoute({
      notes: [buildImportedNote(3000, 3000, [{ name: 'reset' }]), buildImportedNote(5000, 2000)],
      waypoints: [buildWaypoint(4000)],
    });

    const { notes } = await exportAndImport(route);

    expect(notes.map((note) => [note.totalDistM, note.imported?.printedTotalM])).toEqual([
      [3000, 3000],
      [4000, 1000],
      [5000, 2000],
    ]);
  });

  it('applies the lower limit where zones overlap', async () => {
    const speedZones = [buildSpeedZone(1000, 4000, 90), buildSpeedZone(2000, 3000, 30)];

    const importedRoute = await exportAndImport(buildExportedRoute({ speedZones }));

    expect(listZoneValues(importedRoute)).toEqual([
      [1000, 2000, 90],
      [2000, 3000, 30],
      [3000, 4000, 90],
    ]);
  });

  it('gives a merged waypoint its own row at its true distance', async () => {
    const route = buildExportedRoute({ waypoints: [buildWaypoint(5060)] });

    const { notes } = await exportAndImport(route);

    expect(notes.map((note) => note.totalDistM)).toEqual([0, 5000, 5060, 10_000]);
  });

  it('draws tulips as palette PNGs', async () => {
    const { notes } = await exportAndImport(buildExportedRoute());
    const png = Buffer.from(notes[0].imported?.tulipImage?.split(',')[1] ?? '', 'base64');

    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', isPalette: true });
  });

  it('reuses an image only for equal content', async () => {
    const route = buildExportedRoute({
      notes: [buildNote(0), buildNote(500), buildNote(900, { dangerLevel: 2 })],
    });

    const { notes } = await exportAndImport(route);

    const images = notes.map((note) => note.imported?.tulipImage);
    expect(images.map((image) => images.indexOf(image))).toEqual([0, 0, 2]);
  });
});

describe('writeOpenRally', () => {
  it('writes exactly one start and one finish', async () => {
    const stageMarkers = [{ name: 'dss' }, { name: 'ass' }];
    const notes = [
      buildImportedNote(0, 0, stageMarkers),
      buildImportedNote(900, 900, stageMarkers),
    ];

    const xml = await writeOpenRally(buildExportedRoute({ notes }));

    expect(xml.match(/<openrally:(dss|ass)/g)).toEqual(['<openrally:dss', '<openrally:ass']);
  });

  it('returns imported elements that the app does not use', async () => {
    const notes = [
      buildImportedNote(0, 0, [{ name: 'timecontrol', attributes: { allowed: '60' } }]),
    ];

    const xml = await writeOpenRally(buildExportedRoute({ notes }));

    expect(xml).toContain('<openrally:timecontrol allowed="60"/>');
  });

  it('leaves out names and values that the schema forbids', async () => {
    const elements = [
      { name: 'x><forbidden' },
      { name: 'fuel', text: 'forbidden', attributes: { forbidden: '1' } },
    ];

    const xml = await writeOpenRally(
      buildExportedRoute({ notes: [buildImportedNote(0, 0, elements)] })
    );

    expect(xml).not.toContain('forbidden');
  });
});

describe('GPX round trip', () => {
  it('preserves a name with markup, quotes and emoji', () =>
    fc.assert(
      fc.asyncProperty(textArbitrary.filter(Boolean), async (name) => {
        const content = await readXml(await writeGpx(buildExportedRoute({ name })));

        expect(content.name).toBe(name);
      }),
      PROPERTY_OPTIONS
    ));

  it('preserves every point', () => {
    const pointArbitrary = fc.record({
      lat: fc.integer({ min: 1, max: 89e7 }).map((value) => value / 1e7),
      lon: fc.integer({ min: -180e7, max: 179e7 }).map((value) => value / 1e7),
      ele: fc.option(fc.integer({ min: -4000, max: 80_000 }).map((value) => value / 10)),
    });
    const lineArbitrary = fc.uniqueArray(pointArbitrary, {
      minLength: 2,
      selector: ({ lat }) => lat,
    });
    return fc.assert(
      fc.asyncProperty(lineArbitrary, async (geometry) => {
        const { tracks } = await readXml(await writeGpx(buildExportedRoute({ geometry })));

        expect(tracks[0].points).toMatchObject(geometry);
      }),
      PROPERTY_OPTIONS
    );
  });

  it('writes coordinates without an exponent and below longitude 180', async () => {
    const geometry = [
      { lat: 1e-7, lon: 180, ele: null },
      { lat: 1, lon: 179, ele: null },
    ];

    const xml = await writeGpx(buildExportedRoute({ geometry }));

    expect(xml).toContain('<trkpt lat="0.0000001" lon="-180"/>');
  });
});
