import type { FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ShareCard, type ShareActions, type ShareList } from '@/entities/share';
import type { RiderPosition } from '@/features/locate-rider';
import { ApiError, type ExploreItem } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import {
  Banner,
  Button,
  EmptyState,
  ErrorState,
  RecyclingList,
  Skeleton,
  Spinner,
  useTabContentStyle,
} from '@/shared/ui';
import type { ExploreFilter } from '../model/exploreQuery';

export interface ResultListProps {
  searchText: string;
  filter: ExploreFilter;
  results: ShareList;
  /** Identifies the search. When it changes, the list scrolls to its top. */
  resultsKey: string;
  rider: RiderPosition;
  shareActions: ShareActions;
  isRefreshing: boolean;
  onRefresh: () => void;
  onCreateShare: () => void;
  onChangeSearchText: (text: string) => void;
}

function ListPlaceholder({
  searchText,
  filter,
  results: { state, error },
  onCreateShare,
  onChangeSearchText,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'loading') return <Skeleton shape="card" />;
  if (state.status === 'error' && error instanceof ApiError && error.code === 'offline') {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('explore.list.offlineTitle')}
        message={t('explore.list.offlineMessage')}
      >
        <Button variant="outlined" label={t('common.retry')} onPress={state.onRetry} />
      </EmptyState>
    );
  }
  if (state.status === 'error') return <ErrorState error={state.error} onRetry={state.onRetry} />;
  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('explore.list.noMatchTitle')}
        message={t('explore.list.noMatchMessage')}
      >
        <Button
          variant="outlined"
          label={t('explore.list.showAll')}
          onPress={() => onChangeSearchText('')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Compass}
      title={t(`explore.list.emptyTitles.${filter}`)}
      message={t('explore.list.emptyMessage')}
    >
      <Button label={t('explore.list.shareFirst')} onPress={onCreateShare} />
    </EmptyState>
  );
}

function ListNotices({ results, rider, onRefresh }: ResultListProps): ReactElement | null {
  const { t } = useTranslation();
  if (results.error) {
    return (
      <View className="pb-md">
        <Banner
          icon={CloudOff}
          title={t('explore.list.outdated')}
          message={getErrorMessage(results.error)}
          onPress={onRefresh}
        />
      </View>
    );
  }
  if (!rider.isUnavailable) return null;
  return (
    <View className="pb-md">
      <Banner
        tone="accent"
        icon={LocateFixed}
        message={t(rider.isRequesting ? 'explore.list.locating' : 'explore.list.useLocation')}
        onPress={() => rider.requestPosition()}
      />
    </View>
  );
}

function ListFooter({ results }: Pick<ResultListProps, 'results'>): ReactElement | null {
  const { t } = useTranslation();
  if (!results.hasNextPage) return null;
  if (results.isLoadingNextPage) return <Spinner />;
  return (
    <Button variant="outlined" label={t('explore.list.loadMore')} onPress={results.loadNextPage} />
  );
}

export function ResultList(props: ResultListProps): ReactElement {
  const contentStyle = useTabContentStyle();
  const { results, resultsKey, shareActions, isRefreshing, onRefresh } = props;
  const shares = results.state.status === 'ready' ? results.state.data : [];

  const listRef = useRef<FlashListRef<ExploreItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultsKey]);

  return (
    <RecyclingList
      ref={listRef}
      data={shares}
      keyExtractor={(share) => share.id}
      renderItem={({ item }) => (
        <View className="pb-md">
          <ShareCard share={item} {...shareActions} />
        </View>
      )}
      ListHeaderComponent={shares.length > 0 ? <ListNotices {...props} /> : null}
      ListEmptyComponent={<ListPlaceholder {...props} />}
      ListFooterComponent={<ListFooter results={results} />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={results.loadNextPage}
    />
  );
}
