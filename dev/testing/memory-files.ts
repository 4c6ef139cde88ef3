import type { FileService } from "@/device/files";

export type MemoryFiles = FileService & {
  /** Relative to the document directory. */
  paths: Set<string>;
  /** An app update may change it. */
  documentDirectoryUri: string;
};

/** Every file has the same `content`. */
export function createMemoryFiles(content: Blob = new Blob()): MemoryFiles {
  const files: MemoryFiles = {
    paths: new Set(),
    documentDirectoryUri: "file:///documents/",
    store: async (_sourceUri, path) => void files.paths.add(path),
    getUri: (path) => files.documentDirectoryUri + path,
    exists: async (path) => files.paths.has(path),
    list: async (directoryPath) =>
      [...files.paths].filter((path) => path.startsWith(`${directoryPath}/`)),
    remove: async (path) => void files.paths.delete(path),
    async appendToForm(form, fieldName, { uri, name }) {
      const isStored = [...files.paths].some((path) => files.getUri(path) === uri);
      if (!isStored) throw new Error(`No file at ${uri}`);
      form.append(fieldName, content, name);
    },
    writeTemporary: async (fileName) => `file:///cache/${fileName}`,
    pickDocument: async () => null,
  };
  return files;
}
