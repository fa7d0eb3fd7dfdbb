import type { Steps } from '../steps';

// Chunked JSON is ordinary JSON with line breaks around each chunk of its outermost arrays. Every
// second line is therefore a chunk, and can be written or parsed in a step of its own:
//
//   {"name":"Erg","points":[
//   {"lat":1},{"lat":2}
//   ,
//   {"lat":3}
//   ]}

const CHUNK_ITEM_COUNT = 200;

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function* stringifyArray(items: readonly unknown[]): Steps<string> {
  const chunks: string[] = [];
  for (let index = 0; index < items.length; index += CHUNK_ITEM_COUNT) {
    const arrayText = JSON.stringify(items.slice(index, index + CHUNK_ITEM_COUNT));
    chunks.push(`\n${arrayText.slice(1, -1)}\n`);
    yield;
  }
  return `[${chunks.join(',')}]`;
}

/** `value` must be plain data. */
export function* stringifyChunkedJson(value: unknown): Steps<string> {
  if (Array.isArray(value)) return yield* stringifyArray(value);
  if (!isObject(value)) return JSON.stringify(value);
  const fields: string[] = [];
  for (const [key, fieldValue] of Object.entries(value)) {
    if (fieldValue !== undefined)
      fields.push(`${JSON.stringify(key)}:${yield* stringifyChunkedJson(fieldValue)}`);
  }
  return `{${fields.join(',')}}`;
}

function* parseChunks(chunks: readonly string[]): Steps<unknown[]> {
  const items: unknown[] = [];
  for (const chunk of chunks) {
    items.push(...JSON.parse(`[${chunk}]`));
    yield;
  }
  return items;
}

/** Each array of `value` holds the indexes of its chunks in `lines`, and is replaced by their items. */
function* expandArrays(value: unknown, lines: readonly string[]): Steps<unknown> {
  if (Array.isArray(value)) return yield* parseChunks(value.map((index) => lines[index]));
  if (!isObject(value)) return value;
  const fields: [string, unknown][] = [];
  for (const [key, fieldValue] of Object.entries(value))
    fields.push([key, yield* expandArrays(fieldValue, lines)]);
  return Object.fromEntries(fields);
}

/** `text` must come from `stringifyChunkedJson` or `JSON.stringify`. Truncated text throws. */
export function* parseChunkedJson<Value>(text: string): Steps<Value> {
  const lines = text.split('\n');
  if (lines.length === 1) return JSON.parse(text);
  const indexedText = lines.map((line, index) => (index % 2 === 0 ? line : index)).join('');
  return (yield* expandArrays(JSON.parse(indexedText), lines)) as Value;
}
