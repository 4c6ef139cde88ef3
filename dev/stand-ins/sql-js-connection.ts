import type { Database } from "sql.js";

import type { SqliteConnection, SqlValue } from "@/device/sqlite";

export function createSqlJsConnection(database: Database): SqliteConnection {
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async selectAll<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      database.close();
    },
  };
}
