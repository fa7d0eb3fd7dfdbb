import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';
import { createPage, type Page, type PageQuery } from '../../common/pagination';
import type { FileUploadQuery, StoredFile } from './schemas';

const METADATA_COLUMNS = 'id, name, kind, size_bytes AS "sizeBytes", created_at AS "createdAt"';

/** Serialises the uploads of one owner until `transaction` ends. */
export async function lockFileQuota(transaction: Transaction, ownerId: string): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `file_quota:${ownerId}`,
  ]);
}

export async function sumStoredBytes(database: Queryable, ownerId: string): Promise<number> {
  const { rows } = await database.query<{ storedBytes: number }>(
    'SELECT coalesce(sum(size_bytes), 0) AS "storedBytes" FROM files WHERE owner_id = $1',
    [ownerId]
  );
  return rows[0].storedBytes;
}

export async function insertFile(
  database: Queryable,
  ownerId: string,
  { id, name, kind }: FileUploadQuery,
  content: Buffer
): Promise<StoredFile> {
  const { rows } = await database.query<StoredFile>(
    `INSERT INTO files (owner_id, id, name, kind, content) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${METADATA_COLUMNS}`,
    [ownerId, id, name, kind, content]
  );
  return rows[0];
}

export function findFileMetadata(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<StoredFile | null> {
  return queryFirstRow(
    database,
    `SELECT ${METADATA_COLUMNS} FROM files WHERE owner_id = $1 AND id = $2`,
    [ownerId, id]
  );
}

export function findFileWithContent(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<(StoredFile & { content: Buffer }) | null> {
  return queryFirstRow(
    database,
    `SELECT ${METADATA_COLUMNS}, content FROM files WHERE owner_id = $1 AND id = $2`,
    [ownerId, id]
  );
}

export async function listFiles(
  database: Queryable,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<StoredFile>> {
  const { rows } = await database.query<StoredFile>(
    `SELECT ${METADATA_COLUMNS} FROM files
     WHERE owner_id = $1 AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id LIMIT $3`,
    [ownerId, cursor, limit + 1]
  );
  return createPage(rows, limit, (file) => file.id);
}

/** Returns false when the owner has no such file. */
export async function deleteFileRow(
  database: Queryable,
  ownerId: string,
  id: string
): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM files WHERE owner_id = $1 AND id = $2', [
    ownerId,
    id,
  ]);
  return rowCount === 1;
}
