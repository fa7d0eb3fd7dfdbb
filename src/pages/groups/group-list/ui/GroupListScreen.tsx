import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshErrorBanner } from '@/entities/group';
import { splitTripsByDate, TripCard } from '@/entities/trip';
import type { GroupSummary, Trip } from '@/shared/api';
import type { LoadState } from '@/shared/lib/load-state';
import {
  AppText,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  RecyclingList,
  Skeleton,
  TabLayout,
  useTabContentStyle,
} from '@/shared/ui';
import { GroupCard } from './GroupCard';

export interface GroupListScreenProps {
  groupsState: LoadState<GroupSummary[]>;
  refreshError: unknown;
  joinedTrips: Trip[];
  isRefreshing: boolean;
  onRefresh: () => void;
  onNewGroup: () => void;
  onJoinGroup: () => void;
  onOpenGroup: (groupId: string) => void;
  onOpenTrip: (tripId: string) => void;
}

function ListHeader(props: GroupListScreenProps): ReactElement {
  const { t } = useTranslation();
  const { groupsState, refreshError, joinedTrips } = props;
  const { upcomingTrips, pastTrips } = splitTripsByDate(joinedTrips);
  // Past trips are otherwise reached through their group, which needs a connection.
  const trips = refreshError ? [...upcomingTrips, ...pastTrips] : upcomingTrips;
  return (
    <View className="gap-md pb-md">
      <View className="flex-row gap-md pb-xs">
        <Button
          variant="outlined"
          icon={Ticket}
          label={t('groups.list.join')}
          onPress={props.onJoinGroup}
          className="flex-1"
        />
        <Button
          icon={Plus}
          label={t('groups.list.newGroup')}
          onPress={props.onNewGroup}
          className="flex-1"
        />
      </View>
      {groupsState.status === 'ready' && <RefreshErrorBanner error={refreshError} />}
      {trips.length > 0 && (
        <>
          {groupsState.status === 'error' && (
            <Banner
              icon={CloudOff}
              title={t('groups.list.tripsOnlyTitle')}
              message={t('groups.list.tripsOnlyMessage')}
              onPress={props.onRefresh}
            />
          )}
          <AppText role="heading" variant="cardTitle">
            {t('groups.list.yourTrips')}
          </AppText>
          {trips.map((trip) => (
            <TripCard key={trip.id} trip={trip} onPress={() => props.onOpenTrip(trip.id)} />
          ))}
          {groupsState.status !== 'error' && (
            <AppText role="heading" variant="cardTitle" className="pt-sm">
              {t('groups.list.yourGroups')}
            </AppText>
          )}
        </>
      )}
    </View>
  );
}

function ListPlaceholder({ groupsState, joinedTrips }: GroupListScreenProps): ReactElement | null {
  const { t } = useTranslation();
  if (groupsState.status === 'loading') return <Skeleton shape="row" />;
  if (groupsState.status === 'error') {
    if (joinedTrips.length > 0) return null;
    return <ErrorState error={groupsState.error} onRetry={groupsState.onRetry} />;
  }
  return (
    <EmptyState
      icon={Users}
      title={t('groups.list.emptyTitle')}
      message={t('groups.list.emptyMessage')}
    />
  );
}

export function GroupListScreen(props: GroupListScreenProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useTabContentStyle();
  const { groupsState, isRefreshing, onRefresh, onOpenGroup } = props;
  const groups = groupsState.status === 'ready' ? groupsState.data : [];
  return (
    <TabLayout title={t('common.tabs.Groups')}>
      <RecyclingList
        data={[...groups].sort((first, second) => first.name.localeCompare(second.name))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View className="pb-md">
            <GroupCard group={item} onPress={() => onOpenGroup(item.id)} />
          </View>
        )}
        ListHeaderComponent={<ListHeader {...props} />}
        ListEmptyComponent={<ListPlaceholder {...props} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentStyle}
        refreshing={isRefreshing}
        onRefresh={onRefresh}
      />
    </TabLayout>
  );
}
