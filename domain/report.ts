import type { OutboxItem } from "@/domain/outbox";
import type { PhotoStage, ReportFields } from "@/domain/report-input";
import type { IsoInstant, ReportStatus, Schemas } from "@/domain/types";

/** A report as the server stores it. */
export type ReportDocument = Schemas["ReportDocument"];

/** `pending` lasts until the server has everything of the report; `failed` needs the user. */
export type SyncState = "synced" | "pending" | "failed";

/** A photo has `id` once it is uploaded, and `localPath` until then. */
export type PhotoLocation = { id: string | null; localPath: string | null };

export type ReportPhoto = PhotoLocation & {
  clientId: string;
  width: number;
  height: number;
  stage: PhotoStage;
  uploadedBy: string | null;
  takenAt: IsoInstant;
  isPending: boolean;
};

export type ReportComment = {
  clientId: string;
  authorId: string | null;
  body: string;
  createdAt: IsoInstant;
  isPending: boolean;
};

export type ReportStatusChange = {
  clientId: string;
  from: ReportStatus;
  to: ReportStatus;
  byUserId: string | null;
  note: string | null;
  at: IsoInstant;
  isPending: boolean;
};

type ReportBase = Omit<ReportFields, "description" | "accuracyM"> & {
  /** The report's identity on the phone, before and after its upload. */
  clientId: string;
  /** `id` and `number` are null until the server has the report. */
  id: string | null;
  number: number | null;
  status: ReportStatus;
  createdBy: string | null;
  createdAt: IsoInstant;
  completedAt: IsoInstant | null;
  syncState: SyncState;
};

/** What a list row or a map card shows. */
export type ReportSummary = ReportBase & { thumbnail: PhotoLocation | null };

/** The visible report: the server's document with this phone's pending changes applied. */
export type Report = ReportBase &
  ReportFields & {
    reference: string | null;
    updatedAt: IsoInstant;
    photos: ReportPhoto[];
    comments: ReportComment[];
    statusChanges: ReportStatusChange[];
    /** Changes that were not applied, kept for the user to retry or discard. */
    failedItems: OutboxItem[];
  };
