import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockedUser } from '@/shared/api';
import { spacing } from '@/shared/config';
import type { LoadState } from '@/shared/lib/load-state';
import {
  AppText,
  Avatar,
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  RecyclingList,
  SectionRow,
  Skeleton,
  StackLayout,
} from '@/shared/ui';

export interface BlockedRidersScreenProps {
  state: LoadState<BlockedUser[]>;
  unblockingRiderId: string | null;
  onUnblock: (riderId: string) => void;
  onEndReached: () => void;
  onBack: () => void;
}

export function BlockedRidersScreen({
  state,
  unblockingRiderId,
  onUnblock,
  onEndReached,
  onBack,
}: BlockedRidersScreenProps): ReactElement {
  const { t } = useTranslation();
  const hasRiders = state.status === 'ready' && state.data.length > 0;

  return (
    <StackLayout title={t('explore.blocking.title')} isScrollable={!hasRiders} onBack={onBack}>
      {state.status === 'loading' && <Skeleton shape="row" />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.onRetry} />}
      {state.status === 'ready' && !hasRiders && (
        <EmptyState
          icon={UserCheck}
          title={t('explore.blocking.emptyTitle')}
          message={t('explore.blocking.emptyMessage')}
        />
      )}
      {hasRiders && (
        <RecyclingList
          data={state.data}
          keyExtractor={(rider) => rider.id}
          renderItem={({ item: { id, displayName }, index }) => (
            <SectionRow index={index} rowCount={state.data.length}>
              <ListRow
                leading={<Avatar name={displayName} colorIndex={index} />}
                title={displayName}
                trailing={
                  <Button
                    variant="outlined"
                    label={t('explore.blocking.unblock')}
                    isBusy={id === unblockingRiderId}
                    onPress={() => onUnblock(id)}
                  />
                }
              />
            </SectionRow>
          )}
          ListHeaderComponent={
            <AppText color="secondary" className="pb-lg">
              {t('explore.blocking.description')}
            </AppText>
          }
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing['2xl'] }}
          onEndReached={onEndReached}
        />
      )}
    </StackLayout>
  );
}
