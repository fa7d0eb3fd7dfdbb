import Compass from 'lucide-react-native/icons/compass';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParams } from '@/shared/navigation';
import { TabBar } from '@/shared/ui';

const TABS = [
  { name: 'Routes', icon: Route },
  { name: 'Explore', icon: Compass },
  { name: 'Groups', icon: UsersRound },
  { name: 'Profile', icon: UserRound },
] as const;

export function HomeTabBar(props: {
  selectedName: string;
  onSelect: (name: keyof TabParams) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TabBar
      {...props}
      tabs={TABS.map((tab) => ({ ...tab, label: t(`common.tabs.${tab.name}`) }))}
    />
  );
}
