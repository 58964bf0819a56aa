import { randomUUID } from "node:crypto";

import { Client, escapeIdentifier, type QueryResultRow } from "pg";

export const DATABASE_URL = process.env.DATABASE_URL ?? "postgres://postgres@localhost/bookbag_dev";

export async function connectToDatabase(url: string): Promise<Client> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new Error(`cannot connect to PostgreSQL at ${new URL(url).host} (${cause}); start it or set DATABASE_URL`);
  });
  return client;
}

export async function queryDatabase<Row extends QueryResultRow>(
  url: string,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = await connectToDatabase(url);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function buildDatabaseUrl(name: string): string {
  if (!URL.canParse(DATABASE_URL)) throw new Error("DATABASE_URL must have the form postgres://user@host/name");
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

function queryServer<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]> {
  return queryDatabase(buildDatabaseUrl("postgres"), sql, values);
}

/** Creates the database that `DATABASE_URL` names, unless it exists. */
export async function ensureDatabase(): Promise<void> {
  const rows = await queryServer<{ datname: string }>("SELECT datname FROM pg_database");
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  if (!rows.some((row) => row.datname === name)) await queryServer(`CREATE DATABASE ${escapeIdentifier(name)}`);
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `bookbag_test_${randomUUID().replaceAll("-", "")}`;
  await queryServer(`CREATE DATABASE ${name}`);
  return { url: buildDatabaseUrl(name), drop: () => queryServer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
