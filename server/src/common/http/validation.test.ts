import { expect, it } from 'vitest';
import { z } from 'zod';
import { validateJsonBody } from './validation';

const listSchema = z.array(z.object({ lat: z.number() }));

function validateEmptyObjects(objectCount: number) {
  return validateJsonBody(listSchema, Buffer.from(`[${'{},'.repeat(objectCount - 1)}{}]`));
}

it('names the path of an invalid value', () => {
  expect(validateEmptyObjects(1)).toMatchObject({ issues: [{ path: 'body.0.lat' }] });
});

it('reports one issue for a body with 200,000 invalid items', () => {
  expect(validateEmptyObjects(200_000)).toMatchObject({ issues: [{ path: 'body' }] });
});

it('refuses a body with more values than any operation accepts', () => {
  expect(validateEmptyObjects(2_000_000)).toMatchObject({
    issues: [{ message: expect.stringContaining('maxValueCount=3000000') }],
  });
});

it('accepts an empty body when the schema is optional', () => {
  expect(validateJsonBody(listSchema.optional(), Buffer.alloc(0))).toEqual({ value: undefined });
});
