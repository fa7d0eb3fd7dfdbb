import {
  OpenApiGeneratorV31,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { errorResponseSchema } from '../schemas';
import type { ServerModule } from '../serverModule';
import type { Operation } from './operation';
import { getBodyContentType } from './requestParsing';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;
type RequestBodyConfig = NonNullable<RouteConfig['request']>['body'];

function describeRequestBody(schema: z.ZodType): RequestBodyConfig {
  const contentType = getBodyContentType(schema);
  return { required: !schema.safeParse(undefined).success, content: { [contentType]: { schema } } };
}

function describeSuccess({ schemasByContentType }: Operation['response']): ResponseConfig {
  const entries = Object.entries(schemasByContentType).map(([type, schema]) => [type, { schema }]);
  return {
    description: 'Success',
    ...(entries.length > 0 && { content: Object.fromEntries(entries) }),
  };
}

function describeOperation(operation: Operation, tag: string): RouteConfig {
  const { operationId, method, path, summary, access, params, query, body, response } = operation;
  return {
    operationId,
    method,
    path,
    summary,
    ...(access === 'premium' && {
      description: 'Requires premium: 403 `premium_required` otherwise.',
    }),
    tags: [tag],
    security: access === 'public' ? [] : [{ bearerToken: [] }],
    request: { params, query, body: body && describeRequestBody(body) },
    responses: {
      [response.status]: describeSuccess(response),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

export function createOpenApiDocument(modules: ServerModule[]): OpenApiDocument {
  const routes = modules.flatMap(({ name, operations }) =>
    operations.map((operation) => ({
      type: 'route' as const,
      route: describeOperation(operation, name),
    }))
  );
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearerToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes,
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dustbook API', version: '1' },
  });
}
