import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";

import pg from "pg";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgresql://localhost/deskline";

// libpq's default, which the server uses. pg would read the USER variable, which can be unset.
pg.defaults.user = userInfo().username;

export interface TestDatabase {
  url: string;
  query(sql: string, values?: unknown[]): Promise<pg.QueryResult>;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.toString();
}

async function runQuery(url: string, sql: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `deskline_e2e_${randomBytes(6).toString("hex")}`;
  const maintenanceUrl = getDatabaseUrl("postgres");
  const url = getDatabaseUrl(databaseName);
  await runQuery(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    url,
    query: (sql, values) => runQuery(url, sql, values),
    async drop() {
      // FORCE would fail for a role that may not terminate autovacuum. A plain drop waits for it.
      await runQuery(
        maintenanceUrl,
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
        [databaseName],
      );
      await runQuery(maintenanceUrl, `DROP DATABASE ${databaseName}`);
    },
  };
}
