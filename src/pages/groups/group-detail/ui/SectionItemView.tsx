import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RiderRow, ScoreCard } from '@/entities/group';
import { ShareCard, type ShareActions } from '@/entities/share';
import { TripCard } from '@/entities/trip';
import type { Group, Rider } from '@/shared/api';
import { AppText, IconButton, SectionRow } from '@/shared/ui';
import type { SectionItem } from '../model/sectionItems';

export interface SectionItemContext {
  group: Group;
  viewerId: string;
  shareActions: ShareActions;
  onOpenTrip: (tripId: string) => void;
  onManageMember: (member: Rider) => void;
}

export function SectionItemView({
  item,
  group,
  viewerId,
  shareActions,
  onOpenTrip,
  onManageMember,
}: SectionItemContext & { item: SectionItem }): ReactElement {
  const { t } = useTranslation();
  switch (item.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="cardTitle" className="pt-xs">
          {t(`groups.detail.${item.id}`)}
        </AppText>
      );
    case 'trip':
      return (
        <TripCard
          trip={item.trip}
          hasJoinedMark={item.trip.participantIds.includes(viewerId)}
          onPress={() => onOpenTrip(item.id)}
        />
      );
    case 'score':
      return (
        <ScoreCard
          name={item.entry.displayName}
          isViewer={item.id === viewerId}
          colorIndex={group.memberIds.indexOf(item.id)}
          rank={item.entry.rank}
          score={item.entry.totalScore}
          description={t('groups.tripCount', { count: item.entry.tripCount })}
          isHighlighted={item.id === viewerId}
        />
      );
    case 'member':
      return (
        <SectionRow
          index={group.members.findIndex(({ userId }) => userId === item.id)}
          rowCount={group.members.length}
        >
          <RiderRow
            rider={item.member}
            colorIndex={group.memberIds.indexOf(item.id)}
            viewerId={viewerId}
            organiserId={group.ownerId}
            action={
              viewerId === group.ownerId && (
                <IconButton
                  icon={Ellipsis}
                  label={t('groups.detail.manageMember', { name: item.member.displayName })}
                  onPress={() => onManageMember(item.member)}
                />
              )
            }
          />
        </SectionRow>
      );
    case 'share':
      return <ShareCard share={item.share} {...shareActions} />;
  }
}
