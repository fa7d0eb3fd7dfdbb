import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/ui';

export function RoadbookWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('routes.warning.title')}
      message={t('routes.warning.message')}
    />
  );
}
