import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, AppText, MapLayout } from '@/shared/ui';
import { listComparedRiders } from '../model/comparedRiders';
import { ResultMap } from './ResultMap';
import type { ResultViewProps } from './resultViewProps';
import { RiderResultCard } from './RiderResultCard';

/** The map is the subject of this screen, so the list of riders scrolls. */
const MAX_SHEET_FRACTION = 1 / 3;

export function ResultMapScreen({
  onBack,
  ...viewProps
}: ResultViewProps & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const { results, viewerId, selectedRider } = viewProps;
  return (
    <MapLayout
      maxSheetFraction={MAX_SHEET_FRACTION}
      onBack={onBack}
      renderMap={(coveredInsets) => <ResultMap {...viewProps} coveredInsets={coveredInsets} />}
      footer={
        <ActionBar primary={{ variant: 'outlined', label: t('common.done'), onPress: onBack }} />
      }
    >
      <AppText variant="metadata" color="secondary">
        {t('groups.results.selectHint')}
      </AppText>
      <View role="radiogroup" aria-label={t('groups.trip.riders')} className="gap-sm">
        {listComparedRiders(results.riders, viewerId, selectedRider).map((rider) => (
          <RiderResultCard key={rider.userId} {...viewProps} rider={rider} />
        ))}
      </View>
    </MapLayout>
  );
}
