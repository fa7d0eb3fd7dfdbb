import {
  MAX_PASSWORD_LENGTH,
  MAX_USER_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_USER_NAME_LENGTH,
} from '@dustbook/core/limits';
import { z } from 'zod';

/** Shown under the fields of a form. */
export const FIELD_HINTS = {
  userName: `${MIN_USER_NAME_LENGTH} to ${MAX_USER_NAME_LENGTH} letters, digits, dots, dashes or underscores.`,
  newPassword: `At least ${MIN_PASSWORD_LENGTH} characters.`,
};

function createRequiredTextSchema(message: string): z.ZodString {
  return z.string(message).min(1, message);
}

// The forms show the messages of these schemas to the rider.
export const newUserNameSchema = z
  .string('Choose a user name.')
  .trim()
  .min(MIN_USER_NAME_LENGTH, `Use at least ${MIN_USER_NAME_LENGTH} characters.`)
  .max(MAX_USER_NAME_LENGTH, `Use at most ${MAX_USER_NAME_LENGTH} characters.`)
  .regex(/^[\w.-]*$/, 'Use only the letters A to Z, digits, dots, dashes and underscores.');

export const newPasswordSchema = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const userNameSchema = createRequiredTextSchema('Enter your user name.');
const passwordSchema = createRequiredTextSchema('Enter your password.');

export const credentialsSchema = z.object({ userName: userNameSchema, password: passwordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const recoveryInputSchema = z.object({
  userName: userNameSchema,
  recoveryCode: createRequiredTextSchema('Enter your recovery code.'),
  newPassword: newPasswordSchema,
});
export type RecoveryInput = z.infer<typeof recoveryInputSchema>;

export const passwordConfirmationSchema = z
  .object({ password: passwordSchema })
  .meta({ id: 'PasswordConfirmation' });

export const passwordChangeSchema = z
  .object({ currentPassword: passwordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export const accountSchema = z.object({ userName: z.string() }).meta({ id: 'Account' });

export const recoveryCodeSchema = z
  .object({ recoveryCode: z.string() })
  .meta({ id: 'RecoveryCode' });
