import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessWarning } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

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
