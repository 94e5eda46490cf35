import initializeSqlJs from "sql.js";

import type { SqlDatabase } from "../adapters/sqlTrackStorage";

/** SQLite compiled to WebAssembly, with the method names of expo-sqlite. */
export async function openMemoryDatabase(): Promise<SqlDatabase> {
  const { Database } = await initializeSqlJs();
  const database = new Database();
  return {
    execAsync: (sql) => Promise.resolve(database.run(sql)),
    runAsync: (sql, ...parameters) => Promise.resolve(database.run(sql, parameters)),
    getAllAsync<Row>(sql: string, ...parameters: string[]): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return Promise.resolve(rows);
    },
  };
}
