import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { z } from 'zod';
import { connectDatabase, type Database } from '../src/database/database';
import { parseVariable } from '../src/environment';
import { StartupError } from '../src/startup-error';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** DATABASE_URL, or else the local server. Debian's asks for no password only on its socket. */
function getAdminUrl(): string {
  if (process.env.DATABASE_URL) return parseVariable('DATABASE_URL', z.url(), process.env);
  const hasSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const host = process.env.PGHOST ?? (hasSocket ? DEBIAN_SOCKET_DIRECTORY : 'localhost');
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgres:///postgres?${new URLSearchParams({ host, user }).toString()}`;
}

async function runAsAdmin(action: (database: Database) => Promise<unknown>): Promise<void> {
  const { database, pool } = await connectDatabase(getAdminUrl());
  try {
    await database.connection().execute(action);
  } finally {
    await pool.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAsAdmin(async (database) => {
    await sql`SELECT pg_advisory_lock(hashtext(${name}))`.execute(database);
    const { rows } = await sql`SELECT 1 FROM pg_database WHERE datname = ${name}`.execute(database);
    if (rows.length > 0) return;
    try {
      await sql`CREATE DATABASE ${sql.id(name)} TEMPLATE template0 ENCODING 'UTF8'`.execute(
        database,
      );
    } catch (error) {
      throw new StartupError(
        `Cannot create database ${name} (${(error as Error).message}). Grant the role CREATEDB, ` +
          'or set DATABASE_URL to use a role that has it.',
      );
    }
  });
  const url = new URL(getAdminUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAsAdmin((database) =>
    sql`DROP DATABASE IF EXISTS ${sql.id(name)} WITH (FORCE)`.execute(database),
  );
}

/** Returns DATABASE_URL, or a dev database's URL when it names none or only the maintenance one. */
export async function prepareDevDatabase(): Promise<string> {
  const adminUrl = getAdminUrl();
  const hasDatabaseName = !['', '/', '/postgres'].includes(new URL(adminUrl).pathname);
  return hasDatabaseName ? adminUrl : ensureDatabase('companion_dev');
}
