import fc from 'fast-check';
import { completeSteps } from '../steps';
import { parseChunkedJson, stringifyChunkedJson } from './chunkedJson';

const stringifyRecord = (record: object) => completeSteps(stringifyChunkedJson(record));
const parseRecord = (text: string) => completeSteps(parseChunkedJson(text));
const createPoints = (length: number) => Array.from({ length }, (_, lat) => ({ lat }));

const records = fc.dictionary(
  fc.string({ unit: 'binary-ascii' }),
  fc.oneof(fc.jsonValue({ stringUnit: 'binary-ascii' }), fc.nat(700).map(createPoints))
);

it('parses any record like JSON.parse', () => {
  fc.assert(
    fc.property(records, (record) => {
      expect(parseRecord(stringifyRecord(record))).toEqual(JSON.parse(JSON.stringify(record)));
    })
  );
});

it('differs from JSON.stringify only by line breaks', () => {
  fc.assert(
    fc.property(records, (record) => {
      expect(stringifyRecord(record).replaceAll('\n', '')).toBe(JSON.stringify(record));
    })
  );
});

it('parses JSON without line breaks', () => {
  expect(parseRecord('{"points":[{"lat":1}]}')).toEqual({ points: [{ lat: 1 }] });
});

it('omits an undefined field', () => {
  expect(stringifyRecord({ name: 'Erg', legs: undefined })).toBe('{"name":"Erg"}');
});

it('throws for text that is truncated at any offset', () => {
  const text = stringifyRecord({ points: createPoints(250), notes: ['Start'] });

  for (let length = 0; length < text.length; length++)
    expect(() => parseRecord(text.slice(0, length))).toThrow();
});

it('writes a long array in several steps', () => {
  expect([...stringifyChunkedJson({ points: createPoints(1000) })]).toHaveLength(5);
});

it('parses a long array in several steps', () => {
  expect([...parseChunkedJson(stringifyRecord({ points: createPoints(1000) }))]).toHaveLength(5);
});
