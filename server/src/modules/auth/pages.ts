import type { Request, Response } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../../common/authentication/clientAddress';
import { generateToken, hashToken } from '../../common/authentication/sessions';
import type { Config } from '../../common/config';
import type { ServerContext } from '../../common/context';
import type { Database } from '../../common/database/database';
import { defineFormPage, readFormBody } from '../../common/pages/formPage';
import { sendPage, type Page } from '../../common/pages/pageRouter';
import { checkCredentials } from '../account/credentialChecks';
import { CREDENTIAL_ERRORS, RECOVERY_CODE_TEMPLATE, recoveryForm } from '../account/pages';
import {
  credentialsSchema,
  FIELD_HINTS,
  newPasswordSchema,
  newUserNameSchema,
} from '../account/schemas';
import { createAccount, recoverAccount, type IssuedRecoveryCode } from '../account/service';
import { consumeContinuationToken, insertContinuationToken } from './repository';
import { continuationFormSchema, type AuthorizationRequest } from './schemas';
import { authorizeAccount, parseAuthorizationRequest } from './service';

const CONTINUATION_TOKEN_LIFETIME_S = 30 * 60;

interface AuthPageData {
  authorizationRequest: AuthorizationRequest;
  /** Every link and form passes it on, so the flow needs no cookie. */
  authorizationQuery: string;
  /** The sign-in page. */
  backUrl: string;
  hints: typeof FIELD_HINTS;
}

function getAuthPageData(config: Config, request: Request): AuthPageData {
  const authorizationRequest = parseAuthorizationRequest(config, request.query);
  const authorizationQuery = new URLSearchParams(authorizationRequest).toString();
  return {
    authorizationRequest,
    authorizationQuery,
    backUrl: `/auth/authorize?${authorizationQuery}`,
    hints: FIELD_HINTS,
  };
}

/** Returns the data of the recovery code page, with a new token for its Continue button. */
async function prepareRecoveryCodePage(
  database: Database,
  { authorizationRequest, authorizationQuery }: AuthPageData,
  { account, userName, recoveryCode }: IssuedRecoveryCode
): Promise<object> {
  const continuationToken = generateToken();
  await insertContinuationToken(database, hashToken(continuationToken), {
    account,
    codeChallenge: authorizationRequest.code_challenge,
    lifetimeS: CONTINUATION_TOKEN_LIFETIME_S,
  });
  return { userName, recoveryCode, continuationToken, authorizationQuery };
}

/** Returns to the app. Without a valid token, the rider signs in with the password instead. */
async function continueToApp(
  context: ServerContext,
  request: Request,
  response: Response
): Promise<void> {
  const { authorizationRequest, backUrl } = getAuthPageData(context.config, request);
  const form = continuationFormSchema.safeParse(await readFormBody(request, response));
  if (!form.success) return response.redirect(303, backUrl);
  const account = await consumeContinuationToken(
    context.database,
    hashToken(form.data.continuationToken),
    authorizationRequest.code_challenge
  );
  if (!account) return response.redirect(303, backUrl);
  response.redirect(303, await authorizeAccount(context, authorizationRequest, account));
}

export function createAuthPages(context: ServerContext): Page[] {
  const { config, database } = context;
  const getPageData = (request: Request): AuthPageData => getAuthPageData(config, request);
  return [
    defineFormPage({
      path: '/auth/authorize',
      template: 'modules/auth/templates/signIn',
      schema: credentialsSchema,
      fieldErrorsByCode: CREDENTIAL_ERRORS,
      getPageData,
      async submitForm({ values, pageData, request, response }) {
        const account = await checkCredentials(database, values, getClientAddress(request));
        const redirectUrl = await authorizeAccount(context, pageData.authorizationRequest, account);
        response.redirect(303, redirectUrl);
      },
    }),
    defineFormPage({
      path: '/auth/sign-up',
      template: 'modules/auth/templates/signUp',
      schema: z.object({ userName: newUserNameSchema, password: newPasswordSchema }),
      fieldErrorsByCode: { user_name_taken: { userName: 'That user name is taken. Try another.' } },
      getPageData,
      async submitForm({ values, pageData, request, response }) {
        const issuedCode = await createAccount(database, values, getClientAddress(request));
        const data = await prepareRecoveryCodePage(database, pageData, issuedCode);
        sendPage(response, RECOVERY_CODE_TEMPLATE, data);
      },
    }),
    defineFormPage({
      ...recoveryForm,
      path: '/auth/recover',
      getPageData,
      async submitForm({ values, pageData, request, response }) {
        const issuedCode = await recoverAccount(database, values, getClientAddress(request));
        const data = await prepareRecoveryCodePage(database, pageData, issuedCode);
        sendPage(response, RECOVERY_CODE_TEMPLATE, { ...data, isReplacement: true });
      },
    }),
    {
      path: '/auth/continue',
      handlePost: (request, response) => continueToApp(context, request, response),
    },
  ];
}
