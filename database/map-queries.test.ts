import sumBy from "lodash/sumBy";

import {
  MAX_MARKER_COUNT,
  selectExtent,
  selectPossibleDuplicates,
  selectViewportReports,
} from "@/database/map-queries";
import { openReplica } from "@/dev/testing/memory-sqlite";
import { buildDocument } from "@/dev/testing/report-builders";
import { type Bounds, getRegionBounds } from "@/domain/geo";
import type { ReportDocument } from "@/domain/report";
import type { ReportFilter } from "@/domain/report-filter";

const CONTEXT = { userId: "amira", today: "2027-03-10", timeZone: "Europe/Amsterdam" };
const UTRECHT: Bounds = { south: 52, north: 52.2, west: 5, east: 5.3 };
const DEGREES_PER_METRE = 1 / 111_195;

type Reports = Partial<ReportDocument>[];

async function readViewport(reports: Reports, bounds: Bounds, filter: ReportFilter = {}) {
  const database = await openReplica(reports.map(buildDocument));
  return database.read((connection) => selectViewportReports(connection, CONTEXT, filter, bounds));
}

function buildReports(reportCount: number, report: Partial<ReportDocument> = {}): Reports {
  return Array.from({ length: reportCount }, (_, index) => ({
    lat: 52.01 + (index % 25) * 0.007,
    lng: 5.01 + (index % 31) * 0.009,
    ...report,
  }));
}

test("a viewport has a marker for each matching report inside it", async () => {
  const reports: Reports = [
    { number: 1, priority: "urgent" },
    { number: 2, priority: "low" },
    { number: 3, priority: "urgent", lat: 53 },
  ];

  const viewport = await readViewport(reports, UTRECHT, { priorities: ["urgent"] });

  expect(viewport.markers).toMatchObject([{ number: 1, priority: "urgent" }]);
});

test.each([2, MAX_MARKER_COUNT + 2])(
  "a viewport across the antimeridian counts %i reports on both sides",
  async (reportCount) => {
    const reports = [179.9, -179.9].flatMap((lng) => buildReports(reportCount / 2, { lng }));
    const bounds = getRegionBounds({ lat: 52, lng: 180, latDelta: 1, lngDelta: 1 });

    expect((await readViewport([...reports, { lng: 0 }], bounds)).totalCount).toBe(reportCount);
  },
);

test("above the marker limit, cells count every matching report", async () => {
  const reports = [...buildReports(MAX_MARKER_COUNT + 1), { status: "closed" as const }];

  const { markers, cells } = await readViewport(reports, UTRECHT, { statuses: ["new"] });

  expect(markers).toEqual([]);
  expect(sumBy(cells, (cell) => cell.reportCount)).toBe(MAX_MARKER_COUNT + 1);
});

test("a cell has the highest priority of its reports", async () => {
  const position = { lat: 52.1, lng: 5.1 };
  const reports: Reports = [
    ...buildReports(MAX_MARKER_COUNT, position),
    { ...position, priority: "high" },
  ];

  expect((await readViewport(reports, UTRECHT)).cells).toMatchObject([{ highestPriority: "high" }]);
});

test.each<[string, ReportFilter, Bounds | null]>([
  ["encloses the matching reports", {}, { south: 51, north: 52, west: 4, east: 6 }],
  ["is null without a match", { statuses: ["closed"] }, null],
])("the extent %s", async (_name, filter, expected) => {
  const database = await openReplica([
    buildDocument({ lat: 52, lng: 4 }),
    buildDocument({ lat: 51, lng: 6 }),
  ]);

  const extent = await database.read((connection) => selectExtent(connection, CONTEXT, filter));

  expect(extent).toEqual(expected);
});

test("possible duplicates are unfinished, of the category and within 50 m, nearest first", async () => {
  const position = { lat: 52, lng: 5 };
  const moveNorth = (metres: number) => ({ lat: 52 + metres * DEGREES_PER_METRE, lng: 5 });
  const database = await openReplica([
    buildDocument({ number: 1, ...moveNorth(-49) }),
    buildDocument({ number: 2, ...moveNorth(10) }),
    buildDocument({ number: 3, ...moveNorth(51) }),
    buildDocument({ number: 4, ...position, status: "completed" }),
    buildDocument({ number: 5, ...position, category: "lighting" }),
  ]);

  const duplicates = await database.read((connection) =>
    selectPossibleDuplicates(connection, CONTEXT, "sewerage", position),
  );

  expect(duplicates.map((report) => report.number)).toEqual([2, 1]);
});
