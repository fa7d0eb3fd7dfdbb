import type { ReactElement } from 'react';
import {
  GroupDetailScreen,
  type GroupDetailScreenProps,
} from '@/pages/groups/group-detail/ui/GroupDetailScreen';
import { GroupDialog } from '@/pages/groups/group-detail/ui/GroupDialog';
import { ApiError } from '@/shared/api';
import { PendingScreen } from '@/shared/ui';
import { sampleGroup, sampleMemberId, sampleOrganiserId } from '../../fixtures/sampleGroups';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import { samplePlaceShare, sampleTrackShare } from '../../fixtures/sampleShares';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function GroupDetail(props: Partial<GroupDetailScreenProps>): ReactElement {
  return (
    <GroupDetailScreen
      group={sampleGroup}
      viewerId={sampleOrganiserId}
      section="trips"
      sharesState={{ status: 'ready', data: [] }}
      shareActions={{
        viewerId: sampleOrganiserId,
        joiningShareId: null,
        onOpenShare: ignoreEvent,
        onJoinShare: ignoreEvent,
      }}
      refreshError={null}
      isRefreshing={false}
      onRefresh={ignoreEvent}
      onSelectSection={ignoreEvent}
      onLoadMoreShares={ignoreEvent}
      onOpenMenu={ignoreEvent}
      onManageMember={ignoreEvent}
      onInvite={ignoreEvent}
      onNewTrip={ignoreEvent}
      onOpenTrip={ignoreEvent}
      onShareItem={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export default {
  trips: () => <GroupDetail />,
  leaderboard: () => <GroupDetail section="leaderboard" viewerId={sampleMemberId} />,
  members: () => <GroupDetail section="members" />,
  shares: () => (
    <GroupDetail
      section="shares"
      sharesState={{ status: 'ready', data: [sampleTrackShare, samplePlaceShare] }}
    />
  ),
  'no-shares': () => <GroupDetail section="shares" />,
  'no-trips': () => <GroupDetail group={{ ...sampleGroup, trips: [] }} />,
  'no-scores-long-name': () => (
    <GroupDetail
      section="leaderboard"
      group={{ ...sampleGroup, name: LONG_NAME, leaderboard: [] }}
    />
  ),
  offline: () => <GroupDetail viewerId={sampleMemberId} refreshError={{ code: 'offline' }} />,
  menu: () => (
    <>
      <GroupDetail />
      <GroupDialog
        dialog={{ type: 'groupMenu' }}
        groupName={sampleGroup.name}
        isOrganiser
        isBusy={false}
        onChangeDialog={ignoreEvent}
        onSubmit={ignoreEvent}
      />
    </>
  ),
  loading: () => <PendingScreen title="Group" state={{ status: 'loading' }} onBack={ignoreEvent} />,
  removed: () => (
    <PendingScreen
      title="Group"
      state={{
        status: 'error',
        error: new ApiError('not_found', 'Group not found', 404),
        onRetry: ignoreEvent,
      }}
      onBack={ignoreEvent}
    />
  ),
} satisfies GalleryStates;
