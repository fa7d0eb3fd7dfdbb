import { getPositionAtDistance, measurePath } from '@dustbook/core/geometry';
import { renumberNotes } from '@dustbook/core/roadbook';
import { computeRouteStatistics } from '@dustbook/core/route';
import { buildFirstRouteVersion } from '@dustbook/core/route-version';
import { randomUUID } from 'expo-crypto';
import { buildRoute } from '@/entities/route';
import {
  NoteInput,
  RouteInput,
  SpeedZoneInput,
  WaypointInput,
  type OfflinePackEstimate,
  type Route,
} from '@/shared/api';
import { applyChangeToRoute, putRouteNote } from '@/shared/sync';
import type { MemoryRecords } from './memoryRecords';
import type { MemoryRequest, RequestHandler, RequestHandlers } from './memoryRequest';

/** Road matching needs the real server, so this roadbook has only the two ends and the edited notes. */
function convertWithoutRoadData(route: Route, points: Route['geometry']): Route {
  const path = measurePath(points);
  const endNotes = [
    { text: 'Start', totalDistM: 0 },
    { text: 'Finish', totalDistM: path.lengthM },
  ].map((note) => ({
    ...note,
    id: randomUUID(),
    position: getPositionAtDistance(path, note.totalDistM),
    turnAngleDeg: 0,
    capDeg: null,
    icons: [],
    edited: false,
    dangerLevel: 0,
    maneuvers: [],
    tulip: null,
  }));
  const notes = renumberNotes([...endNotes, ...route.notes.filter(({ edited }) => edited)]);
  return {
    ...route,
    ...buildFirstRouteVersion(points, { ...route.plan, notes }),
    version: route.version + 1,
    status: 'ready',
    hasConversionFailed: false,
  };
}

export function createRouteHandlers(records: MemoryRecords): RequestHandlers {
  function saveRouteContent(route: Route, contentId: string = randomUUID()): void {
    records.saveRecord('route', {
      ...route,
      ...computeRouteStatistics(route),
      noteCount: route.notes.length,
      contentId,
    });
  }

  function createItemHandler(
    changeRoute: (route: Route, itemId: string, body: MemoryRequest['body']) => Route
  ): RequestHandler {
    return ({ params: { routeId, id }, query, body }) =>
      records.applyEdit(id, query, () =>
        saveRouteContent(changeRoute(records.getRecord('route', routeId), id, body))
      );
  }

  const getKey = (route: Route): { recordType: 'route'; recordId: string } => ({
    recordType: 'route',
    recordId: route.id,
  });

  return {
    'GET /routes/:id': ({ params, query }) => {
      const route = records.getRecord('route', params.id);
      return route.version === Number(query.knownVersion) ? { ...route, geometry: [] } : route;
    },
    'PUT /routes/:id': ({ params: { id }, query, body }) =>
      records.applyEdit(id, query, () => {
        const { name, trackId, roadbook, storedDraft } = RouteInput.parse(body);
        const track = trackId === null ? null : records.getRecord('track', trackId);
        const existing = records.findRecord('route', id, true);
        if (existing && existing.version > 0)
          return records.saveRecord('route', { ...existing, name, trackId });
        const initialRoadbook = existing ? { ...existing.plan, notes: [] } : roadbook;
        const route = buildRoute({
          ownerId: records.user.id,
          name,
          track,
          roadbook: initialRoadbook,
        });
        const isStoredDraft =
          !existing && route.version === 0 && storedDraft?.trackContentId === track?.contentId;
        saveRouteContent({ ...route, id }, isStoredDraft ? storedDraft?.contentId : undefined);
      }),
    'POST /routes/:id/convert': ({ params, query }) =>
      records.applyOnce(query, () => {
        const route = records.getRecord('route', params.id);
        const track = route.trackId === null ? null : records.findRecord('track', route.trackId);
        saveRouteContent(convertWithoutRoadData(route, track?.points ?? route.geometry));
      }),
    'GET /routes/:id/offline-pack-estimate': ({ params }): OfflinePackEstimate => ({
      routeVersion: records.getRecord('route', params.id).version,
      coverage: 'none',
      tileCount: 0,
      estimatedSizeBytes: 0,
    }),
    'PUT /routes/:routeId/notes/:id': createItemHandler((route, id, body) =>
      putRouteNote(route, { ...NoteInput.parse(body), id, index: 0, partialDistM: 0 })
    ),
    'PUT /routes/:routeId/waypoints/:id': createItemHandler((route, id, body) =>
      applyChangeToRoute(route, {
        ...getKey(route),
        kind: 'putWaypoint',
        waypoint: { ...WaypointInput.parse(body), id, order: 0, generated: false },
      })
    ),
    'PUT /routes/:routeId/speed-zones/:id': createItemHandler((route, id, body) =>
      applyChangeToRoute(route, {
        ...getKey(route),
        kind: 'putSpeedZone',
        speedZone: { ...SpeedZoneInput.parse(body), id },
      })
    ),
    'DELETE /routes/:routeId/notes/:id': createItemHandler((route, itemId) =>
      applyChangeToRoute(route, { ...getKey(route), kind: 'deleteNote', itemId, totals: route })
    ),
    'DELETE /routes/:routeId/waypoints/:id': createItemHandler((route, itemId) =>
      applyChangeToRoute(route, { ...getKey(route), kind: 'deleteWaypoint', itemId })
    ),
    'DELETE /routes/:routeId/speed-zones/:id': createItemHandler((route, itemId) =>
      applyChangeToRoute(route, { ...getKey(route), kind: 'deleteSpeedZone', itemId })
    ),
  };
}
