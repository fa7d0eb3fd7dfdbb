import type { RoadbookNote, Route } from '../api';
import { applyChangeToRoute, putRouteNote } from './changeEffects';
import type { QueuedChange } from './changes';
import type { ContentFiles } from './contentFiles';
import { hasSameLine, type RecordType } from './records';

interface CachedRoute {
  storedRoute: Route;
  /** `storedRoute` with `appliedChanges`. */
  editedRoute: Route;
  appliedChanges: QueuedChange[];
}

/**
 * Holds the last record of each type that was read. Every write makes the screens read again, and a
 * list that has not changed must stay the same object, so that it is not processed and drawn again.
 */
export class ContentCache {
  private readonly contentsByType = new Map<RecordType, { contentId: string; content: object }>();
  private cachedRoute?: CachedRoute;

  constructor(private readonly files: ContentFiles) {}

  /** `changes` are the queued changes of the record, in order. */
  async readContent(
    recordType: RecordType,
    contentId: string,
    changes: QueuedChange[]
  ): Promise<object> {
    if (recordType === 'route') return this.readRoute(contentId, changes);
    const cached = this.contentsByType.get(recordType);
    if (cached?.contentId === contentId) return cached.content;
    const content = await this.files.readJson<object>(contentId);
    this.contentsByType.set(recordType, { contentId, content });
    return content;
  }

  private async readStoredRoute(contentId: string): Promise<Route> {
    const previousRoute = this.cachedRoute?.storedRoute;
    if (previousRoute?.contentId === contentId) return previousRoute;
    const route = await this.files.readJson<Route>(contentId);
    return previousRoute && hasSameLine(previousRoute, route)
      ? { ...route, geometry: previousRoute.geometry, segments: previousRoute.segments }
      : route;
  }

  private async applyChange(route: Route, change: QueuedChange): Promise<Route> {
    return change.kind === 'putNote'
      ? putRouteNote(route, await this.files.readJson<RoadbookNote>(change.contentId))
      : applyChangeToRoute(route, change);
  }

  /** Applies only the changes that were queued since the previous read. */
  private async readRoute(contentId: string, changes: QueuedChange[]): Promise<Route> {
    const storedRoute = await this.readStoredRoute(contentId);
    const cached = this.cachedRoute;
    const isCacheValid =
      cached?.storedRoute === storedRoute &&
      cached.appliedChanges.every((change, index) => change === changes[index]);

    let editedRoute = isCacheValid ? cached.editedRoute : storedRoute;
    for (const change of changes.slice(isCacheValid ? cached.appliedChanges.length : 0))
      editedRoute = await this.applyChange(editedRoute, change);
    this.cachedRoute = { storedRoute, editedRoute, appliedChanges: changes };
    return editedRoute;
  }
}
