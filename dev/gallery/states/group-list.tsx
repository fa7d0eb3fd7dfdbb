import type { ReactElement } from 'react';
import {
  GroupListScreen,
  type GroupListScreenProps,
} from '@/pages/groups/group-list/ui/GroupListScreen';
import { sampleGroup, sampleTrip } from '../../fixtures/sampleGroups';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';
import { TabFrame } from '../TabFrame';

const newGroup = {
  ...sampleGroup,
  id: 'new-group',
  name: LONG_NAME,
  members: sampleGroup.members.slice(0, 1),
  tripCount: 0,
  nextTrip: null,
};
const error = { code: 'offline' };
const offlineProps: Partial<GroupListScreenProps> = {
  groupsState: { status: 'error', error, onRetry: ignoreEvent },
  refreshError: error,
};

function GroupList(props: Partial<GroupListScreenProps>): ReactElement {
  return (
    <TabFrame tab="Groups">
      <GroupListScreen
        groupsState={{ status: 'ready', data: [sampleGroup, newGroup] }}
        refreshError={null}
        joinedTrips={[]}
        isRefreshing={false}
        onRefresh={ignoreEvent}
        onNewGroup={ignoreEvent}
        onJoinGroup={ignoreEvent}
        onOpenGroup={ignoreEvent}
        onOpenTrip={ignoreEvent}
        {...props}
      />
    </TabFrame>
  );
}

export default {
  ready: () => <GroupList joinedTrips={[sampleTrip]} />,
  empty: () => <GroupList groupsState={{ status: 'ready', data: [] }} />,
  loading: () => <GroupList groupsState={{ status: 'loading' }} />,
  error: () => <GroupList {...offlineProps} />,
  offline: () => <GroupList {...offlineProps} joinedTrips={sampleGroup.trips} />,
} satisfies GalleryStates;
