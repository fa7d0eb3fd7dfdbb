import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../../test/trackFactory';
import { layOutThumbnail } from './thumbnailLayout';

it('centres a place', () => {
  const { viewport, overlay } = layOutThumbnail({ geometry: [{ lat: 30, lon: -5 }] });

  expect(overlay.dots).toMatchObject([
    { x: expect.closeTo(viewport.widthPx / 2), y: expect.closeTo(viewport.heightPx / 2) },
  ]);
});

it('draws a line across the antimeridian like one elsewhere', () => {
  const [crossing, elsewhere] = [179.95, 10].map((lon) =>
    layOutThumbnail({ geometry: buildTrackPoints({ start: { lat: -17, lon }, spacingM: 500 }) })
  );

  expect(crossing.overlay.dots.map(({ x }) => x)).toEqual(
    elsewhere.overlay.dots.map(({ x }) => expect.closeTo(x))
  );
});

it('styles each segment by its surface', () => {
  const { overlay } = layOutThumbnail({
    geometry: buildTrackPoints({ pointCount: 4 }),
    segments: [
      { fromIdx: 0, toIdx: 1, kind: 'road', surface: 'paved' },
      { fromIdx: 1, toIdx: 2, kind: 'offroad', surface: 'track' },
      { fromIdx: 2, toIdx: 3, kind: 'offroad', surface: 'off_piste' },
    ],
  });

  expect(overlay.lines).toMatchObject([
    { color: '#222222', isDashed: false },
    { color: '#D43F0D', isDashed: false },
    { color: '#D43F0D', isDashed: true },
  ]);
});

it('draws a zigzag line of 50,000 points up to its end dot', () => {
  const geometry = Array.from({ length: 50_000 }, (_, index) => ({
    lat: (index % 2) / 2000,
    lon: index / 1e6,
  }));

  const { lines, dots } = layOutThumbnail({ geometry }).overlay;

  expect(lines[0].points.at(-1)).toEqual({ x: dots[0].x, y: dots[0].y });
});
