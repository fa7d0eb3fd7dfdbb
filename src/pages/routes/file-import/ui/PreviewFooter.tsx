import { MAX_ROUTE_LENGTH_M } from '@dustbook/core/limits';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileContent } from '@/shared/gpx';
import { useUnitFormatter } from '@/shared/i18n';
import { ActionBar, Banner, SwitchRow } from '@/shared/ui';
import { isWaypointsOnly, type ImportPlan, type ImportSelection } from '../model/importPlan';

/** A shorter gap between joined tracks is GPS noise. */
const MIN_REPORTED_GAP_M = 100;

export interface PreviewFooterProps {
  content: FileContent;
  selection: ImportSelection;
  plan: ImportPlan;
  isSaving: boolean;
  onChangeSelection: (changes: Partial<ImportSelection>) => void;
  onSave: () => void;
}

/** What depends on the selection is here, so that the list does not move under the rider's finger. */
export function PreviewFooter({
  content,
  selection,
  plan,
  isSaving,
  onChangeSelection,
  onSave,
}: PreviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDistance } = useUnitFormatter();
  const isEmpty = content.roadbook === null && selection.indexes.length === 0;

  function getJoinDescription(): string {
    if (!selection.isJoined) return t('files.import.separateDescription');
    if (plan.gapM < MIN_REPORTED_GAP_M) return t('files.import.joinDescription');
    return t('files.import.joinGapDescription', { distance: formatShortDistance(plan.gapM).text });
  }

  function getSaveLabel(): string {
    if (content.roadbook) return t('files.import.saveRoadbook');
    if (isWaypointsOnly(content))
      return t('files.import.savePlaceCount', { count: plan.places.length });
    return t('files.import.saveTracks', { count: plan.tracks.length });
  }

  return (
    <ActionBar
      notice={
        <>
          {plan.exceededLimit && (
            <Banner
              icon={TriangleAlert}
              tone="danger"
              message={t(`files.import.limits.${plan.exceededLimit}`, {
                maxLength: formatDistance(MAX_ROUTE_LENGTH_M, 0).text,
              })}
            />
          )}
          {content.tracks.length > 1 && selection.indexes.length > 1 && (
            <View className="rounded-control bg-muted">
              <SwitchRow
                title={t('files.import.join')}
                description={getJoinDescription()}
                isOn={selection.isJoined}
                onChange={(isJoined) => onChangeSelection({ isJoined })}
              />
            </View>
          )}
        </>
      }
      primary={{
        label: getSaveLabel(),
        isBusy: isSaving,
        isDisabled: isEmpty || plan.exceededLimit !== null,
        onPress: onSave,
      }}
    />
  );
}
