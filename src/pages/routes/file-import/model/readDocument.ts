import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { randomUUID } from 'expo-crypto';
import { readGpxFile, type FileContent, type FileErrorCause } from '@/shared/gpx';
import type { StepOptions } from '@/shared/lib/steps';
import type { IncomingDocument } from '@/shared/platform';

export interface ImportFile {
  /** The original, which is uploaded unchanged. */
  bytes: Uint8Array;
  content: FileContent;
}

export type ReadingState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: number }
  | {
      status: 'failed';
      cause: FileErrorCause | 'inaccessible';
      /** The file with only the tracks that are within the point limit. */
      fittingFile: ImportFile | null;
    };

export type ImportState = ReadingState | { status: 'read'; file: ImportFile };

/** Checks the size before it loads the content. A cancelled read gives `idle`. */
export async function readDocument(
  document: IncomingDocument,
  options: StepOptions
): Promise<ImportState> {
  if (document.sizeBytes > MAX_FILE_SIZE_BYTES)
    return { status: 'failed', cause: 'file_too_large', fittingFile: null };

  const bytes = await document.readBytes();
  const result = await readGpxFile({
    bytes,
    fileName: document.name,
    createId: randomUUID,
    ...options,
  });
  if (result.status === 'cancelled') return { status: 'idle' };
  if (result.status === 'read') return { status: 'read', file: { bytes, content: result.content } };
  return {
    status: 'failed',
    cause: result.error.cause,
    fittingFile: result.fittingContent && { bytes, content: result.fittingContent },
  };
}
