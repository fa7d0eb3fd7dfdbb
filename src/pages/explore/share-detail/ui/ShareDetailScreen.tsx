import type { Position } from '@dustbook/core/geometry';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoordinatesRow, PlaceMap } from '@/entities/place';
import { RoadbookWarning, RouteMap } from '@/entities/route';
import { getShareStatus, RiderCapacity } from '@/entities/share';
import type { ShareDetail } from '@/shared/api';
import type { MapInsets } from '@/shared/map';
import {
  ActionBar,
  ElevationProfile,
  IconButton,
  ListSection,
  MapLayout,
  StackLayout,
} from '@/shared/ui';
import type { ShareDialogControl } from '../model/useShareDialog';
import { RoadbookPreview } from './RoadbookPreview';
import { ShareDialog } from './ShareDialog';
import { ShareOverview } from './ShareOverview';

export interface ShareDetailScreenProps {
  share: ShareDetail;
  viewerId: string;
  dialog: ShareDialogControl;
  /** True while the primary action is in progress. */
  isBusy: boolean;
  onBack: () => void;
  onJoin: () => void;
  onOpenCopy: () => void;
  onEdit: () => void;
  onCopyCoordinates: (position: Position) => void;
}

function ShareActionBar({
  share,
  viewerId,
  dialog,
  isBusy,
  onJoin,
  onOpenCopy,
  onEdit,
}: ShareDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const status = getShareStatus(share, viewerId);
  const capacity = <RiderCapacity share={share} />;

  if (status === 'own')
    return (
      <ActionBar notice={capacity} primary={{ label: t('explore.detail.edit'), onPress: onEdit }} />
    );
  if (status !== 'joined') {
    const label = t(`explore.share.join.${share.kind}`);
    return (
      <ActionBar
        notice={capacity}
        primary={{ label, isBusy, isDisabled: status === 'full', onPress: onJoin }}
      />
    );
  }
  if (share.kind === 'place') {
    return (
      <ActionBar
        notice={capacity}
        primary={{
          variant: 'outlined',
          label: t('explore.detail.notGoing'),
          isBusy: dialog.isBusy,
          onPress: dialog.onLeave,
        }}
      />
    );
  }
  return (
    <ActionBar
      notice={capacity}
      secondary={{
        label: t('explore.detail.leave'),
        onPress: () => dialog.onChangeDialog('leave'),
      }}
      primary={{ label: t('explore.detail.openCopy'), isBusy, onPress: onOpenCopy }}
    />
  );
}

function ModerationButtons({ share, dialog }: ShareDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const isFloating = !share.roadbookOnly;
  return (
    <>
      <IconButton
        isFloating={isFloating}
        icon={Flag}
        label={t(`explore.report.titles.${share.kind}`)}
        onPress={() => dialog.onChangeDialog('report')}
      />
      <IconButton
        isFloating={isFloating}
        icon={UserX}
        label={t('explore.blocking.blockRider', { name: share.ownerName })}
        onPress={() => dialog.onChangeDialog('block')}
      />
    </>
  );
}

function ShareContent({
  share,
  viewerId,
  dialog,
  onCopyCoordinates,
}: ShareDetailScreenProps): ReactElement {
  return (
    <>
      <ShareOverview share={share} viewerId={viewerId} />
      {share.kind === 'place' && share.position && (
        <ListSection>
          <CoordinatesRow position={share.position} onCopy={onCopyCoordinates} />
        </ListSection>
      )}
      {share.noteCount > 0 && <RoadbookWarning />}
      <ShareDialog share={share} {...dialog} />
    </>
  );
}

function ShareDetails({ share }: { share: ShareDetail }): ReactElement {
  return (
    <>
      {share.noteCount > 0 && <RoadbookPreview share={share} />}
      {share.distanceM !== null && (
        <ElevationProfile distanceM={share.distanceM} points={share.geometry} />
      )}
    </>
  );
}

export function ShareDetailScreen(props: ShareDetailScreenProps): ReactElement {
  const { t } = useTranslation();
  const { share, onBack } = props;
  const actions = share.ownerId !== props.viewerId && <ModerationButtons {...props} />;
  const footer = <ShareActionBar {...props} />;

  function renderMap(coveredInsets: MapInsets): ReactNode {
    if (share.kind === 'track') return <RouteMap route={share} coveredInsets={coveredInsets} />;
    return (
      share.position && (
        <PlaceMap position={share.position} name={share.name} coveredInsets={coveredInsets} />
      )
    );
  }

  if (share.roadbookOnly) {
    return (
      <StackLayout
        title={t('routes.roadbookOnly')}
        actions={actions}
        footer={footer}
        onBack={onBack}
      >
        <ShareContent {...props} />
        <ShareDetails share={share} />
      </StackLayout>
    );
  }
  return (
    <MapLayout
      details={<ShareDetails share={share} />}
      renderMap={renderMap}
      actions={actions}
      footer={footer}
      onBack={onBack}
    >
      <ShareContent {...props} />
    </MapLayout>
  );
}
