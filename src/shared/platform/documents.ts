import type { FileKind } from '@dustbook/core/file-name';

/** A file from outside the app. Its size is known before its content is read. */
export interface IncomingDocument {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Deletes the copy that the system has made for the app, and never the rider's original. */
  deleteCopy: () => void;
}

export interface OutgoingDocument {
  /** A result of `buildFileName`. iOS derives the file type from its extension. */
  name: string;
  kind: FileKind;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Each child of the `body` of `html` is one page. */
export interface PrintJob {
  html: string;
  /** The page size, in whole points of 1/72 inch. */
  widthPt: number;
  heightPt: number;
}

export interface DocumentService {
  /** Resolves to null when the rider cancels. */
  pickDocument: () => Promise<IncomingDocument | null>;
  /** Opens the `file:` or `content:` URL that another app has sent. */
  openDocument: (url: string) => Promise<IncomingDocument>;
  printToPdf: (job: PrintJob) => Promise<Uint8Array<ArrayBuffer>>;
  /** Saves the file and opens the system's share sheet for it. */
  shareDocument: (document: OutgoingDocument) => Promise<void>;
}
