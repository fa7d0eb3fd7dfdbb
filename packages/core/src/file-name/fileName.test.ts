import { buildFileName } from './fileName';

it.each([
  ['replaces path separators and quotes', 'Day 1/2 "Erg"', 'Day 1_2 _Erg_.pdf'],
  ['does not create a hidden file', '../stage', '_stage.pdf'],
  ['keeps accents and emoji', 'Étape 🏁', 'Étape 🏁.pdf'],
  ['does not repeat the extension', 'stage.PDF', 'stage.pdf'],
  ['falls back when no character remains', '...', 'Dustbook.pdf'],
])('%s', (_title, name, expectedFileName) => {
  expect(buildFileName(name, 'pdf')).toBe(expectedFileName);
});

it('shortens a name of four-byte characters to at most 255 bytes', () => {
  expect(buildFileName('🏁'.repeat(100), 'openrally')).toBe(`${'🏁'.repeat(60)}.openrally.gpx`);
});
