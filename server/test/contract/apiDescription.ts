import { Ajv2020 } from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { sample } from 'openapi-sampler';
import type supertest from 'supertest';
import { z } from 'zod';
import document from '../../openapi.json';

const jsonSchemaSchema = z.looseObject({ $ref: z.string().optional() });
const contentSchema = z.record(z.string(), z.object({ schema: jsonSchemaSchema }).optional());

const operationSchema = z.object({
  operationId: z.string(),
  security: z.array(z.unknown()),
  parameters: z
    .array(
      z.object({
        name: z.string(),
        in: z.string(),
        required: z.boolean(),
        schema: jsonSchemaSchema,
      })
    )
    .default([]),
  requestBody: z.object({ content: contentSchema }).optional(),
  responses: z.record(z.string(), z.object({ content: contentSchema.optional() }).optional()),
});

export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    ...operationSchema.parse(operation),
    method: z.enum(['get', 'post', 'put', 'patch', 'delete']).parse(method),
    path,
  }))
);
export type DescribedOperation = (typeof operations)[number];

export function createSampleValue(schema: object): unknown {
  return sample(schema, { skipNonRequired: true, quiet: true }, document);
}

const validator = addFormats(new Ajv2020({ strict: false })).addSchema(document, 'api');

/** Returns the differences between `response` and what the operation describes for its status. */
export function listSchemaViolations(
  { responses }: DescribedOperation,
  response: supertest.Response
): unknown[] {
  const description = responses[response.ok ? response.status : 'default'];
  if (!description) return [`status=${response.status} is not described`];
  if (!description.content) return response.text ? ['The body is not empty'] : [];
  const schema = description.content[response.type]?.schema;
  if (!schema) return [`contentType=${response.type} is not described`];
  if (!schema.$ref) return [];
  return validator.validate(`api${schema.$ref}`, response.body) ? [] : (validator.errors ?? []);
}
