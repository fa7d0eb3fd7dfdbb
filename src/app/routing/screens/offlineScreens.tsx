import { usePackMaintenance } from '@/entities/offline-pack';

export const offlineScreens = <></>;

export function OfflineEffects(): null {
  usePackMaintenance();
  return null;
}
