import { formatNotices } from "@/domain/sync-notice";
import { TRANSLATORS } from "@/locales/translate";

test("the message names every field of an edit that was superseded", () => {
  const notice = { code: "edit_superseded", reportClientId: "a", reportTitle: "Pothole" } as const;

  const message = formatNotices(TRANSLATORS.en, [
    { ...notice, field: "title" },
    { ...notice, field: "dueDate" },
  ]);

  expect(message.split("\n")).toEqual([
    expect.stringContaining("“Title”"),
    expect.stringContaining("“Due date”"),
  ]);
});
