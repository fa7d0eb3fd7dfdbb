import HardDrive from 'lucide-react-native/icons/hard-drive';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatByteSize,
  getPackStatus,
  sumStoredBytes,
  type RoutePack,
} from '@/entities/offline-pack';
import type { LoadState } from '@/shared/lib/load-state';
import { OutlineRow } from '@/shared/map';
import {
  AppText,
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  Icon,
  IconButton,
  Skeleton,
  StackLayout,
} from '@/shared/ui';
import { PackStatusIcon } from './PackStatusIcon';

interface OfflineStorageScreenProps {
  state: LoadState<RoutePack[]>;
  onBack: () => void;
  onOpenPack: (routeId: string) => void;
  onChooseRoute: () => void;
  onDeleteAll: () => void;
}

function StorageSummary({ packs }: { packs: RoutePack[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-lg rounded-card bg-muted p-lg">
      <View className="h-touch w-touch items-center justify-center rounded-pill bg-surface">
        <Icon icon={HardDrive} size="lg" color="accent" />
      </View>
      <View className="flex-1">
        <AppText variant="tabTitle">{formatByteSize(sumStoredBytes(packs))}</AppText>
        <AppText variant="metadata" color="secondary">
          {t('offline.storage.used', { count: packs.length })}
        </AppText>
      </View>
    </View>
  );
}

function PackList({ state, onOpenPack, onChooseRoute }: OfflineStorageScreenProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'loading') return <Skeleton shape="row" />;
  if (state.status === 'error') return <ErrorState error={state.error} onRetry={state.onRetry} />;
  if (state.data.length === 0)
    return (
      <EmptyState
        icon={MapIcon}
        title={t('offline.storage.emptyTitle')}
        message={t('offline.storage.emptyMessage')}
      >
        <Button label={t('offline.storage.chooseRoute')} onPress={onChooseRoute} />
      </EmptyState>
    );
  const packs = [...state.data].sort((first, second) =>
    first.route.name.localeCompare(second.route.name)
  );
  return (
    <View className="gap-md">
      <StorageSummary packs={packs} />
      {packs.map((pack) => (
        <OutlineRow
          key={pack.route.id}
          outline={pack.route.outline}
          title={pack.route.name}
          facts={[
            formatByteSize(sumStoredBytes([pack])),
            t(`offline.packStatuses.${getPackStatus(pack)}`),
          ]}
          trailing={<PackStatusIcon status={getPackStatus(pack)} />}
          onPress={() => onOpenPack(pack.route.id)}
        />
      ))}
      <AppText variant="metadata" color="secondary" className="px-lg text-center">
        {t('offline.storage.explanation')}
      </AppText>
    </View>
  );
}

export function OfflineStorageScreen(props: OfflineStorageScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const packs = props.state.status === 'ready' ? props.state.data : [];

  function confirmDeletion(): void {
    setIsConfirmingDeletion(false);
    props.onDeleteAll();
  }

  return (
    <StackLayout
      title={t('offline.storage.title')}
      onBack={props.onBack}
      actions={
        packs.length > 0 && (
          <IconButton
            icon={Trash}
            label={t('offline.storage.deleteAll')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <PackList {...props} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          isDestructive
          title={t('offline.storage.deleteAllTitle')}
          message={t('offline.storage.deleteAllMessage', {
            size: formatByteSize(sumStoredBytes(packs)),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </StackLayout>
  );
}
