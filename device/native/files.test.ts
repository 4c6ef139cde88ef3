import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { files } from "@/device/native/files";

// expo-file-system runs on the in-memory file system that it provides for Jest.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function storeFile(path: string, content: number[] = [1]): Promise<void> {
  await files.store(await files.writeTemporary("source.jpg", new Uint8Array(content)), path);
}

afterEach(() => files.remove("photos"));

test("stores a file under the document directory, creating its directories", async () => {
  await storeFile("photos/member/a.jpg", [1, 2]);

  expect([...(await new File(Paths.document, "photos/member/a.jpg").bytes())]).toEqual([1, 2]);
});

test("keeps a stored file when the system clears the cache directory", async () => {
  await storeFile("photos/a.jpg", [7]);

  Paths.cache.list().forEach((entry) => entry.delete());

  expect([...(await new File(files.getUri("photos/a.jpg")).bytes())]).toEqual([7]);
});

test("replaces a stored file", async () => {
  await storeFile("photos/a.jpg", [1]);

  await storeFile("photos/a.jpg", [2]);

  expect([...(await new File(files.getUri("photos/a.jpg")).bytes())]).toEqual([2]);
});

test("lists the files directly inside a directory as relative paths", async () => {
  await storeFile("photos/a.jpg");
  await storeFile("photos/member/b.jpg");

  expect(await files.list("photos")).toEqual(["photos/a.jpg"]);
});

test("lists nothing for a missing directory", async () => {
  expect(await files.list("photos")).toEqual([]);
});

test.each(["photos/a.jpg", "photos"])("removes %s", async (path) => {
  await storeFile("photos/a.jpg");

  await files.remove(path);

  expect(await files.exists("photos/a.jpg")).toBe(false);
});

test("refuses to upload a missing file", async () => {
  const file = { uri: files.getUri("photos/a.jpg"), name: "a.jpg", mimeType: "image/jpeg" };

  await expect(files.appendToForm(new FormData(), "file", file)).rejects.toThrow("No file exists");
});

test("keeps a temporary file inside the cache directory", async () => {
  const uri = await files.writeTemporary("../A12/N229.csv", new Uint8Array([1]));

  expect(uri).toBe(`${Paths.cache.uri}..-A12-N229.csv`);
});

test("returns null when the document picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument(["text/csv"])).toBeNull();
});
