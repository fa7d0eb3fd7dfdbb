import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { SignInPage } from '@/pages/auth/sign-in';
import { UnitsContext } from '@/shared/i18n';
import { useCurrentUser, useSessionControl } from '@/shared/session';
import { useColors, useThemeScheme } from '@/shared/ui';
import { HomeTabs } from './HomeTabs';
import { AccountEffects, accountScreens } from './screens/accountScreens';
import { EditorEffects, editorScreens } from './screens/editorScreens';
import { exploreScreens } from './screens/exploreScreens';
import { FilesEffects, filesScreens } from './screens/filesScreens';
import { GroupsEffects, groupsScreens } from './screens/groupsScreens';
import { OfflineEffects, offlineScreens } from './screens/offlineScreens';
import { RidingEffects, ridingScreens } from './screens/ridingScreens';
import { roadbookScreens } from './screens/roadbookScreens';
import { routesScreens } from './screens/routesScreens';
import { getDefaultScreenOptions, Stack } from './stack';

export interface RootNavigatorProps {
  /** The screens that are open at the start. The default is Home. */
  initialState?: InitialState;
}

/** The work of each area that runs for the whole session, whichever screen is open. */
function SessionEffects(): ReactElement {
  return (
    <>
      <AccountEffects />
      <EditorEffects />
      <FilesEffects />
      <GroupsEffects />
      <OfflineEffects />
      <RidingEffects />
    </>
  );
}

function SignedInNavigator({ initialState }: RootNavigatorProps): ReactElement {
  const { units } = useCurrentUser();
  const { background } = useColors();
  const isDark = useThemeScheme() === 'dark';
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background]
  );
  return (
    <UnitsContext value={units}>
      <NavigationContainer
        theme={theme}
        initialState={initialState}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator
          screenOptions={({ navigation, route }) =>
            getDefaultScreenOptions(navigation.getState().routes, route.key)
          }
        >
          <Stack.Screen name="Home" component={HomeTabs} />
          {routesScreens}
          {roadbookScreens}
          {editorScreens}
          {filesScreens}
          {ridingScreens}
          {offlineScreens}
          {exploreScreens}
          {groupsScreens}
          {accountScreens}
        </Stack.Navigator>
        {isReady && <SessionEffects />}
      </NavigationContainer>
    </UnitsContext>
  );
}

export function RootNavigator(props: RootNavigatorProps): ReactElement {
  const { state } = useSessionControl();
  return state.status === 'signedIn' ? <SignedInNavigator {...props} /> : <SignInPage />;
}
