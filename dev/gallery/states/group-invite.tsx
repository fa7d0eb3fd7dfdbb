import type { ReactElement } from 'react';
import { createInviteLink } from '@/entities/group';
import {
  GroupInviteScreen,
  type GroupInviteScreenProps,
} from '@/pages/groups/group-invite/ui/GroupInviteScreen';
import { sampleGroup } from '../../fixtures/sampleGroups';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function GroupInvite(props: Partial<GroupInviteScreenProps>): ReactElement {
  return (
    <GroupInviteScreen
      groupName={sampleGroup.name}
      inviteCode={sampleGroup.inviteCode}
      inviteLink={createInviteLink(sampleGroup.inviteCode)}
      refreshError={null}
      isOrganiser={false}
      isRenewing={false}
      onCopyCode={ignoreEvent}
      onCopyLink={ignoreEvent}
      onShare={ignoreEvent}
      onRenew={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export default {
  organiser: () => <GroupInvite isOrganiser />,
  offline: () => <GroupInvite refreshError={{ code: 'offline' }} />,
} satisfies GalleryStates;
