import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SwitchRow } from '@/shared/ui';

export function JunctionsOnlySwitch(props: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SwitchRow
        {...props}
        title={t('routes.detail.junctionsOnly')}
        description={t('routes.detail.junctionsOnlyDescription')}
      />
    </Card>
  );
}
