import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { InvalidRequestError } from '../errors';

const DEFAULT_BODY_LIMIT_BYTES = 100 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

/** As the `body` of an operation, accepts `application/octet-stream` instead of JSON. */
export const binaryBodySchema = z
  .custom<Buffer>(Buffer.isBuffer, 'Expected an application/octet-stream body')
  .meta({ type: 'string', format: 'binary' });

export interface RequestContract<Params, Query, Body> {
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  body?: z.ZodType<Body>;
  bodyLimitBytes?: number;
}

export interface ParsedRequest<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

function parsePart<Value>(
  partName: string,
  schema: z.ZodType<Value> | undefined,
  input: unknown
): Value {
  // Without a schema, `Value` is inferred as `unknown`, so the handler cannot use the part.
  const result = (schema ?? z.custom<Value>()).safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => ({ path: [partName, ...path].join('.'), message }));
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new InvalidRequestError('invalid_request', message, { issues });
}

export async function parseRequest<Params, Query, Body>(
  contract: RequestContract<Params, Query, Body>,
  request: Request,
  response: Response
): Promise<ParsedRequest<Params, Query, Body>> {
  const params = parsePart<Params>('params', contract.params, request.params);
  const query = parsePart<Query>('query', contract.query, request.query);
  if (contract.body) {
    const createBodyParser = isBinaryBody(contract.body) ? express.raw : express.json;
    const bodyParser = createBodyParser({
      limit: contract.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES,
    });
    await promisify(bodyParser)(request, response);
  }
  return { params, query, body: parsePart('body', contract.body, request.body) };
}

export function isBinaryBody(schema: z.ZodType): boolean {
  return schema === binaryBodySchema;
}
