import type { Request, Response } from 'express';
import type { z } from 'zod';
import { requirePremium } from '../authentication/premiumGate';
import type { AuthenticatedUser } from '../authentication/repository';
import { authenticateRequest } from '../authentication/sessions';
import type { ServerContext } from '../context';
import { parseRequest, type ParsedRequest, type RequestContract } from './requestParsing';
import type { ResponseContract } from './responses';

export interface OperationDescription {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/tracks/{id}`. */
  path: string;
  summary: string;
}

type HandlerInput<Params, Query, Body> = ServerContext &
  ParsedRequest<Params, Query, Body> & { request: Request };

interface OperationDefinition<Params, Query, Body, Result, Identity>
  extends OperationDescription, RequestContract<Params, Query, Body> {
  response: ResponseContract<Result>;
  handleRequest: (input: HandlerInput<Params, Query, Body> & Identity) => Promise<NoInfer<Result>>;
}

/** One endpoint. The same schemas validate its requests and describe it in openapi.json. */
export interface Operation
  extends OperationDescription, RequestContract<unknown, unknown, unknown> {
  access: 'public' | 'user' | 'premium';
  response: { status: number; schemasByContentType: Record<string, z.ZodType> };
  serveRequest: (context: ServerContext, request: Request, response: Response) => Promise<void>;
}

/** Defines an operation that requires a session. The body is read only after authentication. */
export function defineOperation<Params, Query, Body, Result>(
  definition: OperationDefinition<Params, Query, Body, Result, { user: AuthenticatedUser }> & {
    requiresPremium?: boolean;
  }
): Operation {
  return {
    ...definition,
    access: definition.requiresPremium ? 'premium' : 'user',
    async serveRequest(context, request, response) {
      const user = await authenticateRequest(context.database, request);
      if (definition.requiresPremium) requirePremium(user);
      const parsedRequest = await parseRequest(definition, request, response);
      const result = await definition.handleRequest({
        ...context,
        ...parsedRequest,
        request,
        user,
      });
      definition.response.sendResult(response, result);
    },
  };
}

export function definePublicOperation<Params, Query, Body, Result>(
  definition: OperationDefinition<Params, Query, Body, Result, unknown>
): Operation {
  return {
    ...definition,
    access: 'public',
    async serveRequest(context, request, response) {
      const parsedRequest = await parseRequest(definition, request, response);
      const result = await definition.handleRequest({ ...context, ...parsedRequest, request });
      definition.response.sendResult(response, result);
    },
  };
}
