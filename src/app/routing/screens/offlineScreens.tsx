import { usePackMaintenance } from '@/entities/offline-pack';
import { OfflinePackPage } from '@/pages/offline/offline-pack';
import { OfflineStoragePage } from '@/pages/offline/offline-storage';
import { SyncQueuePage } from '@/pages/offline/sync-queue';
import { Stack } from '../stack';

export const offlineScreens = (
  <>
    <Stack.Screen name="OfflinePack" component={OfflinePackPage} />
    <Stack.Screen name="OfflineStorage" component={OfflineStoragePage} />
    <Stack.Screen name="SyncQueue" component={SyncQueuePage} />
  </>
);

export function OfflineEffects(): null {
  usePackMaintenance();
  return null;
}
