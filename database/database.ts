import { Mutex } from "async-mutex";

import { MIGRATIONS } from "@/database/migrations";
import type { SqliteConnection } from "@/device/sqlite";

type Operation<Result> = (connection: SqliteConnection) => Promise<Result>;

/** One connection behind a mutex: a read never sees half of a transaction. */
export type Database = {
  read: <Result>(operation: Operation<Result>) => Promise<Result>;
  /** Runs `operation` in a transaction, which an error rolls back. */
  write: <Result>(operation: Operation<Result>) => Promise<Result>;
  close: () => Promise<void>;
};

async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await connection.execute("BEGIN IMMEDIATE");
  try {
    const result = await operation(connection);
    await connection.execute("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and ROLLBACK's own error would hide the cause.
    await connection.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.selectAll<{ user_version: number }>("PRAGMA user_version");
  for (let index = row?.user_version ?? 0; index < MIGRATIONS.length; index++) {
    await runTransaction(connection, () =>
      connection.execute(`${MIGRATIONS[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await applyMigrations(connection);
  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
