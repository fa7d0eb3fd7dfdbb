import { useTranslation } from 'react-i18next';
import type { RouteSummary } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';

/** Returns a line such as "18.4 km · 74% off-road · 41 notes". */
export function useRouteFacts(route: RouteSummary): string {
  const { distanceM, offroadPct, version, noteCount, roadbookOnly } = route;
  const { t } = useTranslation();
  const facts = [useUnitFormatter().formatDistance(distanceM).text];
  if (offroadPct !== null)
    facts.push(t('routes.offroadShare', { percent: Math.round(offroadPct) }));
  facts.push(
    version === 0 ? t('routes.notConverted') : t('routes.noteCount', { count: noteCount })
  );
  if (roadbookOnly) facts.push(t('routes.roadbookOnly'));
  return facts.join(' · ');
}
