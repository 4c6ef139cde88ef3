import initSqlJs, { type Database as SqlJsDatabase } from "sql.js";

import { type Database, openDatabase } from "@/database/database";
import { storeDocuments } from "@/database/replica";
import { createSqlJsConnection } from "@/dev/stand-ins/sql-js-connection";
import type { SqliteConnection, SqliteService } from "@/device/sqlite";
import type { ReportDocument } from "@/domain/report";

const sqlJsPromise = initSqlJs();

/** Databases that outlive their connections, as files do. */
export type MemorySqlite = SqliteService & {
  /** Ends every connection as the death of the process does: an open transaction is lost. */
  killConnections: () => void;
  /** While set, COMMIT fails as on a full disk. */
  isDiskFull: boolean;
};

export function createMemorySqlite(): MemorySqlite {
  const files = new Map<string, Uint8Array>();
  const openDatabases = new Map<string, SqlJsDatabase>();

  function closeDatabase(name: string): void {
    const database = openDatabases.get(name);
    if (!database) return;
    try {
      database.exec("ROLLBACK");
    } catch {
      // No transaction was open.
    }
    files.set(name, database.export());
    database.close();
    openDatabases.delete(name);
  }

  const sqlite: MemorySqlite = {
    isDiskFull: false,
    async open(name): Promise<SqliteConnection> {
      const database = new (await sqlJsPromise).Database(files.get(name));
      const connection = createSqlJsConnection(database);
      openDatabases.set(name, database);
      return {
        ...connection,
        async execute(sql) {
          if (sql === "COMMIT" && sqlite.isDiskFull) throw new Error("database or disk is full");
          return connection.execute(sql);
        },
        close: async () => closeDatabase(name),
      };
    },
    delete: async (name) => void files.delete(name),
    killConnections: () => [...openDatabases.keys()].forEach(closeDatabase),
  };
  return sqlite;
}

export async function openReplica(documents: ReportDocument[] = []): Promise<Database> {
  const database = await openDatabase(await createMemorySqlite().open("replica"));
  await database.write((connection) => storeDocuments(connection, documents));
  return database;
}
