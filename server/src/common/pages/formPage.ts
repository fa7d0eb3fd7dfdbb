import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { HttpError } from '../errors';
import { TooManyAttemptsError } from '../rateLimiting';
import { sendPage, type Page } from './pageRouter';

/** The rider's text for each invalid field, by field name. */
type FieldErrors = Record<string, string>;

interface FormErrors {
  fieldErrors?: FieldErrors;
  formError?: string;
}

export interface Form<Values> {
  template: string;
  /** Its error messages are shown to the rider. */
  schema: z.ZodType<Values>;
  /** What to show when the submission throws an `HttpError` with that code. */
  fieldErrorsByCode: Record<string, FieldErrors>;
}

interface FormPageDefinition<Values, PageData> extends Form<Values> {
  path: string;
  /** Returns data for both the template and `submitForm`. It runs first and may reject the request. */
  getPageData: (request: Request) => PageData;
  submitForm: (input: {
    values: Values;
    pageData: PageData;
    request: Request;
    response: Response;
  }) => Promise<void>;
}

const parseFormBody = promisify(express.urlencoded({ limit: '16kb' }));

export async function readFormBody(request: Request, response: Response): Promise<unknown> {
  await parseFormBody(request, response);
  return request.body ?? {};
}

/** Keeps the first issue of each field. */
function getFieldErrors({ issues }: z.ZodError): FieldErrors {
  return Object.fromEntries(issues.toReversed().map(({ path, message }) => [path[0], message]));
}

function describeAttemptLimit({ retryAfterS }: TooManyAttemptsError): string {
  const minuteCount = Math.ceil(retryAfterS / 60);
  return `Too many attempts. Try again in ${minuteCount > 1 ? `${minuteCount} minutes` : 'a minute'}.`;
}

/** A page that shows a form, and shows it again with its errors when a submission is refused. */
export function defineFormPage<Values, PageData extends object>(
  definition: FormPageDefinition<Values, PageData>
): Page {
  const { path, template, schema, fieldErrorsByCode, getPageData, submitForm } = definition;
  return {
    path,
    handleGet: (request, response) => sendPage(response, template, getPageData(request)),
    async handlePost(request, response) {
      const pageData = getPageData(request);
      const submittedValues = await readFormBody(request, response);
      const sendErrors = (status: number, errors: FormErrors): void =>
        sendPage(response.status(status), template, { ...pageData, ...errors, submittedValues });

      const result = schema.safeParse(submittedValues);
      if (!result.success) return sendErrors(400, { fieldErrors: getFieldErrors(result.error) });
      try {
        await submitForm({ values: result.data, pageData, request, response });
      } catch (error) {
        if (error instanceof TooManyAttemptsError) {
          return sendErrors(error.status, { formError: describeAttemptLimit(error) });
        }
        if (error instanceof HttpError && error.code in fieldErrorsByCode) {
          return sendErrors(error.status, { fieldErrors: fieldErrorsByCode[error.code] });
        }
        throw error;
      }
    },
  };
}
