import type { z } from 'zod';
import type { AuthenticatedUser } from '../authentication/repository';
import type { Database } from '../database/database';
import { defineOperation, type Operation, type OperationDescription } from '../http/operation';
import { emptyResponse } from '../http/responses';
import { editQuerySchema } from './editSchemas';
import type { RecordEdit } from './edits';

interface EditInput<Params, Body> {
  database: Database;
  user: AuthenticatedUser;
  edit: RecordEdit;
  params: Params;
  body: Body;
}

interface EditOperationDefinition<Params, Body> extends OperationDescription {
  /** `id` is the id of the edited record. */
  params: z.ZodType<Params> & z.ZodObject;
  body?: z.ZodType<Body>;
  bodyLimitBytes?: number;
  requiresPremium?: boolean;
  handleEdit: (input: EditInput<Params, Body>) => Promise<void>;
}

/** Defines a write that the phone's sync queue can replay. It responds with 204. */
export function defineEditOperation<Params extends { id: string }, Body>({
  handleEdit,
  ...definition
}: EditOperationDefinition<Params, Body>): Operation {
  return defineOperation({
    ...definition,
    query: editQuerySchema,
    response: emptyResponse,
    handleRequest({ database, user, params, query, body }) {
      const edit = { ...query, ownerId: user.id, recordId: params.id };
      return handleEdit({ database, user, edit, params, body });
    },
  });
}
