import type { WriteResult } from "@/api/reports";
import * as writes from "@/dev/in-memory-server/report-writes";
import type { RouteRequest, Routes } from "@/dev/in-memory-server/route-types";
import { RULES } from "@/generated/rules";

/** Returns a handler that applies `write` once for each `clientId`. */
function createWriteHandler<Input extends { clientId: string }>(write: writes.Write<Input>) {
  return ({ state, id, input, authorise }: RouteRequest<Input>): WriteResult => {
    const member = authorise("contribute");
    return state.reports.applyOnce(input.clientId, () => write({ state, member, id, input }));
  };
}

export const REPORT_ROUTES: Routes = {
  "/reports": {
    get({ state, input, authorise }) {
      authorise();
      return state.reports.readFeedPage({
        afterVersion: input.afterVersion ?? undefined,
        beforeVersion: input.beforeVersion ?? undefined,
        limit: input.limit ?? RULES.limits.feedPageMaxReports,
      });
    },
    post: createWriteHandler(writes.createReport),
  },
  "/reports/{id}": {
    get({ state, id, authorise }) {
      authorise();
      return state.reports.getReport(id);
    },
    patch: createWriteHandler(writes.updateReport),
  },
  "/reports/{id}/status": { post: createWriteHandler(writes.changeStatus) },
  "/reports/{id}/comments": { post: createWriteHandler(writes.addComment) },
  "/reports/{id}/photos": { post: createWriteHandler(writes.addPhoto) },
  "/photos/{id}": { delete: createWriteHandler(writes.removePhoto) },
};
