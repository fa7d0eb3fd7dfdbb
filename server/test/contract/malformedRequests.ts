import type { DescribedOperation } from './apiDescription';
import type { ApiRequest } from './validRequests';

const MALFORMED_TEXTS = ['a\0b', '', '-1', '9007199254740991', '0000-01-01T00:00:00Z', "'%_\\"];
const MALFORMED_VALUES = [
  ...MALFORMED_TEXTS,
  '\ud800',
  'a'.repeat(2000),
  null,
  -1,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  {},
];

/** Returns copies of `value`, in each of which one part is replaced by a malformed value. */
function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return MALFORMED_VALUES;
  if (Array.isArray(value))
    return [null, ...listMutations(value[0]).map((item) => [item, ...value.slice(1)])];
  return [
    null,
    ...Object.entries(value).flatMap(([name, field]) =>
      listMutations(field).map((mutation) => ({ ...value, [name]: mutation }))
    ),
  ];
}

export function listMalformedRequests(
  { parameters, requestBody }: DescribedOperation,
  request: ApiRequest
): ApiRequest[] {
  const requestsWithBadParameter = parameters.flatMap(({ name, in: location }) => {
    const part = location === 'path' ? 'params' : 'query';
    return MALFORMED_TEXTS.map((text) => ({
      ...request,
      [part]: { ...request[part], [name]: text },
    }));
  });
  if (!requestBody) return requestsWithBadParameter;

  const unparsableBodies = [Buffer.alloc(0), Buffer.from('{"a":'), Buffer.from([0, 255])];
  const bodies = [
    ...unparsableBodies,
    ...(Buffer.isBuffer(request.body) ? [] : listMutations(request.body)),
  ];
  return [...requestsWithBadParameter, ...bodies.map((body) => ({ ...request, body }))];
}
