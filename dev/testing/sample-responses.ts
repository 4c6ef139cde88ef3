import type { Schemas } from "@/domain/types";

const CREATED_AT = "2027-03-08T07:00:00.000Z";
const POSITION = { lat: 52.078, lng: 5.15 };

function buildColumn(header: string, text: string): Schemas["SourceColumn"] {
  const value = { text, rowCount: 2, category: null, priority: null, status: null };
  return { header, values: [value], distinctCount: 1 };
}

/** Fixed response bodies by path, for the routes that the in-memory server lacks. */
export const SAMPLE_RESPONSES: Record<string, object> = {
  "/inbox": {
    hasMore: false,
    items: [
      {
        id: 1,
        type: "comment",
        actorId: "joris",
        reportId: "report",
        reportNumber: 1,
        reportTitle: "Blocked gully",
        excerpt: "Cones placed",
        createdAt: CREATED_AT,
        readAt: null,
      },
    ],
  } satisfies Schemas["InboxPageResponse"],
  "/inbox/unread-count": { unreadCount: 1 } satisfies Schemas["UnreadCountResponse"],
  "/me/passkeys": {
    items: [{ id: "passkey", createdAt: CREATED_AT, lastUsedAt: null }],
  } satisfies Schemas["PasskeyListResponse"],
  "/imports/analysis": {
    sheetNames: [],
    sheetName: null,
    rowCount: 2,
    columns: [buildColumn("Y", "52.078"), buildColumn("X", "5.15"), buildColumn("Kind", "Kerb")],
    suggestedColumns: { lat: 0, lng: 1, category: 2 },
  } satisfies Schemas["ImportAnalysis"],
  "/imports/preview": {
    rowCount: 2,
    newCount: 1,
    existingCount: 0,
    dateOrderQuestion: null,
    coordinateOrderQuestion: null,
    refusedRows: [{ rowNumber: 3, reason: "missing_coordinates", value: "" }],
    adjustedRows: [],
    sampleReports: [
      {
        ...POSITION,
        rowNumber: 2,
        title: "Loose kerb",
        category: "pavements",
        priority: "normal",
        status: "new",
        createdOn: "2027-03-08",
      },
    ],
  } satisfies Schemas["ImportPreview"],
};
