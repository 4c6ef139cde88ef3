import { draftTable } from "@/database/key-values";
import type { NetworkRequest } from "@/dev/testing/faulty-network";
import {
  advanceTime,
  connectWithFaults,
  failWrites,
  holdResponses,
  SERVICE_UNAVAILABLE,
  setUpSync,
} from "@/dev/testing/sync-fixture";

const isUpload = ({ url }: NetworkRequest) => Boolean(url?.endsWith("/photos"));

async function setUpQueuedPhotos(photoCount: number) {
  const sync = await setUpSync();
  const { report, phone } = sync;
  const addedPhotos = await Promise.all(Array.from({ length: photoCount }, phone.takePhoto));
  await phone.engine.editReport(report.clientId, { addedPhotos });
  const photoIds = (await phone.getOutbox()).map((item) => item.clientId);
  return { ...sync, addedPhotos, photoIds };
}

describe("when photo 3 of 10 fails", () => {
  async function setUpFailingPhoto() {
    const sync = await setUpQueuedPhotos(10);
    const { report, phone } = sync;
    await phone.engine.editReport(report.clientId, {
      transitions: [{ from: "new", to: "inspected" }],
    });
    let uploadCount = 0;
    await connectWithFaults(phone, (request) =>
      isUpload(request) && ++uploadCount === 3 ? SERVICE_UNAVAILABLE : undefined,
    );
    return sync;
  }

  test("the other photos and the later status change upload", async () => {
    const { report } = await setUpFailingPhoto();

    expect(report.photos).toHaveLength(9);
    expect(report.status).toBe("inspected");
  });

  test("the report waits to sync until all ten are stored", async () => {
    const { report, phone } = await setUpFailingPhoto();
    const stateWithNine = (await phone.getReport(report.clientId)).syncState;

    await advanceTime(5000);

    const stateWithTen = (await phone.getReport(report.clientId)).syncState;
    expect([stateWithNine, stateWithTen]).toEqual(["pending", "synced"]);
  });

  test("only its own file stays on the phone", async () => {
    const { phone, addedPhotos } = await setUpFailingPhoto();

    expect([...phone.files.paths]).toEqual([addedPhotos[2]?.path]);
  });
});

test("a slow upload does not hold up a later comment", async () => {
  const { report, phone } = await setUpQueuedPhotos(2);
  await phone.engine.editReport(report.clientId, { comment: "Cones placed" });
  holdResponses(phone, isUpload);

  void phone.goOnline();
  await advanceTime();

  expect(report.comments).toHaveLength(1);
});

test("a queued photo uploads after an update moves the document directory", async () => {
  const { report, phone } = await setUpQueuedPhotos(1);
  phone.files.documentDirectoryUri = "file:///moved/";
  await phone.restart();

  await phone.goOnline();

  expect(report.photos).toHaveLength(1);
});

test("a refused photo keeps its file across a restart", async () => {
  const { phone } = await setUpQueuedPhotos(1);
  await connectWithFaults(phone, failWrites({ status: 422, code: "photo_limit_reached" }));

  await phone.restart();

  expect(phone.files.paths.size).toBe(1);
});

test("a photo whose file is gone fails with that reason", async () => {
  const { phone } = await setUpQueuedPhotos(1);
  phone.files.paths.clear();

  await phone.goOnline();

  expect(await phone.getOutbox()).toMatchObject([
    { state: "failed", lastError: { code: "photo_file_missing" } },
  ]);
});

test("removing a photo that was never sent cancels its upload", async () => {
  const { report, phone, photoIds } = await setUpQueuedPhotos(1);

  await phone.engine.editReport(report.clientId, { removedPhotoIds: photoIds });

  expect(await phone.getOutbox()).toEqual([]);
  expect(phone.files.paths.size).toBe(0);
});

test("removing a photo during its upload removes it from the server", async () => {
  const { report, phone, photoIds } = await setUpQueuedPhotos(1);
  const releaseResponses = holdResponses(phone, isUpload);
  void phone.goOnline();
  await advanceTime();

  await phone.engine.editReport(report.clientId, { removedPhotoIds: photoIds });
  await releaseResponses();

  expect(report.photos).toEqual([]);
  expect(await phone.getOutbox()).toEqual([]);
});

test("a photo can replace one of ten", async () => {
  const { report, phone, photoIds } = await setUpQueuedPhotos(10);
  await phone.goOnline();
  const edit = { removedPhotoIds: photoIds.slice(0, 1), addedPhotos: [await phone.takePhoto()] };

  await phone.engine.editReport(report.clientId, edit);
  await advanceTime();

  expect(report.photos).toHaveLength(10);
  expect(await phone.getOutbox()).toEqual([]);
});

test("a restart deletes the files that no item or draft holds", async () => {
  const { phone } = await setUpSync();
  const draftPhoto = await phone.takePhoto();
  await phone.takePhoto();
  await phone.database.write((connection) =>
    draftTable.set(connection, "editor", { photos: [draftPhoto] }),
  );

  await phone.restart();

  expect([...phone.files.paths]).toEqual([draftPhoto.path]);
});
