import type { ImageFile } from "@/device/photos";
import type { LocalPhoto } from "@/domain/report-input";
import { useMemberSession } from "@/hooks/use-member-session";
import type { OutboxCommands } from "@/sync/outbox-commands";

export type ReportActions = OutboxCommands & {
  /**
   * Makes a picked and resized image durable. Put the result in a draft, `createReport` or an
   * edit's `addedPhotos`; a file that ends up in none of them is deleted at the next start.
   */
  storePhoto: (image: ImageFile) => Promise<LocalPhoto>;
};

/** Every write to a report. Each resolves once it is stored on the phone, online or not. */
export function useReportActions(): ReportActions {
  return useMemberSession().engine;
}
