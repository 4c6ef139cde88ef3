import initSqlJs from "sql.js";

import { type Statement, withJournal } from "@/dev/stand-ins/journalled-connection";
import { createSqlJsConnection } from "@/dev/stand-ins/sql-js-connection";

const INSERT = "INSERT INTO items VALUES (?)";

async function openConnection() {
  const database = new (await initSqlJs()).Database();
  database.run("CREATE TABLE items (id INTEGER PRIMARY KEY)");
  const journal: Statement[][] = [];
  const connection = withJournal(createSqlJsConnection(database), {
    assertWritable: () => {},
    append: async (statements) => void journal.push(statements),
  });
  return { connection, journal };
}

test("journals the writes of a committed transaction as one entry", async () => {
  const { connection, journal } = await openConnection();

  await connection.execute("BEGIN IMMEDIATE");
  await connection.run(INSERT, [1]);
  await connection.selectAll("SELECT * FROM items");
  await connection.run(INSERT, [2]);
  await connection.execute("COMMIT");

  expect(journal).toEqual([
    [
      { sql: INSERT, parameters: [1] },
      { sql: INSERT, parameters: [2] },
    ],
  ]);
});

test("journals nothing of a transaction that is rolled back", async () => {
  const { connection, journal } = await openConnection();

  await connection.execute("BEGIN");
  await connection.run(INSERT, [1]);
  await connection.execute("ROLLBACK");

  expect(journal).toEqual([]);
});

test("journals a write that returns rows", async () => {
  const { connection, journal } = await openConnection();

  await connection.selectAll(`${INSERT} RETURNING id`, [1]);

  expect(journal).toHaveLength(1);
});
