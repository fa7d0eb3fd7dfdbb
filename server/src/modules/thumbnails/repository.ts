import { queryFirstRow, type Queryable } from '../../common/database/database';

export interface ThumbnailKey {
  /** The owner of the subject. Deleting the account deletes the image. */
  ownerId: string;
  subjectType: 'route' | 'track' | 'place';
  subjectId: string;
}

export async function findThumbnailImage(
  database: Queryable,
  { ownerId, subjectType, subjectId }: ThumbnailKey,
  revision: string
): Promise<Buffer | null> {
  const thumbnail = await queryFirstRow<{ image: Buffer }>(
    database,
    `SELECT image FROM thumbnails
     WHERE owner_id = $1 AND subject_type = $2 AND subject_id = $3 AND revision = $4`,
    [ownerId, subjectType, subjectId, revision]
  );
  return thumbnail?.image ?? null;
}

export async function upsertThumbnail(
  database: Queryable,
  { ownerId, subjectType, subjectId }: ThumbnailKey,
  revision: string,
  image: Buffer
): Promise<void> {
  await database.query(
    `INSERT INTO thumbnails (owner_id, subject_type, subject_id, revision, image)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (owner_id, subject_type, subject_id)
     DO UPDATE SET revision = $4, image = $5, created_at = now()`,
    [ownerId, subjectType, subjectId, revision, image]
  );
}

export async function purgeThumbnails(database: Queryable, retentionDays: number): Promise<void> {
  await database.query(
    'DELETE FROM thumbnails WHERE created_at < now() - make_interval(days => $1)',
    [retentionDays]
  );
}
