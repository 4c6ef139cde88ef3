// Arranges records through the production API.
import { randomUUID } from "node:crypto";

import axios from "axios";

import { LIFECYCLE_STEPS } from "@/domain/lifecycle";
import type { Coordinates, ReportStatus, Schemas } from "@/domain/types";
import type { TestMember } from "@/e2e/support/members";

export type TestReport = Schemas["ReportDocument"];
export type SamplePhoto = { name: string; mimeType: string; buffer: Buffer };

/** Where test reports lie, and where test phones stand. */
export const TEST_COORDINATES: Coordinates = { lat: 52.078, lng: 5.15 };

/** Narrows the result of a `TestApi` call, which has already rejected if it failed. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new Error("The response has no body");
  return data;
}

export function createProject(
  author: TestMember,
  overrides: Partial<Schemas["CreateProjectRequest"]> = {},
): Promise<Schemas["ProjectResponse"]> {
  const code = randomUUID().slice(0, 8).toUpperCase();
  return getData(
    author.api.POST("/projects", {
      body: { code, name: "N229 resurfacing", category: "road_maintenance", ...overrides },
    }),
  );
}

export function createReport(
  author: TestMember,
  overrides: Partial<Schemas["CreateReportRequest"]> = {},
): Promise<TestReport> {
  return getData(
    author.api.POST("/reports", {
      body: {
        clientId: randomUUID(),
        title: "Pothole in the cycle lane",
        category: "road_maintenance",
        ...TEST_COORDINATES,
        ...overrides,
      },
    }),
  );
}

/** Takes each step of the lifecycle from the report's status up to `targetStatus`. */
export async function advanceReport(
  actor: TestMember,
  report: TestReport,
  targetStatus: ReportStatus,
): Promise<TestReport> {
  const steps =
    targetStatus === "rejected"
      ? [targetStatus]
      : LIFECYCLE_STEPS.slice(
          LIFECYCLE_STEPS.indexOf(report.status) + 1,
          LIFECYCLE_STEPS.indexOf(targetStatus) + 1,
        );
  for (const status of steps) {
    report = await getData(
      actor.api.POST("/reports/{id}/status", {
        params: { path: { id: report.id } },
        body: { clientId: randomUUID(), from: report.status, to: status },
      }),
    );
  }
  return report;
}

export function addComment(author: TestMember, report: TestReport, body: string) {
  return getData(
    author.api.POST("/reports/{id}/comments", {
      params: { path: { id: report.id } },
      body: { clientId: randomUUID(), body },
    }),
  );
}

/** Returns a drawn 800 x 600 JPEG, in the form that a file chooser takes. */
export async function getSamplePhoto(apiUrl: string, index = 0): Promise<SamplePhoto> {
  const { data } = await axios.get<Buffer>(`${apiUrl}/dev/photos/${index}`, {
    responseType: "arraybuffer",
  });
  return { name: `photo-${index}.jpg`, mimeType: "image/jpeg", buffer: data };
}

export async function addPhoto(
  author: TestMember,
  report: TestReport,
  stage: Schemas["PhotoStage"] = "before",
): Promise<TestReport> {
  const { name, mimeType, buffer } = await getSamplePhoto(author.apiUrl, report.photos.length);
  const form = new FormData();
  form.append("clientId", randomUUID());
  form.append("stage", stage);
  form.append("file", new File([new Uint8Array(buffer)], name, { type: mimeType }));
  const { data } = await axios.post<TestReport>(
    `${author.apiUrl}/reports/${report.id}/photos`,
    form,
    {
      headers: { Authorization: `Bearer ${author.accessToken}` },
    },
  );
  return data;
}

/** Returns the first page of the change feed: the most recently changed reports first. */
export async function listReports(member: TestMember): Promise<TestReport[]> {
  return (await getData(member.api.GET("/reports"))).items;
}
