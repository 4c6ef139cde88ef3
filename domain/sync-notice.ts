import uniq from "lodash/uniq";

import type { Schemas } from "@/domain/types";
import type { Translate } from "@/locales/translate";

/** Something that happened to the user's change on the server, and that they must be told. */
export type SyncNotice = {
  reportClientId: string;
  reportTitle: string;
} & (
  | Schemas["WriteNotice"]
  | { code: "status_conflict"; isNoteKept: boolean }
  | { code: "change_failed"; errorCode: string }
);

// More would cover the screen. Each failed change is also listed in the sync sheet.
const MAX_NOTICES_PER_MESSAGE = 4;

function formatNotice(t: Translate, notice: SyncNotice): string {
  const field = "field" in notice ? t(`common.field.${notice.field}`) : "";
  const message = t(`sync.notice.${notice.code}`, { report: notice.reportTitle, field });
  const isNoteKept = notice.code === "status_conflict" && notice.isNoteKept;
  return isNoteKept ? `${message} ${t("sync.notice.noteKept")}` : message;
}

/** One message for notices that arrive together, because a toast replaces the previous one. */
export function formatNotices(t: Translate, notices: SyncNotice[]): string {
  const messages = uniq(notices.map((notice) => formatNotice(t, notice)));
  return messages.slice(0, MAX_NOTICES_PER_MESSAGE).join("\n");
}
