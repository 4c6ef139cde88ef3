import type { UseStore } from "idb-keyval";
import { clear, createStore, get, promisifyRequest, set } from "idb-keyval";
import type { Database, SqlJsStatic } from "sql.js";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import type { Statement } from "@/dev/stand-ins/journalled-connection";
import { withJournal } from "@/dev/stand-ins/journalled-connection";
import { assertDiskSpace } from "@/dev/stand-ins/preview-controls";
import { createSqlJsConnection } from "@/dev/stand-ins/sql-js-connection";
import type { SqliteService } from "@/device/sqlite";

// sql.js lives in memory. IndexedDB holds a snapshot taken when the database was last opened, and
// under numeric keys the transactions committed since then.
const SNAPSHOT_KEY = "snapshot";

function openStore(databaseName: string): UseStore {
  return createStore(`berm-sqlite-${databaseName}`, "records");
}

async function restoreDatabase(sqlJs: SqlJsStatic, store: UseStore): Promise<Database> {
  const database = new sqlJs.Database(await get<Uint8Array>(SNAPSHOT_KEY, store));
  const transactions = await store("readonly", (records) =>
    promisifyRequest<Statement[][]>(records.getAll(IDBKeyRange.bound(0, Infinity))),
  );
  for (const statements of transactions) {
    // PRAGMA foreign_keys, which is a journal entry of its own, has no effect in a transaction.
    if (statements.length > 1) database.run("BEGIN");
    statements.forEach(({ sql, parameters }) => database.run(sql, parameters));
    if (statements.length > 1) database.run("COMMIT");
  }
  return database;
}

function replaceWithSnapshot(store: UseStore, snapshot: Uint8Array): Promise<void> {
  return store("readwrite", (records) => {
    records.clear();
    records.put(snapshot, SNAPSHOT_KEY);
    return promisifyRequest(records.transaction);
  });
}

/** Compiles SQLite at launch, since a phone has it linked into the app. */
export async function loadSqliteService(): Promise<SqliteService> {
  const sqlJs = await initSqlJs();
  return {
    open: async (databaseName) => {
      const store = openStore(databaseName);
      const database = await restoreDatabase(sqlJs, store);
      await replaceWithSnapshot(store, database.export());
      let transactionCount = 0;
      return withJournal(createSqlJsConnection(database), {
        assertWritable: assertDiskSpace,
        append: (statements) => set(transactionCount++, statements, store),
      });
    },
    delete: (databaseName) => clear(openStore(databaseName)),
  };
}
