import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FileContent, SkippedCounts } from '@/shared/gpx';
import { useUnitFormatter } from '@/shared/i18n';
import { Banner, Statistic } from '@/shared/ui';
import { isWaypointsOnly, type ImportPlan } from '../model/importPlan';

const SKIPPED_KEYS: (keyof SkippedCounts)[] = [
  'invalidPointCount',
  'outlierPointCount',
  'emptyTrackCount',
  'unusedRouteCount',
  'imageCount',
  'speedZoneCount',
];

interface PreviewSummaryProps {
  content: FileContent;
  plan: ImportPlan;
}

function CountStatistic({
  label,
  count = 0,
}: {
  label: string;
  count?: number;
}): ReactElement | null {
  const { t } = useTranslation();
  return count > 0 ? <Statistic label={label} value={t('files.import.count', { count })} /> : null;
}

function Statistics({ content: { roadbook, waypoints }, plan }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const distanceM =
    plan.tracks.length > 0 ? plan.distanceM : (roadbook?.notes.at(-1)?.totalDistM ?? 0);
  return (
    <View className="flex-row flex-wrap gap-md">
      <Statistic label={t('common.distance')} {...formatDistance(distanceM)} />
      <CountStatistic label={t('files.import.points')} count={plan.pointCount} />
      <CountStatistic label={t('files.import.notes')} count={roadbook?.notes.length} />
      <CountStatistic
        label={t('files.import.waypoints')}
        count={(roadbook?.waypoints ?? waypoints).length}
      />
      <CountStatistic label={t('files.import.speedZones')} count={roadbook?.speedZones.length} />
    </View>
  );
}

/** The figures of the selection, the kind of file, and what the reader has left out. */
export function PreviewSummary({ content, plan }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const skippedTexts = SKIPPED_KEYS.filter((key) => content.skipped[key] > 0).map((key) =>
    t(`files.import.skipped.${key}`, { count: content.skipped[key] })
  );
  return (
    <>
      {isWaypointsOnly(content) ? (
        <Banner icon={MapPin} message={t('files.import.waypointsOnly')} />
      ) : (
        <Statistics content={content} plan={plan} />
      )}
      {content.roadbook && (
        <Banner
          icon={Rows3}
          tone="success"
          message={t(
            content.tracks.length > 0 ? 'files.import.roadbookReady' : 'files.import.roadbookOnly'
          )}
        />
      )}
      {skippedTexts.length > 0 && (
        <Banner
          icon={Info}
          title={t('files.import.skippedTitle')}
          message={skippedTexts.join(', ')}
        />
      )}
    </>
  );
}
