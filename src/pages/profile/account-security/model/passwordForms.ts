import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  ApiError,
  passwordChangeNewPasswordMax as maxLength,
  passwordChangeNewPasswordMin as minLength,
  type PasswordConfirmation,
} from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';

const confirmationSchema = z.object({
  password: z.string().min(1, i18n.t('account.password.required')),
});

const passwordChangeSchema = confirmationSchema.extend({
  newPassword: z
    .string()
    .min(minLength, i18n.t('account.password.tooShort', { minLength }))
    .max(maxLength, i18n.t('common.textTooLong', { maxLength })),
});

export function isWrongPassword(error: Error | null): boolean {
  return error instanceof ApiError && error.code === 'wrong_password';
}

/** react-hook-form applies `errors` whenever its identity changes. */
function useFieldErrors(error: Error | null): FieldErrors<PasswordConfirmation> | undefined {
  return useMemo(
    () =>
      isWrongPassword(error)
        ? { password: { type: 'server', message: getErrorMessage(error) } }
        : undefined,
    [error]
  );
}

export function usePasswordConfirmationForm(
  submitError: Error | null
): UseFormReturn<PasswordConfirmation> {
  return useForm({
    defaultValues: { password: '' },
    resolver: zodResolver(confirmationSchema),
    errors: useFieldErrors(submitError),
  });
}

export function usePasswordChangeForm(
  submitError: Error | null
): UseFormReturn<z.infer<typeof passwordChangeSchema>> {
  return useForm<z.infer<typeof passwordChangeSchema>>({
    defaultValues: { password: '', newPassword: '' },
    resolver: zodResolver(passwordChangeSchema),
    errors: useFieldErrors(submitError),
  });
}
