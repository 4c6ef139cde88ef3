import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteService } from "@/device/sqlite";

export const sqlite: SqliteService = {
  open: async (databaseName) => {
    // The library otherwise shares one connection per name, which a previous sign-in could close.
    const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
    await database.execAsync("PRAGMA journal_mode = WAL");
    return {
      execute: (sql) => database.execAsync(sql),
      run: async (sql, parameters = []) => void (await database.runAsync(sql, parameters)),
      selectAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
  delete: (databaseName) => deleteDatabaseAsync(databaseName),
};
