import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatByteSize, type DownloadProgress, type RoutePack } from '@/entities/offline-pack';
import { getErrorMessage } from '@/shared/i18n';
import { AppText, Banner, ProgressBar } from '@/shared/ui';
import type { EstimateState } from '../model/usePackEstimate';

function DownloadNotice({ download }: { download: DownloadProgress }): ReactElement {
  const { t } = useTranslation();
  const { status, fraction, storedBytes, totalBytes, error } = download;
  if (status === 'error')
    return (
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={t('offline.pack.failedTitle')}
        message={getErrorMessage(error)}
      />
    );
  const isInterrupted = status === 'interrupted';
  return (
    <View className="gap-sm rounded-control border border-divider p-md">
      <View className="flex-row flex-wrap justify-between gap-x-sm">
        <AppText variant="label">{t(`offline.pack.steps.${status}`)}</AppText>
        <AppText isTabular variant="metadata" color="secondary">
          {totalBytes === null
            ? t('offline.pack.percent', { percent: Math.floor(100 * fraction) })
            : t('offline.pack.bytesOfTotal', {
                stored: formatByteSize(storedBytes),
                total: formatByteSize(totalBytes),
              })}
        </AppText>
      </View>
      <ProgressBar
        label={t('offline.pack.progress')}
        fraction={fraction}
        color={isInterrupted ? 'secondary' : 'accent'}
      />
      <AppText variant="metadata" color="secondary">
        {t(isInterrupted ? 'offline.pack.interruptedHint' : 'offline.pack.runningHint')}
      </AppText>
    </View>
  );
}

/** Says what prevents or limits a download, and otherwise shows `fallback`. */
function EstimateNotice({
  estimate,
  fallback = null,
}: {
  estimate: EstimateState;
  fallback?: ReactElement | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (estimate.status === 'locked')
    return <Banner tone="accent" icon={Lock} message={t('offline.pack.lockedMessage')} />;
  if (estimate.status === 'error')
    return <Banner icon={CloudAlert} message={getErrorMessage(estimate.error)} />;
  if (estimate.status === 'loading' || estimate.data.coverage === 'full') return fallback;
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={t(`offline.pack.coverageTitles.${estimate.data.coverage}`)}
      message={t(`offline.pack.coverageMessages.${estimate.data.coverage}`)}
    />
  );
}

export function PackNotices({
  pack,
  estimate,
}: {
  pack: RoutePack | null;
  estimate: EstimateState;
}): ReactElement {
  const { t } = useTranslation();
  if (!pack)
    return (
      <EstimateNotice
        estimate={estimate}
        fallback={<Banner icon={MapIcon} message={t('offline.pack.introduction')} />}
      />
    );
  if (pack.download) return <DownloadNotice download={pack.download} />;
  if (pack.isOutdated)
    return (
      <>
        <Banner
          tone="warning"
          icon={RefreshCw}
          title={t('offline.pack.outdatedTitle')}
          message={t('offline.pack.outdatedMessage')}
        />
        {estimate.status !== 'locked' && <EstimateNotice estimate={estimate} />}
      </>
    );
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={t('offline.pack.readyTitle')}
      message={t('offline.pack.readyMessage')}
    />
  );
}
