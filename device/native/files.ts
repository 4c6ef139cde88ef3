import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

import type { FileService } from "@/device/files";

/** Keeps a name that came from a user or a server inside the cache directory. */
export function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|%#]/g, "-"));
}

export const files: FileService = {
  store: async (sourceUri, path) => {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },

  getUri: (path) => new File(Paths.document, path).uri,

  exists: async (path) => new File(Paths.document, path).exists,

  list: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    const entries = directory.list().filter((entry) => entry instanceof File);
    return entries.map((file) => `${directoryPath}/${file.name}`);
  },

  remove: async (path) => {
    // `exists` is false for an entry of the other kind.
    const entries = [new Directory(Paths.document, path), new File(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },

  appendToForm: async (form, fieldName, { uri, name, mimeType }) => {
    // React Native reports a missing part as a network failure, which would be retried.
    if (!new File(uri).exists) throw new Error(`No file exists at uri ${uri}`);
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },

  writeTemporary: async (fileName, content) => {
    const file = getCacheFile(fileName);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
  },

  pickDocument: async (mimeTypes) => {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? "application/octet-stream",
      byteCount: asset.size ?? new File(asset.uri).size,
    };
  },
};
