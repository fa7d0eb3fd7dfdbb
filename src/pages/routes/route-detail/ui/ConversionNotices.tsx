import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@/shared/api';
import { Banner } from '@/shared/ui';

export function ConversionNotices({
  route,
  isOffline,
  onShowConversion,
}: {
  route: Route;
  isOffline: boolean;
  onShowConversion: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const detachedNames = route.detachedItems.map(({ kind, label }) => {
    const kindName = t(`routes.detail.detachedKinds.${kind}`);
    return label ? t('routes.detail.detachedItem', { kind: kindName, label }) : kindName;
  });
  return (
    <>
      {route.status === 'converting' && (
        <Banner
          icon={isOffline ? CloudOff : RefreshCw}
          message={t(isOffline ? 'routes.detail.conversionWaiting' : 'routes.detail.converting')}
          onPress={onShowConversion}
        />
      )}
      {route.hasConversionFailed && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          message={t(
            route.version === 0
              ? 'routes.detail.firstConversionFailed'
              : 'routes.detail.updateFailed'
          )}
        />
      )}
      {detachedNames.length > 0 && (
        <Banner
          tone="accent"
          icon={MapPinOff}
          title={t('routes.detail.detachedTitle')}
          message={detachedNames.join(', ')}
        />
      )}
    </>
  );
}
