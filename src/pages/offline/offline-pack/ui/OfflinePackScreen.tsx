import { PACK_BUFFER_M } from '@dustbook/core/offline-pack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatByteSize,
  getByteQuantity,
  getPackStatus,
  sumStoredBytes,
  type RoutePack,
} from '@/entities/offline-pack';
import { RouteMap } from '@/entities/route';
import { useUnitFormatter } from '@/shared/i18n';
import type { TilePack } from '@/shared/map';
import { AppText, ConfirmDialog, MapLayout, Statistic } from '@/shared/ui';
import type { EstimateState } from '../model/usePackEstimate';
import type { PackRoute } from '../model/usePackRoute';
import { PackActionBar, type PackActions } from './PackActionBar';
import { PackNotices } from './PackNotices';
import { PackStatusPill } from './PackStatusPill';

interface OfflinePackScreenProps extends PackActions {
  route: PackRoute;
  pack: RoutePack | null;
  tilePack: TilePack | null;
  estimate: EstimateState;
}

function PackStatistics({ route, pack, estimate }: OfflinePackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const estimatedBytes = estimate.status === 'ready' ? estimate.data.estimatedSizeBytes : 0;
  const isUpdateOffered = pack?.isOutdated && estimatedBytes > 0;
  const storedPackBytes = isUpdateOffered ? undefined : pack?.completePack?.sizeBytes;
  const exactBytes = pack?.download?.totalBytes ?? storedPackBytes;
  const sizeBytes = exactBytes ?? estimatedBytes;
  return (
    <View className="flex-row flex-wrap gap-md">
      <Statistic
        label={t(exactBytes === undefined ? 'offline.pack.estimatedSize' : 'offline.pack.size')}
        {...(sizeBytes > 0 ? getByteQuantity(sizeBytes) : { value: t('offline.pack.unknownSize') })}
      />
      <Statistic label={t('offline.pack.routeLength')} {...formatDistance(route.distanceM)} />
      <Statistic label={t('offline.pack.corridor')} {...formatDistance(PACK_BUFFER_M)} />
    </View>
  );
}

export function OfflinePackScreen(props: OfflinePackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { route, pack, tilePack, estimate } = props;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    props.onDelete();
  }

  return (
    <>
      <MapLayout
        renderMap={(coveredInsets) => (
          <RouteMap route={route} tilePack={tilePack} coveredInsets={coveredInsets} />
        )}
        onBack={props.onBack}
        footer={<PackActionBar {...props} onDelete={() => setIsConfirmingDeletion(true)} />}
      >
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-sm">
            <AppText role="heading" variant="headline">
              {t('offline.pack.title')}
            </AppText>
            {pack && <PackStatusPill status={getPackStatus(pack)} />}
          </View>
          <AppText color="secondary" numberOfLines={1}>
            {route.name}
          </AppText>
        </View>
        <PackStatistics {...props} />
        <PackNotices pack={pack} estimate={estimate} />
      </MapLayout>
      {pack && isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('offline.pack.deleteTitle')}
          message={t('offline.pack.deleteMessage', {
            size: formatByteSize(sumStoredBytes([pack])),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
