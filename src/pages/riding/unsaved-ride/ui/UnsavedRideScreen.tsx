import Navigation from 'lucide-react-native/icons/navigation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RideStatistics, type RideReadings } from '@/entities/ride';
import { formatDateTime } from '@/shared/i18n';
import { ActionBar, AppText, Card, EmptyState, StackLayout } from '@/shared/ui';

interface UnsavedRideScreenProps {
  /** Null for a recording without a route. */
  routeName: string | null;
  readings: Pick<RideReadings, 'distanceM' | 'waypointsHit' | 'waypointsTotal'>;
  durationS: number;
  lastFixTimeMs: number;
  onBack: () => void;
  onResume: () => void;
  onSave: () => void;
}

export function UnsavedRideScreen({
  routeName,
  readings,
  durationS,
  lastFixTimeMs,
  onBack,
  onResume,
  onSave,
}: UnsavedRideScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout
      title={t('riding.unsaved.title')}
      onBack={onBack}
      footer={
        <ActionBar
          secondary={{ label: t('common.save'), onPress: onSave }}
          primary={{ label: t('riding.unsaved.resume'), icon: Navigation, onPress: onResume }}
        />
      }
    >
      <EmptyState
        icon={ShieldCheck}
        tone="success"
        title={t('riding.unsaved.heading')}
        message={t('riding.unsaved.message')}
      />
      <Card className="gap-md p-lg">
        <View>
          <AppText variant="cardTitle" numberOfLines={2}>
            {routeName ?? t('riding.unsaved.recording')}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {t('riding.unsaved.lastFix', { time: formatDateTime(lastFixTimeMs) })}
          </AppText>
        </View>
        <RideStatistics {...readings} durationS={durationS} />
      </Card>
    </StackLayout>
  );
}
