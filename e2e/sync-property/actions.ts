import { randomUUID } from "node:crypto";

import { buildFields } from "@/dev/testing/report-builders";
import type { TestPhone } from "@/dev/testing/test-phone";
import { getAllowedTransitions } from "@/domain/report-access";
import type { Step, UserAction } from "@/e2e/sync-property/steps";

/** An action that the app confirmed. `marker` is its unique text, or its photo's `clientId`. */
export type SavedAction = {
  action: UserAction;
  phone: TestPhone;
  reportClientId: string;
  marker: string;
};

/** Returns null when the phone shows nothing that the action could apply to. */
async function performAction(
  phone: TestPhone,
  action: UserAction,
  choice: number,
): Promise<SavedAction | null> {
  const marker = randomUUID();
  if (action === "create") {
    const reportClientId = await phone.engine.createReport(buildFields({ title: marker }), []);
    return { action, phone, reportClientId, marker };
  }

  const reports = await phone.getReports();
  const report = reports[choice % reports.length];
  if (!report) return null;
  const saved = { action, phone, reportClientId: report.clientId, marker };

  switch (action) {
    case "edit":
      await phone.engine.editReport(report.clientId, { fields: { description: marker } });
      return saved;
    case "comment":
      await phone.engine.editReport(report.clientId, { comment: marker });
      return saved;
    case "photo":
      await phone.engine.editReport(report.clientId, { addedPhotos: [await phone.takePhoto()] });
      return { ...saved, marker: phone.getLastUuid() };
    case "photo_removal": {
      const photo = report.photos[choice % report.photos.length];
      if (!photo) return null;
      await phone.engine.editReport(report.clientId, { removedPhotoIds: [photo.clientId] });
      return { ...saved, marker: photo.clientId };
    }
    case "status": {
      const transitions = getAllowedTransitions({ id: "", role: "admin" }, report);
      const transition = transitions[choice % transitions.length];
      if (!transition) return null;
      const edit = { transitions: [{ ...transition, note: marker }] };
      await phone.engine.editReport(report.clientId, edit);
      return saved;
    }
  }
}

export async function performStep(phone: TestPhone, step: Step): Promise<SavedAction | null> {
  switch (step.type) {
    case "act":
      return performAction(phone, step.action, step.choice);
    case "connect": {
      const faults = [...step.faults];
      phone.network.getFault = () => faults.shift();
      // A sync that is not awaited overlaps the following steps, restarts included.
      const sync = phone.engine.setConnectivity(true);
      if (step.isAwaited) await sync;
      break;
    }
    case "disconnect":
      await phone.goOffline();
      break;
    case "restart":
      await phone.restart();
      break;
    case "expire_token":
      phone.expireAccessToken();
      break;
    case "set_clock":
      phone.clock.errorMs = step.errorMs;
      break;
  }
  return null;
}

/** Gives the phone a good connection, and retries what ran out of attempts, as its user would. */
export async function recoverPhone(phone: TestPhone): Promise<void> {
  await phone.goOnline();
  const outbox = await phone.getOutbox();
  await phone.engine.retryItems(outbox.filter((item) => !item.lastError?.isRefusal));
  await phone.engine.syncNow();
}
