import type { LocalPhoto, PhotoStage, ReportFields } from "@/domain/report-input";
import type { IsoInstant, ReportStatus } from "@/domain/types";

export type OutboxChange =
  | { kind: "report"; payload: ReportFields }
  | { kind: "report_update"; payload: Partial<ReportFields> }
  | { kind: "status"; payload: { from: ReportStatus; to: ReportStatus; note: string | null } }
  | { kind: "comment"; payload: { body: string } }
  | { kind: "photo"; payload: LocalPhoto & { stage: PhotoStage } }
  | { kind: "photo_removal"; payload: { photoClientId: string } };

export type OutboxKind = OutboxChange["kind"];

export type OutboxError = {
  /** A key of `locales/en/errors.ts`. */
  code: string;
  /** The fields that the server found invalid. */
  fields: string[];
  /** True when the item is certainly not applied. After a timeout it may be. */
  isRefusal: boolean;
};

export type OutboxItem = OutboxChange & {
  /** The idempotency key. A creation's is also the report's `clientId`. */
  clientId: string;
  reportClientId: string;
  userId: string;
  /** When the user acted, on the server's clock. */
  queuedAt: IsoInstant;
  state: "pending" | "failed";
  /** True once a request has started, so the server may have the item. */
  wasSent: boolean;
  attemptCount: number;
  lastError: OutboxError | null;
};

export type OutboxItemOf<Kind extends OutboxKind> = Extract<OutboxItem, { kind: Kind }>;

/** An outbox item with the report that it belongs to, as the sync sheet lists it. */
export type OutboxEntry = OutboxItem & { reportTitle: string; reportNumber: number | null };

export function isOfKind<Kind extends OutboxKind>(kind: Kind) {
  return (item: OutboxItem): item is OutboxItemOf<Kind> => item.kind === kind;
}
