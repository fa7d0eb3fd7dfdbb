import { renumberNotes } from '@dustbook/core/roadbook';
import { renumberWaypoints } from '@dustbook/core/route';
import type { RoadbookNote, Route, RoutePlan } from '../api';
import type { QueuedChange } from './changes';
import type { Summary } from './records';

/** Returns the summary as the server will have it after `change`. Null means deleted. */
export function applyChangeToSummary(
  summary: Summary | null,
  change: QueuedChange
): Summary | null {
  if (change.kind === 'put') return change.summary;
  if (summary === null || change.kind === 'delete') return null;
  if (change.kind === 'rename') return { ...summary, name: change.name };
  if (change.kind === 'putNote' || change.kind === 'deleteNote')
    return { ...summary, ...change.totals };
  if (change.kind !== 'convert') return summary;
  return {
    ...summary,
    status: 'converting',
    conversionStep: null,
    hasConversionFailed: false,
    junctionsOnly: change.junctionsOnly,
  };
}

function upsertItem<Item extends { id: string }>(items: Item[], newItem: Item): Item[] {
  const isExisting = items.some((item) => item.id === newItem.id);
  return isExisting
    ? items.map((item) => (item.id === newItem.id ? newItem : item))
    : [...items, newItem];
}

function removeItem<Item extends { id: string }>(items: Item[], itemId: string): Item[] {
  return items.filter((item) => item.id !== itemId);
}

/** The plan of a converted route takes effect at its next conversion. */
function updatePlan(route: Route, planChanges: Partial<RoutePlan>): Route {
  const { waypoints, speedZones } = { ...route.plan, ...planChanges };
  const plan = {
    waypoints: renumberWaypoints(waypoints),
    speedZones: [...speedZones].sort((first, second) => first.startDistM - second.startDistM),
  };
  return route.version === 0 || route.roadbookOnly
    ? { ...route, ...plan, plan }
    : { ...route, plan };
}

export function putRouteNote(route: Route, note: RoadbookNote): Route {
  return { ...route, notes: renumberNotes(upsertItem(route.notes, note)) };
}

/** Applies the changes of a route's content that need no file. */
export function applyChangeToRoute(route: Route, change: QueuedChange): Route {
  switch (change.kind) {
    case 'putWaypoint':
      return updatePlan(route, { waypoints: upsertItem(route.plan.waypoints, change.waypoint) });
    case 'deleteWaypoint':
      return updatePlan(route, { waypoints: removeItem(route.plan.waypoints, change.itemId) });
    case 'putSpeedZone':
      return updatePlan(route, { speedZones: upsertItem(route.plan.speedZones, change.speedZone) });
    case 'deleteSpeedZone':
      return updatePlan(route, { speedZones: removeItem(route.plan.speedZones, change.itemId) });
    case 'deleteNote':
      return { ...route, notes: renumberNotes(removeItem(route.notes, change.itemId)) };
    default:
      return route;
  }
}
