import { useNavigation } from '@react-navigation/native';
import { useSyncState } from '@/shared/session';
import type { SyncBannerProps } from '../ui/SyncBanner';

export function useSyncBannerProps(): SyncBannerProps {
  const navigation = useNavigation();
  const { status, waitingEntries, refusedEntries } = useSyncState();
  return {
    status,
    waitingCount: waitingEntries.length,
    refusedCount: refusedEntries.length,
    onPress: () => navigation.navigate('SyncQueue'),
  };
}
