import type { ReactElement } from 'react';
import {
  JoinGroupScreen,
  type JoinGroupScreenProps,
} from '@/pages/groups/join-group/ui/JoinGroupScreen';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function JoinGroup(props: Partial<JoinGroupScreenProps>): ReactElement {
  return (
    <JoinGroupScreen
      isJoining={false}
      joinError={null}
      onJoin={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export default {
  code: () => <JoinGroup />,
  link: () => <JoinGroup linkCode="K7MW4Q" />,
  error: () => <JoinGroup linkCode="K7MW4Q" joinError={{ code: 'invalid_invite_code' }} />,
} satisfies GalleryStates;
