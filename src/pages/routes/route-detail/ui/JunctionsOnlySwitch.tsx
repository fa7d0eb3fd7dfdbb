import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/shared/ui';

export function JunctionsOnlySwitch(props: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-mx-lg -my-sm">
      <SwitchRow
        {...props}
        title={t('routes.detail.junctionsOnly')}
        description={t('routes.detail.junctionsOnlyDescription')}
      />
    </View>
  );
}
