import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordConfirmation } from '@/shared/api';
import { FormTextField } from '@/shared/ui';
import { usePasswordConfirmationForm } from '../model/passwordForms';
import {
  PASSWORD_INPUT_PROPS,
  PasswordFormLayout,
  type PasswordFormProps,
} from './PasswordFormLayout';

interface PasswordConfirmationFormProps extends PasswordFormProps<PasswordConfirmation> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  /** The explanation above the password field. */
  children: ReactNode;
}

/** The keyboard's return key does not submit, because the confirmed action cannot be undone. */
export function PasswordConfirmationForm({
  onSubmit,
  children,
  ...layoutProps
}: PasswordConfirmationFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = usePasswordConfirmationForm(layoutProps.error);
  const submitForm = handleSubmit((values) => onSubmit(values));
  return (
    <PasswordFormLayout {...layoutProps} onSubmit={() => submitForm()}>
      {children}
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label={t('account.password.label')}
      />
    </PasswordFormLayout>
  );
}
