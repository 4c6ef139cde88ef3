import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import { sqlite } from "@/device/native/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedDatabase() {
  const database = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  return { database, connection: await sqlite.open("berm.db") };
}

test("opens a connection that no other sign-in shares", async () => {
  await openMockedDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith("berm.db", { useNewConnection: true });
});

test("binds a query's parameters", async () => {
  const { database, connection } = await openMockedDatabase();

  await connection.selectAll("SELECT ?", ["50% 'done'"]);

  expect(database.getAllAsync).toHaveBeenCalledWith("SELECT ?", ["50% 'done'"]);
});

test("rejects a write that the database refuses", async () => {
  const { database, connection } = await openMockedDatabase();
  database.runAsync.mockRejectedValue(new Error("database or disk is full"));

  await expect(connection.run("DELETE FROM drafts")).rejects.toThrow("disk is full");
});
