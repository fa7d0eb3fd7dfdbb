import { insertNoBreakSpaces } from './lineBreaks';

it.each([
  ['after 60 m', 'after 60~m'],
  ['Roundabout exit 2', 'Roundabout exit~2'],
  ['Gate · CS-340', 'Gate~· CS-340'],
])('joins the words of "%s" that a line break must not separate', (text, expectedText) => {
  expect(insertNoBreakSpaces(text).replace(/\u00A0/g, '~')).toBe(expectedText);
});
