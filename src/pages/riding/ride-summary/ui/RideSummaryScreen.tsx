import type { Position } from '@dustbook/core/geometry';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideOverview } from '@/entities/ride';
import type { Ride } from '@/shared/api';
import { ActionBar, Banner, ConfirmDialog } from '@/shared/ui';

interface RideSummaryScreenProps {
  ride: Ride;
  routeGeometry?: readonly Position[];
  /** Saving also creates a track. */
  hasTrack: boolean;
  isSaving: boolean;
  onBack: () => void;
  onSave: () => void;
  onDiscard: () => void;
}

export function RideSummaryScreen({
  hasTrack,
  isSaving,
  onSave,
  onDiscard,
  ...overviewProps
}: RideSummaryScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <RideOverview
        {...overviewProps}
        title={t('riding.summary.complete')}
        notice={hasTrack && <Banner icon={Route} message={t('riding.summary.trackNotice')} />}
        footer={
          <ActionBar
            secondary={{
              label: t('common.discard'),
              isDisabled: isSaving,
              onPress: () => setIsConfirmingDiscard(true),
            }}
            primary={{ label: t('riding.summary.save'), isBusy: isSaving, onPress: onSave }}
          />
        }
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('riding.summary.discardTitle')}
          message={t('riding.summary.discardMessage')}
          confirmLabel={t('common.discard')}
          onCancel={() => setIsConfirmingDiscard(false)}
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            onDiscard();
          }}
        />
      )}
    </>
  );
}
