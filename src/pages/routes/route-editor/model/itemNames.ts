import { i18n } from '@/shared/i18n';
import type { Draft, DraftWaypoint } from './draft/draft';

export function getPointName({ legs }: Draft, pointIndex: number): string {
  if (pointIndex === 0) return i18n.t('common.map.start');
  if (pointIndex === legs.length) return i18n.t('common.map.finish');
  return i18n.t('editor.points.name', { number: pointIndex });
}

/** Returns a name such as "Segment 4 → finish". */
export function getLegName({ legs }: Draft, legIndex: number): string {
  return i18n.t('editor.points.legName', {
    from: legIndex === 0 ? i18n.t('editor.points.legStart') : legIndex,
    to: legIndex === legs.length - 1 ? i18n.t('editor.points.legFinish') : legIndex + 1,
  });
}

export function getWaypointName({ name }: DraftWaypoint, index: number): string {
  return name || i18n.t('common.map.waypoint', { number: index + 1 });
}
