import { createStore, type StoreApi } from "zustand";

import type { ReportFilter, ReportSortKey } from "@/domain/report-filter";

/** What the Reports tab shows. A null `sortKey` is the role's default. */
export type ReportListState = { filter: ReportFilter; sortKey: ReportSortKey | null };
export type ReportListStore = StoreApi<ReportListState>;

export function createReportListStore(): ReportListStore {
  return createStore<ReportListState>()(() => ({ filter: {}, sortKey: null }));
}
