import { createStore, delMany, entries, set } from "idb-keyval";

import { chooseFiles, readBlob } from "@/dev/stand-ins/file-chooser";
import { assertDiskSpace } from "@/dev/stand-ins/preview-controls";
import type { FileService } from "@/device/files";

const MISSING_FILE_URI = "blob:missing";

const fileStore = createStore("berm-files", "files");

function getDirectoryPrefix(path: string): string {
  return path.endsWith("/") ? path : `${path}/`;
}

/** `getUri` is synchronous, so every stored file gets its object URL before the app starts. */
export async function loadFileService(): Promise<FileService> {
  const storedFiles = await entries<string, Blob>(fileStore);
  const uriByPath = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  function listDescendants(directoryPath: string): string[] {
    return [...uriByPath.keys()].filter((path) =>
      path.startsWith(getDirectoryPrefix(directoryPath)),
    );
  }

  return {
    store: async (sourceUri, path) => {
      assertDiskSpace();
      const blob = await readBlob(sourceUri);
      await set(path, blob, fileStore);
      uriByPath.set(path, URL.createObjectURL(blob));
    },
    getUri: (path) => uriByPath.get(path) ?? MISSING_FILE_URI,
    exists: async (path) => uriByPath.has(path),
    list: async (directoryPath) => {
      const prefixLength = getDirectoryPrefix(directoryPath).length;
      return listDescendants(directoryPath).filter((path) => !path.includes("/", prefixLength));
    },
    remove: async (path) => {
      const removedPaths = [path, ...listDescendants(path)];
      await delMany(removedPaths, fileStore);
      removedPaths.forEach((removedPath) => uriByPath.delete(removedPath));
    },
    appendToForm: async (form, fieldName, { uri, name, mimeType }) => {
      form.append(fieldName, new File([await readBlob(uri)], name, { type: mimeType }));
    },
    writeTemporary: async (fileName, content) => {
      assertDiskSpace();
      return URL.createObjectURL(new File([content.slice()], fileName));
    },
    pickDocument: async (mimeTypes) => {
      const [file] = await chooseFiles(mimeTypes, false);
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      return { uri, name: file.name, mimeType: file.type, byteCount: file.size };
    },
  };
}
