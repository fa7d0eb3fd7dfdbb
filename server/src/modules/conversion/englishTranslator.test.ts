import { expect, it } from 'vitest';
import { createEnglishTranslator } from './englishTranslator';

it('keeps template syntax and markup in a name as text', () => {
  const name = '$t(gate) {{name}} $& <b>';

  expect(createEnglishTranslator()('leaveRoad', { name })).toBe(`leave ${name}`);
});
