import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTilePack } from '@/entities/offline-pack';
import { endRide, findRemoteAction, remoteKeysSetting, type RideSession } from '@/entities/ride';
import type { PageProps } from '@/shared/navigation';
import { getServices, type RemoteKeyPress } from '@/shared/platform';
import { useSetting } from '@/shared/settings';
import { RIDE_COMMANDS } from '../model/rideCommands';
import { useRidePreferences } from '../model/ridePreferences';
import { INITIAL_RIDE_VIEW, resolveModes, type RideView } from '../model/rideView';
import { useBackgroundAccessPrompt } from '../model/useBackgroundAccessPrompt';
import { BackgroundAccessDialog } from './BackgroundAccessDialog';
import { RideScreen } from './RideScreen';

const WARNING_TIMEOUT_MS = 12_000;

interface ActiveRidePageProps extends Pick<PageProps<'Ride'>, 'navigation'> {
  session: RideSession;
}

export function ActiveRidePage({ session, navigation }: ActiveRidePageProps): ReactElement {
  const { ScreenWakeLock, RemoteKeyListener } = getServices().rideDevice;
  const isFocused = useIsFocused();
  const tilePack = useTilePack(session.route?.routeId ?? null);
  const [remoteKeys] = useSetting(remoteKeysSetting);
  const [preferences, changePreferences] = useRidePreferences();
  const backgroundPrompt = useBackgroundAccessPrompt();
  const ending = useMutation({ mutationFn: endRide });
  const [view, setView] = useState(INITIAL_RIDE_VIEW);
  const changeView = useCallback(
    (changes: Partial<RideView>) => setView((currentView) => ({ ...currentView, ...changes })),
    []
  );

  // Android's back button asks first. Under touch lock it does nothing, since rain can press it too.
  usePreventRemove(true, () => {
    if (!view.isLocked) changeView({ overlay: view.overlay === null ? 'endConfirmation' : null });
  });

  useEffect(
    () => navigation.setOptions({ orientation: preferences.orientation }),
    [navigation, preferences.orientation]
  );

  useEffect(() => {
    if (backgroundPrompt.isOpen) return;
    const timer = setTimeout(() => changeView({ isWarningShown: false }), WARNING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [backgroundPrompt.isOpen, changeView]);

  function handleKeyPress({ key, isRepeat }: RemoteKeyPress): void {
    const action = findRemoteAction(remoteKeys, key);
    if (action === 'toggleLock') {
      if (!isRepeat) changeView({ isLocked: !view.isLocked, overlay: null });
    } else if (action === 'switchMode') {
      const { otherMode } = resolveModes(session.route, preferences.mode);
      if (otherMode && !isRepeat) changePreferences({ mode: otherMode });
    } else if (action) {
      void session.sendCommand(RIDE_COMMANDS[action]);
    }
  }

  return (
    <>
      <RideScreen
        route={session.route}
        readings={session.readings}
        tilePack={tilePack}
        view={view}
        preferences={preferences}
        onViewChange={changeView}
        onPreferencesChange={changePreferences}
        onCommand={(command) => void session.sendCommand(command)}
        onOpenRemoteKeys={() => navigation.navigate('RemoteKeys')}
        onEnd={() => ending.mutate()}
      />
      <ScreenWakeLock />
      {isFocused && <StatusBar style="light" />}
      {isFocused && <RemoteKeyListener onKeyPress={handleKeyPress} />}
      {backgroundPrompt.isOpen && (
        <BackgroundAccessDialog onAnswer={backgroundPrompt.answerPrompt} />
      )}
    </>
  );
}
