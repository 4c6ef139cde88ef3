import { selectUnreferencedPaths } from "@/database/outbox-items";
import type { ImageFile } from "@/device/photos";
import { isOfKind, type OutboxItem } from "@/domain/outbox";
import type { LocalPhoto } from "@/domain/report-input";
import type { SyncContext } from "@/sync/sync-context";

export function getPhotoDirectory(userId: string): string {
  return `members/${userId}/photos`;
}

/** Copies the image out of the cache directory, which the OS may clear at any time. */
export async function storePhotoFile(context: SyncContext, image: ImageFile): Promise<LocalPhoto> {
  const path = `${getPhotoDirectory(context.userId)}/${context.createUuid()}.jpg`;
  await context.files.store(image.uri, path);
  return { path, width: image.width, height: image.height };
}

async function removeUnreferencedFiles(context: SyncContext, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  const unreferencedPaths = await context.database.read((connection) =>
    selectUnreferencedPaths(connection, paths),
  );
  await Promise.all(unreferencedPaths.map((path) => context.files.remove(path)));
}

/** Removes the files of items that have left the outbox. A failure leaves only an orphan. */
export function releasePhotoFiles(context: SyncContext, items: OutboxItem[]): Promise<void> {
  const paths = items.filter(isOfKind("photo")).map((item) => item.payload.path);
  return removeUnreferencedFiles(context, paths).catch(context.listener.onError);
}

/** Call it while no editor is open: a photo that was just picked is in no draft yet. */
export async function removeOrphanedPhotoFiles(context: SyncContext): Promise<void> {
  const paths = await context.files.list(getPhotoDirectory(context.userId));
  await removeUnreferencedFiles(context, paths);
}
