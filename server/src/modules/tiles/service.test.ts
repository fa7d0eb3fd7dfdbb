import { pointToTile } from '@mapbox/tilebelt';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { loadDemoRegion } from '../../../dev/demoRegion/demoRegion';
import { toPosition } from '../../../dev/demoRegion/shapes';
import { measureColorFraction } from '../../../test/imageColors';
import { setUpTestServer } from '../../../test/testServer';
import { getMetersPerPixel, projectPosition } from '../map-data/webMercator';
import { renderMapImage } from './mapRenderer';
import { AREA_STYLES, BACKGROUND_COLOR } from './mapStyle';
import type { CachedTile } from './repository';
import { getMapRevision, getTile } from './service';

const server = setUpTestServer();
let tileBeforeImport: CachedTile;

async function getLakeTile() {
  const { database } = server.getContext();
  const { lat, lon } = toPosition([1.3, 10.1]);
  const [x, y, z] = pointToTile(lon, lat, 15);
  return getTile(database, await getMapRevision(database), { z, x, y });
}

/** Returns an image 256 px wide of the town and its surroundings, from row `topPx` on. */
async function renderTownPixels(topPx: number, heightPx: number) {
  const zoom = 13;
  const corner = projectPosition(toPosition([7.6, 10.7]));
  const northM = corner.y - topPx * getMetersPerPixel(zoom);
  const png = await renderMapImage(server.getContext().database, {
    viewport: { westM: corner.x, northM, widthPx: 256, heightPx, zoom },
    pixelRatio: 1,
    detailZoom: zoom,
    overlay: null,
  });
  return sharp(png).removeAlpha().raw().toBuffer();
}

beforeAll(async () => {
  tileBeforeImport = await getLakeTile();
  await loadDemoRegion(server.getContext().database);
});

it('renders a PNG of 256 × 256 px', async () => {
  const { image } = await getLakeTile();

  expect(await sharp(image).metadata()).toMatchObject({ format: 'png', width: 256, height: 256 });
});

it('renders plain sand without map data', async () => {
  expect(await measureColorFraction(tileBeforeImport.image, BACKGROUND_COLOR)).toBe(1);
});

it('renders a cached tile again after an import', async () => {
  const { image } = await getLakeTile();

  expect(await measureColorFraction(image, AREA_STYLES.water.color)).toBeGreaterThan(0.1);
});

it('reads a tile from the cache', async () => {
  const { database } = server.getContext();
  const coordinates = { z: 0, x: 0, y: 0 };
  const { id } = await getTile(database, 'revision', coordinates);
  await database.query("UPDATE tiles SET image = 'cached' WHERE id = $1", [id]);

  const { image } = await getTile(database, 'revision', coordinates);

  expect(image.toString()).toBe('cached');
});

it('continues labels and lines across image edges', async () => {
  const stripHeightPx = 8;
  const whole = await renderTownPixels(0, 256);

  const strips = await Promise.all(
    Array.from({ length: 256 / stripHeightPx }, (_, index) =>
      renderTownPixels(index * stripHeightPx, stripHeightPx)
    )
  );

  // Antialiasing and palettes cause small differences. A missing label causes large ones.
  const mismatches = Buffer.concat(strips).filter(
    (value, index) => Math.abs(value - whole[index]) > 80
  );
  expect(mismatches.length).toBe(0);
});
