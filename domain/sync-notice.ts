import type { Schemas } from "@/domain/types";

/** Something that happened to the user's change on the server, and that they must be told. */
export type SyncNotice = {
  reportClientId: string;
  reportTitle: string;
} & (
  | Schemas["WriteNotice"]
  | { code: "status_conflict"; isNoteKept: boolean }
  | { code: "change_failed"; errorCode: string }
);
