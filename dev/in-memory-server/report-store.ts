import { randomUUID } from "node:crypto";

import type { FeedPage, FeedQuery, WriteResult } from "@/api/reports";
import { getById } from "@/dev/in-memory-server/refusal";
import { buildDocument } from "@/dev/testing/report-builders";
import type { ReportDocument } from "@/domain/report";

export type WriteNotices = WriteResult["notices"];

/** One organisation's reports, with the version counter and the receipts of applied writes. */
export function createReportStore() {
  const receipts = new Map<string, { report: ReportDocument; notices: WriteNotices }>();
  let reports: ReportDocument[] = [];
  let feedEpoch = randomUUID();
  let latestVersion = 0;

  return {
    /** Includes removed photos, whose repeated removal succeeds. */
    uploadedPhotos: [] as ReportDocument["photos"],
    getReports: () => reports,
    getReport: (id: string) => getById(reports, id),

    addReport(fields: Partial<ReportDocument> = {}): ReportDocument {
      const report = buildDocument({
        ...fields,
        number: reports.length + 1,
        version: ++latestVersion,
      });
      reports.push(report);
      return report;
    },

    updateReport(report: ReportDocument, changes: Partial<ReportDocument>): ReportDocument {
      return Object.assign(report, changes, { version: ++latestVersion });
    },

    /** Runs `write` unless `clientId` was applied before. */
    applyOnce(
      clientId: string,
      write: () => { report: ReportDocument; notices?: WriteNotices },
    ): WriteResult {
      const receipt = receipts.get(clientId) ?? { notices: [], ...write() };
      receipts.set(clientId, receipt);
      return { ...receipt.report, notices: receipt.notices };
    },

    readFeedPage({ afterVersion, beforeVersion, limit }: FeedQuery): FeedPage {
      const matches = reports
        .filter(({ version }) => version > (afterVersion ?? 0))
        .filter(({ version }) => version < (beforeVersion ?? Infinity))
        .sort((first, second) => first.version - second.version);
      if (afterVersion === undefined) matches.reverse();
      const isFirstPage = afterVersion === undefined && beforeVersion === undefined;
      return {
        items: matches.slice(0, limit),
        hasMore: matches.length > limit,
        feedEpoch,
        latestVersion,
        totalCount: isFirstPage ? reports.length : null,
      };
    },

    /** Returns the function that restores the backup. */
    createBackup(): () => void {
      const backup = structuredClone({ reports, latestVersion });
      return () => {
        ({ reports, latestVersion } = backup);
        receipts.clear();
        feedEpoch = randomUUID();
      };
    },
  };
}
