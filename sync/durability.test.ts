import { draftTable } from "@/database/key-values";
import { isWrite } from "@/dev/testing/faulty-network";
import { buildFields } from "@/dev/testing/report-builders";
import { advanceTime, holdResponses, MINUTE_MS, setUpSync } from "@/dev/testing/sync-fixture";
import type { TestPhone } from "@/dev/testing/test-phone";

const DRAFT_KEY = "new-report";

function loadDraft(phone: TestPhone): Promise<unknown> {
  return phone.database.read((connection) => draftTable.get(connection, DRAFT_KEY));
}

async function setUpDraft() {
  const sync = await setUpSync();
  const draft = { fields: buildFields(), photos: [await sync.phone.takePhoto()] };
  await sync.phone.database.write((connection) => draftTable.set(connection, DRAFT_KEY, draft));
  const saveReport = () =>
    sync.phone.engine.createReport(draft.fields, draft.photos, { draftKey: DRAFT_KEY });
  return { ...sync, draft, saveReport };
}

test("a draft returns after the app is killed", async () => {
  const { phone, draft } = await setUpDraft();

  await phone.restart();

  expect(await loadDraft(phone)).toEqual(draft);
});

test("a saved report is visible with its photo after the app is killed", async () => {
  const { phone, draft, saveReport } = await setUpDraft();
  const clientId = await saveReport();

  await phone.restart();

  expect(await phone.getReport(clientId)).toMatchObject({
    number: null,
    syncState: "pending",
    photos: [{ localPath: draft.photos[0]?.path }],
  });
});

test("saving a report deletes its draft", async () => {
  const { phone, saveReport } = await setUpDraft();

  await saveReport();

  expect(await loadDraft(phone)).toBeNull();
});

test("each item applies once when the app is killed mid-sync", async () => {
  const { server, phone, saveReport } = await setUpDraft();
  await saveReport();
  holdResponses(phone, isWrite);
  void phone.goOnline();
  await advanceTime();
  phone.network.delayResponse = () => undefined;

  await phone.restart();
  await phone.goOnline();

  expect(server.getReports().map((report) => report.photos.length)).toEqual([0, 1]);
});

test("a save on a full disk rejects and keeps the draft", async () => {
  const { phone, draft, saveReport } = await setUpDraft();
  phone.sqlite.isDiskFull = true;

  await expect(saveReport()).rejects.toThrow("disk is full");

  expect(await phone.getOutbox()).toEqual([]);
  expect(await loadDraft(phone)).toEqual(draft);
});

test("sending resumes when a full disk has space again", async () => {
  const { phone, saveReport } = await setUpDraft();
  await saveReport();
  phone.sqlite.isDiskFull = true;
  await phone.goOnline();

  phone.sqlite.isDiskFull = false;
  await advanceTime(MINUTE_MS);

  expect(await phone.getOutbox()).toEqual([]);
});

test("a bulk edit is stored whole or not at all", async () => {
  const { report, phone } = await setUpSync();
  const edits = [report.clientId, "missing"].map((clientId) => ({ clientId, comment: "Seen" }));

  await expect(phone.engine.editReports(edits)).rejects.toThrow("not in the replica");

  expect(await phone.getOutbox()).toEqual([]);
});
