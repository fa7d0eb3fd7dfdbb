import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ExplorePage } from '@/pages/explore/explore-list';
import { GroupListPage } from '@/pages/groups/group-list';
import { ProfilePage } from '@/pages/profile/profile-home';
import { LibraryPage } from '@/pages/routes/library';
import type { TabParams } from '@/shared/navigation';
import { HomeTabBar } from './HomeTabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <HomeTabBar
          selectedName={state.routeNames[state.index]}
          onSelect={(name) => navigation.navigate(name)}
        />
      )}
    >
      <Tabs.Screen name="Routes" component={LibraryPage} />
      <Tabs.Screen name="Explore" component={ExplorePage} />
      <Tabs.Screen name="Groups" component={GroupListPage} />
      <Tabs.Screen name="Profile" component={ProfilePage} />
    </Tabs.Navigator>
  );
}
