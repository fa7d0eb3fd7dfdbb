import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getGetShareThumbnailUrl, type ExploreItem } from '@/shared/api';
import { MapThumbnail } from '@/shared/map';
import { AppText, Button, Card } from '@/shared/ui';
import { getShareStatus, type Share } from '../model/shareStatus';
import { useShareFacts } from '../model/useShareFacts';
import { RiderCapacity } from './RiderCapacity';
import { SharePills } from './SharePills';

export interface ShareActions {
  viewerId: string;
  /** The share whose `onJoinShare` is in progress. */
  joiningShareId: string | null;
  onOpenShare: (share: Share) => void;
  onJoinShare: (share: Share) => void;
}

interface ShareCardProps extends ShareActions {
  share: ExploreItem;
  /** Omits the thumbnail. */
  isCompact?: boolean;
}

function ShareCardButton({
  share,
  viewerId,
  joiningShareId,
  onOpenShare,
  onJoinShare,
}: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const status = getShareStatus(share, viewerId);

  if (share.kind === 'place' || status === 'own' || status === 'joined') {
    return (
      <Button
        variant="outlined"
        label={t(`explore.share.view.${share.kind}`)}
        onPress={() => onOpenShare(share)}
        className="min-w-secondaryAction"
      />
    );
  }
  return (
    <Button
      label={t('explore.share.join.track')}
      isDisabled={status === 'full'}
      isBusy={joiningShareId === share.id}
      onPress={() => onJoinShare(share)}
      className="min-w-secondaryAction"
    />
  );
}

export function ShareCard(props: ShareCardProps): ReactElement {
  const { share, viewerId, isCompact = false, onOpenShare } = props;
  const facts = useShareFacts(share);
  const hasThumbnail = !isCompact && share.position !== null;
  const pills = <SharePills share={share} viewerId={viewerId} />;

  return (
    <Card>
      <Pressable role="button" onPress={() => onOpenShare(share)} className="active:opacity-80">
        {hasThumbnail && (
          <MapThumbnail
            imagePath={`${getGetShareThumbnailUrl(share.id)}?contentId=${share.contentId}`}
            outline={share.outline}
            badge={pills}
          />
        )}
        <View className="gap-2xs px-lg pb-sm pt-md">
          <View className="flex-row items-center gap-xs">
            <AppText variant="cardTitle" numberOfLines={2} className="flex-1">
              {share.name}
            </AppText>
            {!hasThumbnail && pills}
          </View>
          <AppText variant="metadata" color="secondary" numberOfLines={2}>
            {facts.join(' · ')}
          </AppText>
        </View>
      </Pressable>
      <View className="flex-row items-center gap-lg px-lg pb-md">
        <View className="flex-1">
          <RiderCapacity share={share} />
        </View>
        <ShareCardButton {...props} />
      </View>
    </Card>
  );
}
