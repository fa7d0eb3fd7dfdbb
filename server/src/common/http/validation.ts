import type { z } from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 5;
/** The largest ride has about 2,300,000 values. */
const MAX_JSON_VALUE_COUNT = 3_000_000;
/** Includes a track that is just above its point limit, whose issue must name that limit. */
const MAX_ITEMIZED_VALUE_COUNT = 260_000;

export interface ValidationIssue {
  path: string;
  message: string;
}

/** Plain data, because an error loses its class between threads. */
export type ValidationResult<Value> = { value: Value } | { issues: ValidationIssue[] };

export function validatePart<Value>(
  partName: 'params' | 'query' | 'body',
  schema: z.ZodType<Value>,
  input: unknown
): ValidationResult<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => ({ path: [partName, ...path].join('.'), message }));
  return { issues };
}

/** Counts the characters that can precede a value, and stops above `MAX_JSON_VALUE_COUNT`. */
function estimateValueCount(json: string): number {
  const separatorPattern = /[,[{]/g;
  let valueCount = 0;
  while (valueCount <= MAX_JSON_VALUE_COUNT && separatorPattern.test(json)) valueCount++;
  return valueCount;
}

function rejectBody(message: string): { issues: ValidationIssue[] } {
  return { issues: [{ path: 'body', message }] };
}

/** An empty body is validated as `undefined`. `largeBodyMessage` is the one issue of a large body. */
export function validateJsonBody<Value>(
  schema: z.ZodType<Value>,
  body: Uint8Array | undefined,
  largeBodyMessage: string = 'Expected valid values, and lists within their maximum length'
): ValidationResult<Value> {
  const json = new TextDecoder().decode(body);
  const valueCount = estimateValueCount(json);
  if (valueCount > MAX_JSON_VALUE_COUNT) {
    return rejectBody(`Expected at most maxValueCount=${MAX_JSON_VALUE_COUNT} values`);
  }
  let input: unknown;
  try {
    input = json === '' ? undefined : JSON.parse(json);
  } catch {
    return rejectBody('Expected JSON');
  }
  // `validate` stops at the first issue. Collecting millions of issues exhausts the heap.
  if (valueCount > MAX_ITEMIZED_VALUE_COUNT && !schema.validate(input)) {
    return rejectBody(largeBodyMessage);
  }
  return validatePart('body', schema, input);
}
