import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { ReadingsStore } from '@/entities/ride';
import { spacing } from '@/shared/config';
import { formatDuration, useUnitFormatter } from '@/shared/i18n';
import { AppText, Icon } from '@/shared/ui';
import { useReadings } from '../../model/useReadings';

interface StatusRowProps {
  readings: ReadingsStore;
  isLocked: boolean;
  onLock: () => void;
}

function StatusText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText isTabular variant="bodyStrong" allowFontScaling={false} numberOfLines={1} {...props} />
  );
}

export function StatusRow({ readings, isLocked, onLock }: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDistance } = useUnitFormatter();
  const { duration, hit, total, accuracyM, hasWriteFailed } = useReadings(readings, (values) => ({
    duration: formatDuration(values.elapsedS, 'seconds'),
    hit: values.waypointsHit,
    total: values.waypointsTotal,
    accuracyM: values.gpsSignal.accuracyM,
    hasWriteFailed: values.hasWriteFailed,
  }));
  return (
    <View className="flex-row items-center border-b border-border pl-md">
      <View className="flex-1 flex-row items-center gap-sm">
        {hasWriteFailed ? (
          <StatusText color="danger">{t('riding.status.notSaving')}</StatusText>
        ) : (
          <>
            <View className="h-md w-md rounded-pill bg-recording" />
            <StatusText aria-label={t('riding.status.recording', { duration })}>
              {duration}
            </StatusText>
          </>
        )}
      </View>
      <View className="shrink flex-row gap-md">
        {total > 0 && <StatusText>{t('riding.status.waypoints', { hit, total })}</StatusText>}
        {accuracyM === null ? (
          <StatusText color="danger">{t('riding.status.noGps')}</StatusText>
        ) : (
          <StatusText>
            {t('riding.status.accuracy', { accuracy: formatShortDistance(accuracyM).text })}
          </StatusText>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={t('riding.controls.lock')}
        disabled={isLocked}
        hitSlop={spacing.sm}
        onPress={onLock}
        className="h-touch w-touch items-center justify-center active:opacity-60"
      >
        <Icon icon={isLocked ? Lock : LockOpen} size="lg" color={isLocked ? 'warning' : 'text'} />
      </Pressable>
    </View>
  );
}
