import axios from "axios";
import fc from "fast-check";

import type { FeedPage } from "@/api/reports";
import { createInMemoryServer } from "@/dev/in-memory-server/server";
import { buildFields } from "@/dev/testing/report-builders";
import { launchTestPhone, type TestPhone, type TestPhoneOptions } from "@/dev/testing/test-phone";
import { type Backend, BACKEND_START_TIMEOUT_MS, reuseOrStartBackend } from "@/e2e/support/backend";
import { createOrganisation, createSignIn } from "@/e2e/support/members";
import { getData } from "@/e2e/support/records";
import { performStep, recoverPhone, type SavedAction } from "@/e2e/sync-property/actions";
import {
  expectEachActionAppliedOnceOrRefused,
  expectNoRepeatedWrite,
  expectReplicaToEqualServer,
} from "@/e2e/sync-property/invariants";
import { PHONE_COUNT, type Step, stepSequence } from "@/e2e/sync-property/steps";

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCES ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 20270110);
const TIMEOUT_MS = BACKEND_START_TIMEOUT_MS + SEQUENCE_COUNT * 10_000;
const ONE_PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

/** A new organisation, with one admin's sign-in for each phone. */
type Team = { signIns: TestPhoneOptions[]; readFeed: () => Promise<FeedPage> };

async function createRealTeam(apiUrl: string): Promise<Team> {
  const organisation = await createOrganisation(apiUrl);
  const photoContent = new Blob([Buffer.from(ONE_PIXEL_PNG, "base64")]);
  const signIns = await Promise.all(
    Array.from({ length: PHONE_COUNT }, async () => {
      const { id, email } = await organisation.addMember("admin");
      const tokens = await createSignIn(apiUrl, email);
      return { server: axios.getAdapter("http"), apiUrl, userId: id, tokens, photoContent };
    }),
  );
  return { signIns, readFeed: () => getData(organisation.admin.api.GET("/reports")) };
}

async function createInMemoryTeam(): Promise<Team> {
  const server = createInMemoryServer();
  const signIns = Array.from({ length: PHONE_COUNT }, (_, index) => ({
    server: server.adapter,
    apiUrl: "http://berm.test",
    userId: `user-${index}`,
    tokens: server.issueTokens(`user-${index}`),
  }));
  return { signIns, readFeed: async () => server.readFeedPage({ limit: Infinity }) };
}

/** Gives every phone one shared report, so that short sequences produce conflicts too. */
async function shareFirstReport(phones: TestPhone[]): Promise<void> {
  await phones[0]?.engine.createReport(buildFields(), []);
  for (const phone of phones) {
    await phone.goOnline();
    await phone.goOffline();
  }
}

async function checkSequence(team: Team, steps: Step[]): Promise<void> {
  const phones = await Promise.all(team.signIns.map(launchTestPhone));
  try {
    await shareFirstReport(phones);
    const savedActions: SavedAction[] = [];
    for (const step of steps) {
      const saved = await performStep(phones[step.phoneIndex] as TestPhone, step);
      if (saved) savedActions.push(saved);
    }

    for (const phone of phones) await recoverPhone(phone);
    await Promise.all(phones.map((phone) => phone.network.waitForServer()));
    await Promise.all(phones.map((phone) => phone.engine.pullChanges()));

    const page = await team.readFeed();
    for (const phone of phones) await expectReplicaToEqualServer(phone, page.items);
    await expectEachActionAppliedOnceOrRefused(savedActions, page.items);
    expectNoRepeatedWrite(phones, page);
  } finally {
    phones.forEach((phone) => phone.kill());
  }
}

function checkProperty(createTeam: () => Promise<Team>): Promise<void> {
  return fc.assert(
    fc.asyncProperty(stepSequence, async (steps) => checkSequence(await createTeam(), steps)),
    { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
  );
}

describe("three phones converge, and each saved action is applied once or shown as refused", () => {
  let backend: Backend | undefined;
  afterAll(() => backend?.stop(), BACKEND_START_TIMEOUT_MS);

  test(
    "on the real server",
    async () => {
      backend = await reuseOrStartBackend();
      const { apiUrl } = backend;
      await checkProperty(() => createRealTeam(apiUrl));
    },
    TIMEOUT_MS,
  );

  test("on the in-memory server", () => checkProperty(createInMemoryTeam), TIMEOUT_MS);
});
