import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SyncBanner, type SyncBannerProps } from '@/entities/sync-queue';
import type { LoadState } from '@/shared/lib/load-state';
import type { RecordType } from '@/shared/sync';
import {
  Button,
  EmptyState,
  ErrorState,
  FilterChips,
  RecyclingList,
  Skeleton,
  TabLayout,
  useTabContentStyle,
} from '@/shared/ui';
import type { LibraryItem } from '../model/libraryItems';
import { ConversionIllustration } from './ConversionIllustration';
import { LibraryItemCard } from './LibraryItemCard';

const FILTERS = ['route', 'track', 'ride', 'place'] as const;
const EMPTY_ICONS = { track: Spline, ride: Flag, place: MapPin };

export interface LibraryScreenProps {
  filter: RecordType;
  listState: LoadState<LibraryItem[]>;
  sync: SyncBannerProps;
  isRefreshing: boolean;
  onRefresh: () => void;
  onSelectFilter: (filter: RecordType) => void;
  onOpenItem: (item: LibraryItem) => void;
  onImport: () => void;
  onNewRoute: () => void;
  onRecordRide: () => void;
  onAddPlace: () => void;
}

function LibraryActions({
  filter,
  onImport,
  onNewRoute,
  onRecordRide,
  onAddPlace,
}: LibraryScreenProps): ReactElement {
  const { t } = useTranslation();
  if (filter === 'ride')
    return (
      <Button icon={CircleDot} label={t('routes.library.recordRide')} onPress={onRecordRide} />
    );
  if (filter === 'place')
    return <Button icon={Plus} label={t('routes.library.addPlace')} onPress={onAddPlace} />;
  return (
    <View className="flex-row gap-md">
      <Button
        variant="outlined"
        icon={FileUp}
        label={t('routes.library.import')}
        onPress={onImport}
        className="flex-1"
      />
      <Button
        icon={Plus}
        label={t('routes.library.newRoute')}
        onPress={onNewRoute}
        className="flex-1"
      />
    </View>
  );
}

function LibraryPlaceholder({ filter, listState }: LibraryScreenProps): ReactElement {
  const { t } = useTranslation();
  if (listState.status === 'loading')
    return <Skeleton shape={filter === 'route' ? 'card' : 'row'} />;
  if (listState.status === 'error')
    return <ErrorState error={listState.error} onRetry={listState.onRetry} />;
  const picture =
    filter === 'route'
      ? { illustration: <ConversionIllustration /> }
      : { icon: EMPTY_ICONS[filter] };
  return (
    <EmptyState
      {...picture}
      title={t(`routes.library.emptyTitles.${filter}`)}
      message={t(`routes.library.emptyMessages.${filter}`)}
    />
  );
}

export function LibraryScreen(props: LibraryScreenProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useTabContentStyle();
  const { filter, listState, sync, isRefreshing, onRefresh, onSelectFilter, onOpenItem } = props;
  return (
    <TabLayout title={t('common.tabs.Routes')}>
      <RecyclingList
        data={listState.status === 'ready' ? listState.data : []}
        keyExtractor={(item) => item.summary.id}
        getItemType={(item) => item.recordType}
        renderItem={({ item }) => (
          <View className="pb-md">
            <LibraryItemCard {...item} onOpen={onOpenItem} />
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-sm pb-sm">
            <LibraryActions {...props} />
            <FilterChips
              options={FILTERS.map((value) => ({
                value,
                label: t(`routes.library.filters.${value}`),
              }))}
              selectedValue={filter}
              onSelect={onSelectFilter}
            />
            {listState.status === 'ready' && <SyncBanner {...sync} />}
          </View>
        }
        ListEmptyComponent={<LibraryPlaceholder {...props} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
    </TabLayout>
  );
}
