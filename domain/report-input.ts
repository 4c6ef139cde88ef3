import type { Category, Coordinates, IsoDate, Priority } from "@/domain/types";

/** The fields that the editor sets. */
export type ReportFields = Coordinates & {
  title: string;
  description: string;
  category: Category;
  projectId: string | null;
  priority: Priority;
  accuracyM: number | null;
  assigneeId: string | null;
  dueDate: IsoDate | null;
};

/** An image file on this phone. `path` is relative to the document directory. */
export type LocalPhoto = { path: string; width: number; height: number };

export type PhotoStage = "before" | "after";
