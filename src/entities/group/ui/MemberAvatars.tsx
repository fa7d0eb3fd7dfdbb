import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Rider } from '@/shared/api';
import { AppText, Avatar } from '@/shared/ui';

const MAX_AVATAR_COUNT = 3;

export function MemberAvatars({ members }: { members: Rider[] }): ReactElement {
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View className="flex-row pl-md">
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }, index) => (
        <View key={userId} className="-ml-md rounded-pill bg-surface p-2xs">
          <Avatar name={displayName} colorIndex={index} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText
          aria-hidden
          variant="label"
          color="secondary"
          className="self-center pl-2xs"
        >{`+${hiddenCount}`}</AppText>
      )}
    </View>
  );
}
