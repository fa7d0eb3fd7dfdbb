import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ShareCopy } from '@/shared/api';
import { useSession } from '@/shared/session';
import { useToast } from '@/shared/ui';

/** Returns a function that opens the copy's route, or its track when it has no route. */
export function useOpenCopy(): (copy: ShareCopy) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { store, requestSync } = useSession();

  function isCopyStored({ routeId, trackId }: ShareCopy): boolean {
    const summaries = store.listSummaries(routeId ? 'route' : 'track');
    return summaries.some(({ id }) => id === (routeId ?? trackId));
  }

  return async (copy) => {
    if (!isCopyStored(copy)) await requestSync();
    if (!isCopyStored(copy)) return toast.showMessage(t('explore.share.copyPending'));
    // The rider can open another page during a slow download.
    if (!navigation.isFocused()) return;

    if (copy.routeId) navigation.navigate('RouteDetail', { routeId: copy.routeId });
    else if (copy.trackId) navigation.navigate('TrackDetail', { trackId: copy.trackId });
  };
}
