import type { Response } from 'express';
import type { z } from 'zod';
import { binaryBodySchema } from './requestParsing';

export interface ResponseContract<Result> {
  status: number;
  schemasByContentType: Record<string, z.ZodType>;
  sendResult: (response: Response, result: Result) => void;
}

export interface FileResult {
  content: Buffer;
  contentType: string;
  /** Makes the response an attachment. */
  fileName?: string;
  cacheControl?: string;
}

export function defineJsonResponse<Result>(
  schema: z.ZodType<Result>,
  status: number = 200
): ResponseContract<Result> {
  return {
    status,
    schemasByContentType: { 'application/json': schema },
    sendResult: (response, result) => response.status(status).json(result),
  };
}

export function defineFileResponse(contentTypes: readonly string[]): ResponseContract<FileResult> {
  return {
    status: 200,
    schemasByContentType: Object.fromEntries(contentTypes.map((type) => [type, binaryBodySchema])),
    sendResult(response, { content, contentType, fileName, cacheControl }) {
      if (fileName) response.attachment(fileName);
      if (cacheControl) response.set('Cache-Control', cacheControl);
      response.type(contentType).send(content);
    },
  };
}

export const emptyResponse: ResponseContract<unknown> = {
  status: 204,
  schemasByContentType: {},
  sendResult: (response) => response.status(204).end(),
};
