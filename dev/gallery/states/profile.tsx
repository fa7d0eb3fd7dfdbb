import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LinkSections } from '@/pages/profile/profile-home/ui/LinkSections';
import { LogoutDialog } from '@/pages/profile/profile-home/ui/LogoutDialog';
import { PreferenceSections } from '@/pages/profile/profile-home/ui/PreferenceSections';
import {
  ProfileScreen,
  type ProfileScreenProps,
} from '@/pages/profile/profile-home/ui/ProfileScreen';
import { ignoreEvent, type GalleryStates } from '../galleryStates';
import { TabFrame } from '../TabFrame';

const props: ProfileScreenProps = {
  createdAt: '2025-09-02T10:00:00Z',
  userName: 'pablo.serra',
  preferences: {
    displayName: ['Pablo Serra', ignoreEvent],
    units: ['km', ignoreEvent],
    theme: ['system', ignoreEvent],
    recordingIntervalS: [5, ignoreEvent],
    areSoundsOn: [true, ignoreEvent],
  },
  totals: { rideCount: 24, distanceM: 1_284_000, durationS: 151_500, bestScore: 96 },
  premium: {
    isPremium: true,
    premiumUntil: '2031-04-17T10:00:00Z',
    subscription: { status: 'active', store: 'app_store' },
    onOpenPaywall: ignoreEvent,
    onManageSubscription: ignoreEvent,
  },
  sync: { status: 'synced', waitingCount: 0, refusedCount: 0, onPress: ignoreEvent },
  offlineStorageBytes: 48_300_000,
  onOpenPage: ignoreEvent,
  onOpenServerPage: ignoreEvent,
  onLogOut: ignoreEvent,
};

function Profile(overrides: Partial<ProfileScreenProps>): ReactElement {
  return (
    <TabFrame tab="Profile">
      <ProfileScreen {...props} {...overrides} />
    </TabFrame>
  );
}

function Logout(warnings: { unsyncedCount: number; hasUnsavedRide: boolean }): ReactElement {
  return (
    <>
      <Profile />
      <LogoutDialog {...warnings} isBusy={false} onConfirm={ignoreEvent} onCancel={ignoreEvent} />
    </>
  );
}

export default {
  premium: () => <Profile />,
  'new-rider': () => (
    <Profile
      totals={{ rideCount: 0, distanceM: 0, durationS: 0, bestScore: null }}
      premium={{ ...props.premium, isPremium: false, premiumUntil: null, subscription: null }}
    />
  ),
  'offline-long-name': () => (
    <Profile
      userName={null}
      preferences={{
        ...props.preferences,
        displayName: ['Maximiliane von Hohenberg-Castellanos de la Sierra', ignoreEvent],
      }}
      premium={{ ...props.premium, subscription: null }}
      sync={{ ...props.sync, status: 'offline', waitingCount: 3 }}
    />
  ),
  preferences: () => (
    <ScrollView contentContainerClassName="gap-2xl p-lg">
      <PreferenceSections preferences={props.preferences} onOpenRemoteKeys={ignoreEvent} />
    </ScrollView>
  ),
  links: () => (
    <ScrollView contentContainerClassName="gap-2xl p-lg">
      <LinkSections {...props} />
    </ScrollView>
  ),
  logout: () => <Logout unsyncedCount={0} hasUnsavedRide={false} />,
  'logout-unsynced': () => <Logout unsyncedCount={3} hasUnsavedRide />,
} satisfies GalleryStates;
