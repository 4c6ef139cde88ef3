import type { SqliteConnection, SqlValue } from "@/device/sqlite";

export type Statement = { sql: string; parameters?: SqlValue[] };
export type Journal = {
  /** Throws when a write cannot be accepted. */
  assertWritable: () => void;
  append: (committedStatements: Statement[]) => Promise<void>;
};

const BEGIN_PATTERN = /^\s*BEGIN[\sA-Z]*;?\s*$/i;
const COMMIT_PATTERN = /^\s*COMMIT\s*;?\s*$/i;
const ROLLBACK_PATTERN = /^\s*ROLLBACK\s*;?\s*$/i;
const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE)\b/i;

/**
 * Appends each committed write to `journal` before the write resolves. Replaying the journal
 * rebuilds the database, provided that statements call neither `random()` nor the clock.
 */
export function withJournal(connection: SqliteConnection, journal: Journal): SqliteConnection {
  let openTransaction: Statement[] | null = null;

  async function recordWrite<Result>(statement: Statement, write: () => Promise<Result>) {
    journal.assertWritable();
    const result = await write();
    if (openTransaction) openTransaction.push(statement);
    else await journal.append([statement]);
    return result;
  }

  async function execute(sql: string): Promise<void> {
    if (BEGIN_PATTERN.test(sql)) {
      await connection.execute(sql);
      openTransaction = [];
    } else if (ROLLBACK_PATTERN.test(sql)) {
      openTransaction = null;
      await connection.execute(sql);
    } else if (COMMIT_PATTERN.test(sql)) {
      await connection.execute(sql);
      const statements = openTransaction ?? [];
      openTransaction = null;
      if (statements.length > 0) await journal.append(statements);
    } else {
      await recordWrite({ sql }, () => connection.execute(sql));
    }
  }

  return {
    execute,
    run: (sql, parameters) =>
      parameters
        ? recordWrite({ sql, parameters }, () => connection.run(sql, parameters))
        : execute(sql),
    selectAll: <Row>(sql: string, parameters?: SqlValue[]) => {
      const selectRows = () => connection.selectAll<Row>(sql, parameters);
      return WRITE_PATTERN.test(sql) ? recordWrite({ sql, parameters }, selectRows) : selectRows();
    },
    close: connection.close,
  };
}
