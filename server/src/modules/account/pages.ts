import { getClientAddress } from '../../common/authentication/clientAddress';
import type { ServerContext } from '../../common/context';
import { defineFormPage, type Form } from '../../common/pages/formPage';
import { sendPage, sendSuccessPage, type Page } from '../../common/pages/pageRouter';
import { DELETED_RECORD_RETENTION_DAYS } from '../../common/sync/edits';
import { checkCredentials } from './credentialChecks';
import {
  credentialsSchema,
  FIELD_HINTS,
  newPasswordSchema,
  recoveryInputSchema,
  type RecoveryInput,
} from './schemas';
import { changePassword, deleteAccount, recoverAccount } from './service';

export const RECOVERY_CODE_TEMPLATE = 'modules/account/templates/recoveryCode';

export const CREDENTIAL_ERRORS = {
  wrong_password: { password: 'The user name or password is wrong.' },
};

export const recoveryForm: Form<RecoveryInput> = {
  template: 'modules/account/templates/recover',
  schema: recoveryInputSchema,
  fieldErrorsByCode: {
    wrong_recovery_code: { recoveryCode: 'The user name or recovery code is wrong.' },
  },
};

function defineStaticPage(path: string, template: string, data?: object): Page {
  return { path, handleGet: (_request, response) => sendPage(response, template, data) };
}

function getPageData(): object {
  return { backUrl: '/account', hints: FIELD_HINTS };
}

/** These pages need no app and set no cookie: each form carries its own credentials. */
export function createAccountPages({ config, database }: ServerContext): Page[] {
  const legalData = {
    operatorName: config.OPERATOR_NAME,
    operatorAddress: config.OPERATOR_ADDRESS,
    operatorEmail: config.OPERATOR_EMAIL,
    retentionDays: DELETED_RECORD_RETENTION_DAYS,
  };
  return [
    defineStaticPage('/terms', 'modules/account/templates/terms', legalData),
    defineStaticPage('/privacy', 'modules/account/templates/privacy', legalData),
    defineStaticPage('/account', 'modules/account/templates/overview'),
    defineFormPage({
      path: '/account/password',
      template: 'modules/account/templates/changePassword',
      schema: credentialsSchema.extend({ newPassword: newPasswordSchema }),
      fieldErrorsByCode: CREDENTIAL_ERRORS,
      getPageData,
      async submitForm({ values, request, response }) {
        const account = await checkCredentials(database, values, getClientAddress(request));
        await changePassword(database, account, { newPassword: values.newPassword });
        sendSuccessPage(response, {
          title: 'Password changed',
          text: 'You’re signed out on every phone. Open Dustbook and sign in with your new password.',
        });
      },
    }),
    defineFormPage({
      ...recoveryForm,
      path: '/account/recover',
      getPageData,
      async submitForm({ values, request, response }) {
        const { userName, recoveryCode } = await recoverAccount(
          database,
          values,
          getClientAddress(request)
        );
        sendPage(response, RECOVERY_CODE_TEMPLATE, { userName, recoveryCode, isReplacement: true });
      },
    }),
    defineFormPage({
      path: '/account/delete',
      template: 'modules/account/templates/deleteAccount',
      schema: credentialsSchema,
      fieldErrorsByCode: CREDENTIAL_ERRORS,
      getPageData,
      async submitForm({ values, request, response }) {
        const account = await checkCredentials(database, values, getClientAddress(request));
        await deleteAccount(database, account);
        sendSuccessPage(response, {
          title: 'Account deleted',
          text: 'Your account and its data are gone from our server. To clear the copy on your phone, remove the app.',
        });
      },
    }),
  ];
}
