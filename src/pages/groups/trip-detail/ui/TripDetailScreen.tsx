import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import LogOut from 'lucide-react-native/icons/log-out';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RefreshErrorBanner, RiderRow } from '@/entities/group';
import type { Competition, Trip } from '@/shared/api';
import { spacing } from '@/shared/config';
import { formatDateTime } from '@/shared/i18n';
import {
  ActionBar,
  AppText,
  Banner,
  IconButton,
  ListRow,
  ListSection,
  RecyclingList,
  SectionRow,
  StackLayout,
  type Tone,
} from '@/shared/ui';
import type { RouteAvailability } from '../model/routeAvailability';
import { TripMapRow, type TripMapRowProps } from './TripMapRow';
import { TripRouteCard } from './TripRouteCard';

const ROUTE_BANNERS: Record<RouteAvailability['status'], { icon: LucideIcon; tone: Tone }> = {
  saved: { icon: CircleCheck, tone: 'success' },
  saving: { icon: CloudDownload, tone: 'neutral' },
  stale: { icon: TriangleAlert, tone: 'warning' },
  missing: { icon: TriangleAlert, tone: 'warning' },
  deleted: { icon: TriangleAlert, tone: 'neutral' },
};

export interface TripDetailScreenProps extends TripMapRowProps {
  trip: Trip;
  viewerId: string;
  routeAvailability: RouteAvailability;
  refreshError: unknown;
  isJoining: boolean;
  onJoin: () => void;
  onLeave: () => void;
  onDelete: () => void;
  onRetryDownload: () => void;
  onEdit: () => void;
  onNavigate: () => void;
  onOpenResults: () => void;
  onBack: () => void;
}

function CompetitionRow({ enabled, scoreWaypoints, scoreTime }: Competition): ReactElement {
  const { t } = useTranslation();
  if (!enabled)
    return (
      <ListRow
        icon={Users}
        title={t('groups.trip.noCompetition')}
        description={t('groups.trip.rules.none')}
      />
    );
  const scoreRule = t(`groups.trip.rules.${scoreWaypoints ? 'waypoints' : 'coverage'}`);
  const tieRule = t(`groups.trip.rules.${scoreTime ? 'timeTie' : 'sharedTie'}`);
  return (
    <ListRow
      icon={Trophy}
      title={t('groups.trip.competition')}
      description={`${scoreRule} ${tieRule}`}
    />
  );
}

function TripActionBar(props: TripDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigateAction = {
    icon: Navigation,
    label: t('groups.trip.navigate'),
    isDisabled: !props.routeAvailability.canNavigate,
    onPress: props.onNavigate,
  };
  const joinAction = {
    label: t('groups.trip.join'),
    isBusy: props.isJoining,
    onPress: props.onJoin,
  };
  return (
    <ActionBar
      secondary={{ label: t('groups.trip.results'), onPress: props.onOpenResults }}
      primary={props.trip.participantIds.includes(props.viewerId) ? navigateAction : joinAction}
    />
  );
}

function TripHeader(props: TripDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { trip, viewerId } = props;
  const routeStatus = props.routeAvailability.status;
  const isParticipant = trip.participantIds.includes(viewerId);
  const canHaveMap = isParticipant && props.routeAvailability.canNavigate && !trip.roadbookOnly;
  const hasDownloadFailed = routeStatus === 'stale' || routeStatus === 'missing';
  return (
    <View className="gap-lg pb-sm pt-xs">
      <View className="gap-2xs">
        <AppText role="heading" variant="headline">
          {trip.name}
        </AppText>
        <AppText
          variant="metadata"
          color="secondary"
        >{`${formatDateTime(trip.date)} · ${trip.groupName}`}</AppText>
      </View>
      <RefreshErrorBanner error={props.refreshError} />
      {isParticipant && (
        <Banner
          {...ROUTE_BANNERS[routeStatus]}
          message={t(`groups.trip.routeStatus.${routeStatus}`)}
          onPress={hasDownloadFailed ? props.onRetryDownload : undefined}
        />
      )}
      <TripRouteCard trip={trip} />
      <ListSection>
        <CompetitionRow {...trip.competition} />
        {canHaveMap && <TripMapRow {...props} />}
      </ListSection>
      <AppText role="heading" variant="cardTitle">
        {trip.participants.length === 0
          ? t('groups.trip.noRiders')
          : t('groups.riderCount', { count: trip.participants.length })}
      </AppText>
    </View>
  );
}

function TripFooter({
  trip,
  viewerId,
  onLeave,
  onDelete,
}: TripDetailScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const isParticipant = trip.participantIds.includes(viewerId);
  const isOrganiser = trip.organiserId === viewerId;
  if (!isParticipant && !isOrganiser) return null;
  return (
    <View className="pt-2xl">
      <ListSection>
        {isParticipant && (
          <ListRow
            icon={LogOut}
            title={t('groups.trip.leave.action')}
            trailing={null}
            onPress={onLeave}
          />
        )}
        {isOrganiser && (
          <ListRow
            isDestructive
            icon={Trash}
            title={t('groups.trip.delete.action')}
            trailing={null}
            onPress={onDelete}
          />
        )}
      </ListSection>
    </View>
  );
}

export function TripDetailScreen(props: TripDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { trip, viewerId } = props;
  return (
    <StackLayout
      isScrollable={false}
      title={t('groups.trip.title')}
      onBack={props.onBack}
      actions={
        trip.organiserId === viewerId && (
          <IconButton icon={Pencil} label={t('groups.form.editTitle')} onPress={props.onEdit} />
        )
      }
      footer={<TripActionBar {...props} />}
    >
      <RecyclingList
        data={trip.participants}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item, index }) => (
          <SectionRow index={index} rowCount={trip.participants.length}>
            <RiderRow
              rider={item}
              colorIndex={index}
              viewerId={viewerId}
              organiserId={trip.organiserId}
            />
          </SectionRow>
        )}
        ListHeaderComponent={<TripHeader {...props} />}
        ListFooterComponent={<TripFooter {...props} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing['2xl'] }}
      />
    </StackLayout>
  );
}
