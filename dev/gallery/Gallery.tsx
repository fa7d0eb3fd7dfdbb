import { useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, useColorScheme, View } from 'react-native';
import { QueryProvider } from '@/app/entry/QueryProvider';
import { useAppFonts } from '@/app/entry/useAppFonts';
import { AppText, UiProvider } from '@/shared/ui';
import type { GalleryStates } from './galleryStates';

const stateModules = require.context('./states', false, /\.tsx$/);

const galleryEntries = stateModules.keys().flatMap((filePath) => {
  const screenName = filePath.slice('./'.length, -'.tsx'.length);
  const states = stateModules<{ default: GalleryStates }>(filePath).default;
  return Object.entries(states).map(([stateName, State]) => ({
    id: `${screenName}/${stateName}`,
    State,
  }));
});

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

function GalleryIndex(): ReactElement {
  return (
    <ScrollView contentContainerClassName="gap-md p-lg">
      <AppText role="heading" variant="tabTitle">
        Screen gallery
      </AppText>
      {galleryEntries.map(({ id }) => (
        <a key={id} href={`#${id}`}>
          <AppText>{id}</AppText>
        </a>
      ))}
    </ScrollView>
  );
}

/** Shows the state that the address names after `#`, or the list of all states. */
export function Gallery(): ReactElement | null {
  const selectedId = useSyncExternalStore(subscribeToHash, () =>
    decodeURIComponent(window.location.hash.slice(1))
  );
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const areFontsReady = useAppFonts();
  const entry = galleryEntries.find(({ id }) => id === selectedId);
  if (!areFontsReady) return null;
  return (
    <QueryProvider>
      <UiProvider scheme={scheme}>
        <View key={selectedId} testID={selectedId} className="flex-1 bg-background">
          {entry ? <entry.State /> : <GalleryIndex />}
        </View>
      </UiProvider>
    </QueryProvider>
  );
}
