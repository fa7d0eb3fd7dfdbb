import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { InvalidRequestError } from '../errors';
import { validateJsonBody, validatePart, type ValidationResult } from './validation';

const DEFAULT_BODY_LIMIT_BYTES = 100 * 1024;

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

export function requireValid<Value>(result: ValidationResult<Value>): Value {
  if ('value' in result) return result.value;
  const { issues } = result;
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  throw new InvalidRequestError('invalid_request', message, { issues });
}

/** Returns undefined when the request has no body of `contentType`. */
export async function readBody(
  request: Request,
  response: Response,
  contentType: string,
  limitBytes: number
): Promise<Buffer | undefined> {
  await promisify(express.raw({ type: contentType, limit: limitBytes }))(request, response);
  return request.body;
}

async function validateBody<Body>(
  {
    body: schema,
    bodyLimitBytes = DEFAULT_BODY_LIMIT_BYTES,
  }: RequestContract<unknown, unknown, Body>,
  request: Request,
  response: Response
): Promise<ValidationResult<Body>> {
  if (!schema) return validatePart('body', z.custom<Body>(), undefined);
  const body = await readBody(request, response, getBodyContentType(schema), bodyLimitBytes);
  return isBinaryBody(schema) ? validatePart('body', schema, body) : validateJsonBody(schema, body);
}

/** The type of a part without a schema is inferred as `unknown`, so a handler cannot use it. */
export async function parseRequest<Params, Query, Body>(
  contract: RequestContract<Params, Query, Body>,
  request: Request,
  response: Response
): Promise<ParsedRequest<Params, Query, Body>> {
  return {
    params: requireValid(
      validatePart<Params>('params', contract.params ?? z.custom<Params>(), request.params)
    ),
    query: requireValid(
      validatePart<Query>('query', contract.query ?? z.custom<Query>(), request.query)
    ),
    body: requireValid(await validateBody(contract, request, response)),
  };
}

export function getBodyContentType(schema: z.ZodType): string {
  return isBinaryBody(schema) ? 'application/octet-stream' : 'application/json';
}

function isBinaryBody(schema: z.ZodType): boolean {
  return schema === binaryBodySchema;
}
