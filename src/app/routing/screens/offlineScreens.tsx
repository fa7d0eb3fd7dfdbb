export const offlineScreens = <></>;

export function OfflineEffects(): null {
  return null;
}
