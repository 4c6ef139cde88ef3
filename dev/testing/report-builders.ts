import { randomUUID } from "node:crypto";

import type { OutboxChange, OutboxItem } from "@/domain/outbox";
import type { ReportDocument } from "@/domain/report";
import type { ReportFields } from "@/domain/report-input";

const CREATED_AT = "2027-03-01T08:00:00.000Z";

export function buildFields(overrides: Partial<ReportFields> = {}): ReportFields {
  return {
    title: "Blocked gully",
    description: "",
    category: "sewerage",
    projectId: null,
    priority: "normal",
    lat: 52.078,
    lng: 5.15,
    accuracyM: null,
    assigneeId: null,
    dueDate: null,
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<ReportDocument> = {}): ReportDocument {
  return {
    ...buildFields(),
    id: randomUUID(),
    orgId: "organisation",
    clientId: randomUUID(),
    number: 1,
    version: 1,
    reference: null,
    status: "new",
    fieldUpdatedAt: {},
    createdBy: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    completedAt: null,
    photos: [],
    comments: [],
    statusChanges: [],
    ...overrides,
  };
}

export function buildItem(
  change: OutboxChange,
  overrides: Partial<Omit<OutboxItem, keyof OutboxChange>> = {},
): OutboxItem {
  return {
    ...change,
    clientId: randomUUID(),
    reportClientId: "report",
    userId: "user",
    queuedAt: CREATED_AT,
    state: "pending",
    wasSent: false,
    attemptCount: 0,
    lastError: null,
    ...overrides,
  };
}
