import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberAvatars, RefreshErrorBanner } from '@/entities/group';
import type { ExploreItem } from '@/shared/api';
import { spacing } from '@/shared/config';
import type { LoadState } from '@/shared/lib/load-state';
import {
  ActionBar,
  AppText,
  EmptyState,
  ErrorState,
  FilterChips,
  IconButton,
  RecyclingList,
  Skeleton,
  StackLayout,
} from '@/shared/ui';
import { GROUP_SECTIONS, listSectionItems, type GroupSection } from '../model/sectionItems';
import { SectionItemView, type SectionItemContext } from './SectionItemView';

export interface GroupDetailScreenProps extends SectionItemContext {
  section: GroupSection;
  sharesState: LoadState<ExploreItem[]>;
  refreshError: unknown;
  isRefreshing: boolean;
  onRefresh: () => void;
  onSelectSection: (section: GroupSection) => void;
  onLoadMoreShares: () => void;
  onOpenMenu: () => void;
  onInvite: () => void;
  onNewTrip: () => void;
  onShareItem: () => void;
  onBack: () => void;
}

function GroupHeader({
  group,
  section,
  refreshError,
  onSelectSection,
}: GroupDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-sm pb-sm">
      <View className="flex-row flex-wrap items-center justify-between gap-x-md gap-y-xs pb-xs">
        <View className="max-w-full gap-2xs">
          <AppText role="heading" variant="headline">
            {group.name}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {t('groups.memberCount', { count: group.members.length })}
          </AppText>
        </View>
        <MemberAvatars members={group.members} />
      </View>
      <RefreshErrorBanner error={refreshError} />
      <FilterChips
        options={GROUP_SECTIONS.map((value) => ({
          value,
          label: t(`groups.detail.sections.${value}`),
        }))}
        selectedValue={section}
        onSelect={onSelectSection}
      />
      {section === 'leaderboard' && group.leaderboard.length > 0 && (
        <AppText variant="metadata" color="secondary" className="pb-xs">
          {t('groups.detail.leaderboardRule')}
        </AppText>
      )}
    </View>
  );
}

function SectionPlaceholder({
  group,
  viewerId,
  section,
  sharesState,
}: GroupDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  if (section === 'trips') {
    const role = group.ownerId === viewerId ? 'Organiser' : 'Member';
    return (
      <EmptyState
        icon={CalendarDays}
        title={t('groups.detail.noTripsTitle')}
        message={t(`groups.detail.noTripsFor${role}`)}
      />
    );
  }
  if (section === 'leaderboard')
    return (
      <EmptyState
        icon={Trophy}
        title={t('groups.detail.noScoresTitle')}
        message={t('groups.detail.noScoresMessage')}
      />
    );
  if (sharesState.status === 'loading') return <Skeleton shape="card" itemCount={2} />;
  if (sharesState.status === 'error')
    return <ErrorState error={sharesState.error} onRetry={sharesState.onRetry} />;
  return (
    <EmptyState
      icon={Share}
      title={t('groups.detail.noSharesTitle')}
      message={t('groups.detail.noSharesMessage')}
    />
  );
}

export function GroupDetailScreen(props: GroupDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { group, viewerId, section, sharesState } = props;
  const shares = sharesState.status === 'ready' ? sharesState.data : [];
  const newTripAction = { icon: Plus, label: t('groups.detail.newTrip'), onPress: props.onNewTrip };
  const mainAction = {
    trips: group.ownerId === viewerId ? newTripAction : null,
    leaderboard: null,
    members: { icon: UserPlus, label: t('groups.invite.title'), onPress: props.onInvite },
    shares: { icon: Share, label: t('groups.detail.shareItem'), onPress: props.onShareItem },
  }[section];
  return (
    <StackLayout
      isScrollable={false}
      title={t('groups.detail.title')}
      onBack={props.onBack}
      actions={
        <>
          <IconButton icon={UserPlus} label={t('groups.detail.invite')} onPress={props.onInvite} />
          <IconButton icon={Ellipsis} label={t('common.more')} onPress={props.onOpenMenu} />
        </>
      }
      footer={mainAction && <ActionBar primary={mainAction} />}
    >
      <RecyclingList
        data={listSectionItems(section, group, shares)}
        keyExtractor={({ type, id }) => `${type}/${id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <View className={item.type === 'member' ? '' : 'pb-md'}>
            <SectionItemView item={item} {...props} />
          </View>
        )}
        ListHeaderComponent={<GroupHeader {...props} />}
        ListEmptyComponent={<SectionPlaceholder {...props} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}
        refreshing={props.isRefreshing}
        onRefresh={props.onRefresh}
        onEndReached={section === 'shares' ? props.onLoadMoreShares : undefined}
      />
    </StackLayout>
  );
}
