import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, AppText, MapLayout } from '@/shared/ui';
import { ResultMap } from './ResultMap';
import { RiderResultList, type RiderResultListProps } from './RiderResultList';

const SHEET_HEIGHT = 260;

export function ResultMapScreen({
  onBack,
  ...listProps
}: RiderResultListProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { results, selectedRider } = listProps;
  return (
    <MapLayout
      sheetHeight={SHEET_HEIGHT}
      onBack={onBack}
      renderMap={(coveredInsets) => (
        <ResultMap results={results} selectedRider={selectedRider} coveredInsets={coveredInsets} />
      )}
      footer={
        <ActionBar primary={{ variant: 'outlined', label: t('common.done'), onPress: onBack }} />
      }
    >
      <AppText variant="metadata" color="secondary">
        {t('groups.results.selectHint')}
      </AppText>
      <RiderResultList {...listProps} />
    </MapLayout>
  );
}
