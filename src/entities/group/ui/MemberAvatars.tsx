import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rider } from '@/shared/api';
import { Avatar } from '@/shared/ui';

const MAX_AVATAR_COUNT = 3;

export function MemberAvatars({ members }: { members: Rider[] }): ReactElement {
  return (
    <View className="flex-row pl-md">
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
        <View key={userId} className="-ml-md rounded-pill bg-surface p-2xs">
          <Avatar name={displayName} colorIndex={index} />
        </View>
      ))}
    </View>
  );
}
