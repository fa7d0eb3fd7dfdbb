import { getBearerToken } from '../../common/authentication/sessions';
import { NotFoundError } from '../../common/errors';
import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse, emptyResponse } from '../../common/http/responses';
import { createPageRouter } from '../../common/pages/pageRouter';
import type { ServerModule } from '../../common/serverModule';
import { confirmPassword } from './credentialChecks';
import { createAccountPages } from './pages';
import { findAccountByUserId } from './repository';
import {
  accountSchema,
  passwordChangeSchema,
  passwordConfirmationSchema,
  recoveryCodeSchema,
} from './schemas';
import { changePassword, deleteAccount, replaceRecoveryCode } from './service';

export const accountModule: ServerModule = {
  name: 'account',
  createRouter: (context) => createPageRouter(context, createAccountPages(context)),
  operations: [
    defineOperation({
      operationId: 'getAccount',
      method: 'get',
      path: '/me/account',
      summary: 'Get the user name that the rider signs in with',
      response: defineJsonResponse(accountSchema),
      async handleRequest({ database, user }) {
        const account = await findAccountByUserId(database, user.id);
        if (!account) throw new NotFoundError('Account of user', user.id);
        return { userName: account.userName };
      },
    }),
    defineOperation({
      operationId: 'changePassword',
      method: 'post',
      path: '/me/password',
      summary: 'Change the password and revoke the other sessions, or 409 `wrong_password`',
      body: passwordChangeSchema,
      response: emptyResponse,
      async handleRequest({ database, user, body, request }) {
        const account = await confirmPassword(database, user.id, body.currentPassword);
        await changePassword(database, account, {
          newPassword: body.newPassword,
          keptToken: getBearerToken(request),
        });
      },
    }),
    defineOperation({
      operationId: 'replaceRecoveryCode',
      method: 'post',
      path: '/me/recovery-code',
      summary: 'Replace the recovery code, or 409 `wrong_password`',
      body: passwordConfirmationSchema,
      response: defineJsonResponse(recoveryCodeSchema),
      async handleRequest({ database, user, body }) {
        const account = await confirmPassword(database, user.id, body.password);
        return { recoveryCode: await replaceRecoveryCode(database, account) };
      },
    }),
    defineOperation({
      operationId: 'deleteAccount',
      method: 'post',
      path: '/me/deletion',
      summary: 'Delete the account with all of its data, or 409 `wrong_password`',
      body: passwordConfirmationSchema,
      response: emptyResponse,
      async handleRequest({ database, user, body }) {
        await deleteAccount(database, await confirmPassword(database, user.id, body.password));
      },
    }),
  ],
};
