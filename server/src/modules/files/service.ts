import { buildFileName } from '@dustbook/core/file-name';
import { MAX_STORED_BYTES_PER_USER } from '@dustbook/core/limits';
import { runTransaction, type Database } from '../../common/database/database';
import { ConflictError, InvalidRequestError, NotFoundError } from '../../common/errors';
import type { FileResult } from '../../common/http/responses';
import {
  deleteFileRow,
  findFileMetadata,
  findFileWithContent,
  insertFile,
  lockFileQuota,
  sumStoredBytes,
} from './repository';
import {
  GPX_CONTENT_TYPE,
  PDF_CONTENT_TYPE,
  type FileUploadQuery,
  type StoredFile,
} from './schemas';

/** When the owner already has a file with `metadata.id`, returns that file unchanged. */
export async function uploadFile(
  database: Database,
  ownerId: string,
  metadata: FileUploadQuery,
  content: Buffer,
  quotaBytes: number = MAX_STORED_BYTES_PER_USER
): Promise<StoredFile> {
  if (content.length === 0) throw new InvalidRequestError('empty_file', 'The body has sizeBytes=0');
  return runTransaction(database, async (transaction) => {
    await lockFileQuota(transaction, ownerId);
    const existingFile = await findFileMetadata(transaction, ownerId, metadata.id);
    if (existingFile) return existingFile;
    const storedBytes = await sumStoredBytes(transaction, ownerId);
    if (storedBytes + content.length > quotaBytes) {
      throw new ConflictError(
        'storage_quota_exceeded',
        `storedBytes=${storedBytes} plus sizeBytes=${content.length} exceeds quotaBytes=${quotaBytes}`,
        { storedBytes, quotaBytes }
      );
    }
    return insertFile(transaction, ownerId, metadata, content);
  });
}

export async function downloadFile(
  database: Database,
  ownerId: string,
  id: string
): Promise<FileResult> {
  const file = await findFileWithContent(database, ownerId, id);
  if (!file) throw new NotFoundError('File', id);
  return {
    content: file.content,
    contentType: file.kind === 'pdf' ? PDF_CONTENT_TYPE : GPX_CONTENT_TYPE,
    fileName: buildFileName(file.name, file.kind),
  };
}

export async function deleteFile(database: Database, ownerId: string, id: string): Promise<void> {
  const isDeleted = await deleteFileRow(database, ownerId, id);
  if (!isDeleted) throw new NotFoundError('File', id);
}
