import type { LocalFile } from "@/device/files";

export type SharingService = {
  /** Renders `html` on A4 pages to a temporary PDF named `fileName`. */
  printToPdf: (html: string, fileName: string) => Promise<LocalFile>;
  /** Opens the system share sheet. */
  shareFile: (file: LocalFile) => Promise<void>;
};
