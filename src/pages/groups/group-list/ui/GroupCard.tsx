import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberAvatars } from '@/entities/group';
import type { GroupSummary } from '@/shared/api';
import { formatDate } from '@/shared/i18n';
import { AppText, Card, Icon } from '@/shared/ui';

export function GroupCard({
  group: { name, members, tripCount, nextTrip },
  onPress,
}: {
  group: GroupSummary;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="gap-md p-lg">
      <View className="flex-row items-center gap-md">
        <View className="flex-1 gap-2xs">
          <AppText variant="cardTitle" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="metadata" color="secondary">
            {t('groups.memberCount', { count: members.length })}
            {' · '}
            {t('groups.tripCount', { count: tripCount })}
          </AppText>
        </View>
        <MemberAvatars members={members} />
      </View>
      {nextTrip && (
        <View className="flex-row items-center gap-sm rounded-control bg-accentTint px-md py-sm">
          <Icon icon={CalendarDays} size="sm" color="onAccentTint" />
          <AppText variant="label" color="onAccentTint" numberOfLines={1} className="flex-1">
            {`${formatDate(nextTrip.date)} · ${nextTrip.name}`}
          </AppText>
        </View>
      )}
    </Card>
  );
}
