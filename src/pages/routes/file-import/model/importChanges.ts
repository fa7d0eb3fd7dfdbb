import { buildFileName } from '@dustbook/core/file-name';
import { randomUUID } from 'expo-crypto';
import { buildRoute, buildRouteInSteps } from '@/entities/route';
import { buildTrack } from '@/entities/track';
import { selectWaypointsOnLine } from '@/shared/gpx';
import type { Steps } from '@/shared/lib/steps';
import {
  createNewRouteChange,
  createPutChange,
  createUploadChange,
  type Change,
} from '@/shared/sync';
import { isSingleRoute, type ImportPlan } from './importPlan';
import type { ImportFile } from './readDocument';

export interface ImportRequest {
  file: ImportFile;
  plan: ImportPlan;
  /** The name of a single route. Several routes keep the names of their tracks. */
  routeName: string;
}

/** Returns the records of an import and the upload of its original, each track before its route. */
export function* buildImportChanges(
  { file: { bytes, content }, plan, routeName }: ImportRequest,
  ownerId: string
): Steps<Change[]> {
  const changes: Change[] = [];
  for (const { name: trackName, points } of plan.tracks) {
    const name = isSingleRoute(content, plan) ? routeName : trackName;
    const track = buildTrack({ ownerId, name, source: content.format, points });
    yield;
    const roadbook = content.roadbook ?? {
      notes: [],
      waypoints: yield* selectWaypointsOnLine(plan.routeWaypoints, points, randomUUID),
      speedZones: [],
    };
    const route = yield* buildRouteInSteps({ ownerId, name, track, roadbook });
    changes.push(createPutChange('track', track), createNewRouteChange(route, track));
    yield;
  }
  if (content.roadbook && plan.tracks.length === 0) {
    const route = buildRoute({ ownerId, name: routeName, track: null, roadbook: content.roadbook });
    changes.push(createPutChange('route', route));
  }

  const createdAt = new Date().toISOString();
  for (const place of plan.places)
    changes.push(createPutChange('place', { ...place, id: randomUUID(), ownerId, createdAt }));

  const original = { name: buildFileName(content.name, content.format), kind: content.format };
  return [...changes, createUploadChange(original, bytes)];
}
