import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessWarning, type Route } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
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

/** Shows one banner per kind of restriction. */
export function AccessNotices({ warnings }: { warnings: AccessWarning[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatShortDistance } = useUnitFormatter();
  return (
    <>
      {AccessWarning.shape.restriction.options.map((restriction) => {
        const sections = warnings.filter((warning) => warning.restriction === restriction);
        if (sections.length === 0) return null;
        const lengthM = sections.reduce(
          (sumM, section) => sumM + section.endDistM - section.startDistM,
          0
        );
        const message = t('routes.detail.accessMessage', {
          length: formatShortDistance(lengthM).text,
          start: formatDistance(sections[0].startDistM).text,
        });
        return (
          <Banner
            key={restriction}
            tone="danger"
            icon={Ban}
            title={t(`routes.detail.accessTitles.${restriction}`)}
            message={message}
          />
        );
      })}
    </>
  );
}
