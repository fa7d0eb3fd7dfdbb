import { z } from 'zod';
import { errors, i18n } from './i18n';

const codedErrorSchema = z.object({ code: z.string() });

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Returns the rider's text for the `code` of `error`. The message of an error is for developers. */
export function getErrorMessage(error: unknown): string {
  const code = codedErrorSchema.safeParse(error).data?.code ?? 'unknown';
  return i18n.t(`errors.${isKnownErrorCode(code) ? code : 'unknown'}`);
}
