export type SqlValue = string | number | null;

/** One SQLite connection. It is not safe for overlapping transactions; `database/` serialises them. */
export type SqliteConnection = {
  /** Runs one or more statements without parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  selectAll: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

export type SqliteService = {
  open: (databaseName: string) => Promise<SqliteConnection>;
  delete: (databaseName: string) => Promise<void>;
};
