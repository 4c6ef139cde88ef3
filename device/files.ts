export type LocalFile = { uri: string; name: string; mimeType: string };
export type PickedDocument = LocalFile & { byteCount: number };

/**
 * Durable files. A `path` is relative to the document directory, which an app update may move, so
 * paths are stored and URIs are not.
 */
export type FileService = {
  /** Copies the file at `sourceUri` to `path`, creating its directories. */
  store: (sourceUri: string, path: string) => Promise<void>;
  getUri: (path: string) => string;
  exists: (path: string) => Promise<boolean>;
  /** Returns the paths of the files directly inside `directoryPath`. */
  list: (directoryPath: string) => Promise<string[]>;
  /** Deletes a file or a directory; a missing one is not an error. */
  remove: (path: string) => Promise<void>;
  /** Appends the file to a multipart body. Rejects when the file is missing. */
  appendToForm: (form: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  /** Writes to the cache directory, for sharing, and returns the URI. */
  writeTemporary: (fileName: string, content: Uint8Array) => Promise<string>;
  /** Opens the system's document picker; null when cancelled. */
  pickDocument: (mimeTypes: string[]) => Promise<PickedDocument | null>;
};
