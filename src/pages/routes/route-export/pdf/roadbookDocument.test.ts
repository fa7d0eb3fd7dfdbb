import { sampleRoute } from '@dev/fixtures/sampleRecords';
import type { RoadbookNote, Route, Units } from '@/shared/api';
import { createUnitFormatter } from '@/shared/i18n';
import { runSteps } from '@/shared/lib/steps';
import type { Paper } from './pageLayout';
import { buildPrintJob } from './roadbookDocument';

function createNotes(noteCount: number, fields: Partial<RoadbookNote> = {}): RoadbookNote[] {
  return Array.from({ length: noteCount }, (_, index) => ({
    ...sampleRoute.notes[1],
    index,
    capDeg: 74,
    ...fields,
  }));
}

function printRoute(fields: Partial<Route>, paper: Paper = 'a5', units: Units = 'km') {
  const route = { ...sampleRoute, waypoints: [], speedZones: [], ...fields };
  return runSteps(buildPrintJob(route, paper, createUnitFormatter(units)));
}

const splitPages = (html: string) => html.split('<section>').slice(1);

it.each<[Paper, number, number[]]>([
  ['a5', 11, [5, 5, 1]],
  ['a4', 45, [20, 20, 5]],
  ['roll', 45, [45]],
  ['roll', 101, [51, 50]],
])('paginates paper=%s with %d notes', async (paper, noteCount, expectedRowCounts) => {
  const { html } = await printRoute({ notes: createNotes(noteCount) }, paper);

  expect(splitPages(html).map((page) => page.split('>074°<').length - 1)).toEqual(
    expectedRowCounts
  );
});

it.each([
  'High pass traverse',
  'Not a real rally roadbook.',
  '© OpenStreetMap contributors',
  'Page 2 / 2',
])('prints "%s" on the last page', async (expectedText) => {
  const { html } = await printRoute({ notes: createNotes(6) });

  expect(splitPages(html)[1]).toContain(expectedText);
});

it('prints distances in miles for a rider who uses them', async () => {
  const { html } = await printRoute({ notes: createNotes(1, { totalDistM: 16_093 }) }, 'a5', 'mi');

  expect(html).toContain('>10.00<');
});

it('escapes markup in the name and in note text', async () => {
  const markup = '<script>';

  const { html } = await printRoute({
    name: markup,
    notes: createNotes(1, { text: markup, edited: true }),
  });

  expect(html.match(/(<|&lt;)script/g)).toEqual(['&lt;script', '&lt;script', '&lt;script']);
});

it('prints every character of the longest text', async () => {
  const { html } = await printRoute({
    notes: createNotes(1, { text: '🏁'.repeat(60), edited: true }),
  });

  expect(html.match(/🏁/gu)).toHaveLength(60);
});

it('keeps the number of an exit with its word', async () => {
  const notes = createNotes(1, { text: 'Take second exit 2', edited: true });

  expect((await printRoute({ notes })).html).toContain('>exit\u00A02<');
});

it('shrinks a long word instead of breaking it', async () => {
  const notes = createNotes(1, { text: 'Wasserdurchfahrt', edited: true });

  expect((await printRoute({ notes })).html).toContain('>Wasserdurchfahrt<');
});

it('keeps the font size of a note with five symbols', async () => {
  const icons = ['ford', 'rocks', 'mud', 'gate', 'narrow'];
  const notes = createNotes(1, {
    text: 'Right, then hairpin left · after 30 m',
    icons,
    edited: true,
  });

  expect((await printRoute({ notes })).html).toMatch(/font-size="18"[^>]*>Right, then</);
});

it('prints the images of an imported note', async () => {
  const [tulipImage, descriptionImage] = [
    'data:image/png;base64,AAAA',
    'data:image/png;base64,BBBB',
  ];
  const imported = { printedTotalM: 0, tulipImage, descriptionImage, elements: [] };

  const { html } = await printRoute({ notes: createNotes(1, { imported }) });

  expect(html.match(/data:image[^"]+/g)).toEqual([tulipImage, descriptionImage]);
});
