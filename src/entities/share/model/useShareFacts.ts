import { useTranslation } from 'react-i18next';
import type { ExploreItem } from '@/shared/api';
import { useUnitFormatter } from '@/shared/i18n';

/** From this distance on, a decimal adds no information. */
const MIN_ROUNDED_DISTANCE_M = 5000;

/** Returns facts such as "14.2 km", "6 km away" and "81% off-road". */
export function useShareFacts(share: ExploreItem): string[] {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { distanceM, distanceAwayM, offroadPct } = share;

  const facts = [distanceM === null ? t('explore.kinds.place') : formatDistance(distanceM).text];
  if (distanceAwayM !== null) {
    const distance = formatDistance(distanceAwayM, distanceAwayM < MIN_ROUNDED_DISTANCE_M ? 1 : 0);
    facts.push(t('explore.share.distanceAway', { distance: distance.text }));
  }
  if (offroadPct !== null)
    facts.push(t('routes.offroadShare', { percent: Math.round(offroadPct) }));
  if (share.roadbookOnly) facts.push(t('routes.roadbookOnly'));
  if (share.groupName !== null) facts.push(share.groupName);
  return facts;
}
