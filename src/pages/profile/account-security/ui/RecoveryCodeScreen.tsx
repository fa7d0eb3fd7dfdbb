import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PasswordConfirmation } from '@/shared/api';
import { ActionBar, AppText, Banner, Button, StackLayout } from '@/shared/ui';
import { Introduction } from './Introduction';
import { PasswordConfirmationForm } from './PasswordConfirmationForm';
import type { PasswordFormProps } from './PasswordFormLayout';

interface RecoveryCodeScreenProps extends PasswordFormProps<PasswordConfirmation> {
  /** Null until the server has issued the new code. */
  recoveryCode: string | null;
  onCopy: (recoveryCode: string) => void;
}

export function RecoveryCodeScreen({
  recoveryCode,
  onCopy,
  ...formProps
}: RecoveryCodeScreenProps): ReactElement {
  const { t } = useTranslation();
  const title = t('account.recoveryCode.title');
  if (recoveryCode === null) {
    return (
      <PasswordConfirmationForm
        {...formProps}
        title={title}
        submitLabel={t('account.recoveryCode.create')}
      >
        <Introduction
          icon={LifeBuoy}
          title={t('account.recoveryCode.headline')}
          summary={t('account.recoveryCode.summary')}
        />
      </PasswordConfirmationForm>
    );
  }
  return (
    <StackLayout
      title={title}
      footer={<ActionBar primary={{ label: t('common.done'), onPress: formProps.onBack }} />}
      onBack={formProps.onBack}
    >
      <Introduction
        icon={KeyRound}
        title={t('account.recoveryCode.saveTitle')}
        summary={t('account.recoveryCode.saveSummary')}
      />
      <View className="rounded-card bg-muted px-sm py-2xl">
        <AppText selectable variant="appBar" className="text-center">
          {recoveryCode}
        </AppText>
      </View>
      <Button
        variant="outlined"
        icon={Copy}
        label={t('account.recoveryCode.copy')}
        onPress={() => onCopy(recoveryCode)}
      />
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('account.recoveryCode.warningTitle')}
        message={t('account.recoveryCode.warning')}
      />
    </StackLayout>
  );
}
