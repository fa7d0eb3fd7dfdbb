import type { SymbolName } from '@dustbook/core/symbols';
import { isObstacle, type LandmarkPass } from './maneuvers/landmarks';
import { sliceByDistance, type RouteEvent } from './maneuvers/routeEvent';
import type { NoteGroup } from './noteGroups';

/** How far along the route a note can be from a landmark that only adds an icon. */
const MAX_ICON_DISTANCES_M = { bridge: 100, fuel: 300, village: 500 };

function getEventIcon({ kind, landmark }: RouteEvent): SymbolName | undefined {
  if (kind === 'start' || kind === 'finish') return kind;
  return landmark === 'level_crossing' ? 'railway' : landmark;
}

/** Returns the icons of each group: those of its events, then those of the landmarks near it. */
export function assignIcons(
  groups: readonly NoteGroup[],
  passes: readonly LandmarkPass[]
): SymbolName[][] {
  const notes = groups.map(({ distM, events }) => ({
    distM,
    icons: events.map(getEventIcon).filter((icon) => icon !== undefined),
  }));
  for (const { kind, distM } of passes) {
    if (isObstacle(kind)) continue;
    const maxDistanceM = MAX_ICON_DISTANCES_M[kind];
    const [nearestNote] = sliceByDistance(notes, distM - maxDistanceM, distM + maxDistanceM).sort(
      (first, second) => Math.abs(first.distM - distM) - Math.abs(second.distM - distM)
    );
    nearestNote?.icons.push(kind);
  }
  return notes.map(({ icons }) => [...new Set(icons)]);
}
