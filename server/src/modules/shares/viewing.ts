import type { Database, Queryable } from '../../common/database/database';
import { NotFoundError } from '../../common/errors';
import type { FileResult } from '../../common/http/responses';
import { simplifyLine } from '../../common/lineSimplification';
import { getThumbnail } from '../thumbnails/service';
import { findVisibleShare } from './repository';
import { getShareCopy } from './riderRepository';
import type { Share, ShareDetail } from './schemas';
import type { ShareSnapshot } from './snapshot';
import { findSnapshot } from './snapshotRepository';

const PREVIEW_NOTE_COUNT = 3;
const PREVIEW_TOLERANCE_M = 5;
const EMPTY_SNAPSHOT: ShareSnapshot = { geometry: [], segments: [], roadbook: null };

export async function getVisibleShare(
  database: Queryable,
  viewerId: string,
  id: string
): Promise<Share> {
  const share = await findVisibleShare(database, viewerId, id);
  if (!share) throw new NotFoundError('Share', id);
  return share;
}

export async function getShareDetail(
  database: Queryable,
  viewerId: string,
  id: string
): Promise<ShareDetail> {
  const share = await getVisibleShare(database, viewerId, id);
  const { geometry, segments, roadbook } = (await findSnapshot(database, id)) ?? EMPTY_SNAPSHOT;
  return {
    ...share,
    // Segments refer to point indexes, so only a line without them can be simplified.
    geometry: segments.length > 0 ? geometry : simplifyLine(geometry, PREVIEW_TOLERANCE_M),
    segments,
    waypoints: roadbook?.waypoints ?? [],
    speedZones: roadbook?.speedZones ?? [],
    accessWarnings: roadbook?.accessWarnings ?? [],
    previewNotes: roadbook?.notes.slice(0, PREVIEW_NOTE_COUNT) ?? [],
    copy: await getShareCopy(database, id, viewerId),
  };
}

export async function getShareThumbnail(
  database: Database,
  viewerId: string,
  id: string
): Promise<FileResult> {
  const { ownerId, kind, contentId, position } = await getVisibleShare(database, viewerId, id);
  return getThumbnail(database, {
    ownerId,
    subjectType: kind,
    // The target's id would name the owner's image, which shows the hidden ends.
    subjectId: id,
    contentKey: contentId,
    async loadContent() {
      const snapshot = await findSnapshot(database, id);
      if (snapshot && snapshot.geometry.length > 0) return snapshot;
      return { geometry: position ? [position] : [] };
    },
  });
}
