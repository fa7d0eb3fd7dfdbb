import { MAX_NAME_LENGTH } from '@dustbook/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../i18n';

export function createNameSchema(): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, i18n.t('common.nameRequired'))
    .max(MAX_NAME_LENGTH, i18n.t('common.textTooLong', { maxLength: MAX_NAME_LENGTH }));
}

export function useNameForm(initialName: string): UseFormReturn<{ name: string }> {
  return useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(z.object({ name: createNameSchema() })),
  });
}
