import type { FeedPage } from "@/api/reports";
import { isWrite, type NetworkRequest } from "@/dev/testing/faulty-network";
import type { TestPhone } from "@/dev/testing/test-phone";
import { applyPendingChanges } from "@/domain/pending-changes";
import type { ReportDocument } from "@/domain/report";
import type { SavedAction } from "@/e2e/sync-property/actions";

// The refusals that concurrent users can cause each other. Any other one is a defect.
const EXPECTED_REFUSALS = [
  "status_conflict",
  "earlier_transition_failed",
  "report_locked",
  "photo_limit_reached",
];

function getWriteClientId({ data, params }: NetworkRequest): unknown {
  if (data instanceof FormData) return Object.fromEntries(data as never).clientId;
  return data ? JSON.parse(data).clientId : params.clientId;
}

function getAcceptedWrites(phones: TestPhone[]) {
  return phones
    .flatMap((phone) => phone.network.serverResponses)
    .filter(({ config, status }) => isWrite(config) && status < 300);
}

export async function expectReplicaToEqualServer(phone: TestPhone, documents: ReportDocument[]) {
  const outbox = await phone.getOutbox();
  expect(phone.errors).toEqual([]);
  expect(outbox.filter((item) => item.state === "pending")).toEqual([]);
  outbox.forEach((item) => expect(EXPECTED_REFUSALS).toContain(item.lastError?.code));

  const replica = (await phone.getReports()).map((report) => ({
    ...report,
    syncState: "synced",
    failedItems: [],
  }));
  const serverReports = documents.map((document) => applyPendingChanges(document, []));
  expect(new Set(replica)).toEqual(new Set(serverReports));
}

/** Each applied write takes one version, so a repeated one shows even when it changes nothing. */
export function expectNoRepeatedWrite(phones: TestPhone[], page: FeedPage): void {
  const clientIds = getAcceptedWrites(phones).map(({ config }) => getWriteClientId(config));
  expect(page.latestVersion).toBeLessThanOrEqual(new Set(clientIds).size);
}

/** An edit leaves no record, so the evidence is a response that showed it or a notice that it lost. */
function isEditAccountedFor({ phone, reportClientId, marker }: SavedAction): boolean {
  return (
    getAcceptedWrites([phone]).some(({ data }) => JSON.parse(data).description === marker) ||
    phone.notices.some(
      (notice) => notice.code === "edit_superseded" && notice.reportClientId === reportClientId,
    )
  );
}

function countApplications(saved: SavedAction, documents: ReportDocument[]): number {
  const photoIds = documents.flatMap(({ photos }) => photos.map((photo) => photo.clientId));
  const texts = documents.flatMap(({ title, comments, statusChanges }) => [
    title,
    ...comments.map((comment) => comment.body),
    ...statusChanges.map((change) => change.note),
  ]);
  if (saved.action === "edit") return Number(isEditAccountedFor(saved));
  if (saved.action === "photo_removal") return Number(!photoIds.includes(saved.marker));
  return [...photoIds, ...texts].filter((value) => value === saved.marker).length;
}

export async function expectEachActionAppliedOnceOrRefused(
  savedActions: SavedAction[],
  documents: ReportDocument[],
): Promise<void> {
  const removals = savedActions.filter(({ action }) => action === "photo_removal");
  for (const saved of savedActions) {
    const { action, marker, phone } = saved;
    if (action === "photo" && removals.some((removal) => removal.marker === marker)) continue;
    const isShownAsRefused = (await phone.getOutbox()).some(
      ({ clientId, payload }) => clientId === marker || Object.values(payload).includes(marker),
    );
    // A refused edit can share its report with a superseded one, whose notice would count for both.
    if (action === "edit" && isShownAsRefused) continue;
    expect({ action, applicationCount: countApplications(saved, documents) }).toEqual({
      action,
      applicationCount: isShownAsRefused ? 0 : 1,
    });
  }
}
