import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PasswordConfirmation } from '@/shared/api';
import { Banner } from '@/shared/ui';
import { Introduction } from './Introduction';
import { PasswordConfirmationForm } from './PasswordConfirmationForm';
import type { PasswordFormProps } from './PasswordFormLayout';

interface DeleteAccountScreenProps extends PasswordFormProps<PasswordConfirmation> {
  isPremium: boolean;
  onManageSubscription: () => void;
}

export function DeleteAccountScreen({
  isPremium,
  onManageSubscription,
  ...formProps
}: DeleteAccountScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordConfirmationForm
      {...formProps}
      isDestructive
      title={t('account.deletion.title')}
      submitLabel={t('account.deletion.confirm')}
    >
      <Introduction
        isDestructive
        icon={Trash}
        title={t('account.deletion.headline')}
        summary={t('account.deletion.summary')}
      />
      {isPremium && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('account.deletion.subscriptionTitle')}
          message={t('account.deletion.subscription')}
          onPress={onManageSubscription}
        />
      )}
    </PasswordConfirmationForm>
  );
}
