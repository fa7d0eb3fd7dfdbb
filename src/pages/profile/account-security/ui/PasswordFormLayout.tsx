import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { getErrorMessage } from '@/shared/i18n';
import { ActionBar, Banner, StackLayout } from '@/shared/ui';
import { isWrongPassword } from '../model/passwordForms';

export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'current-password',
} satisfies TextInputProps;

export interface PasswordFormProps<Values> {
  isBusy: boolean;
  error: Error | null;
  onSubmit: (values: Values) => void;
  onBack: () => void;
}

interface PasswordFormLayoutProps extends PasswordFormProps<void> {
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** Shows `error` above the submit button, unless it belongs to the password field. */
export function PasswordFormLayout({
  title,
  submitLabel,
  isDestructive = false,
  isBusy,
  error,
  onSubmit,
  onBack,
  children,
}: PasswordFormLayoutProps): ReactElement {
  const variant = isDestructive ? 'destructive' : 'accent';
  const notice = error && !isWrongPassword(error) && (
    <Banner tone="danger" icon={CircleAlert} message={getErrorMessage(error)} />
  );
  const footer = (
    <ActionBar
      notice={notice}
      primary={{ label: submitLabel, variant, isBusy, onPress: onSubmit }}
    />
  );
  return (
    <StackLayout title={title} footer={footer} onBack={onBack}>
      {children}
    </StackLayout>
  );
}
