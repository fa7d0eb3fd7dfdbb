/** The app's private files. Paths are relative, because the absolute directory changes with an app update. */
export interface FileStore {
  readText: (path: string) => Promise<string>;
  readBytes: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Creates missing directories. It is not atomic: a kill can leave a partial file. */
  writeFile: (path: string, content: string | Uint8Array) => Promise<void>;
  appendText: (path: string, text: string) => Promise<void>;
  /** Returns the names of the directory's direct entries, or none when it does not exist. */
  listNames: (directoryPath: string) => Promise<string[]>;
  /** Like `deleteDirectory`, it does nothing when the path does not exist. */
  deleteFile: (path: string) => Promise<void>;
  deleteDirectory: (directoryPath: string) => Promise<void>;
}

/** Holds the serialised session in the platform's protected storage. */
export interface TokenStore {
  readSession: () => Promise<string | null>;
  writeSession: (session: string) => Promise<void>;
  deleteSession: () => Promise<void>;
}
