import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';
import { onTestFinished } from 'vitest';

import type { DatabaseSource } from '../db/open';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'school-diary-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function runOnPostgres(statement: string, values: unknown[] = []): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement, values).finally(() => client.end());
}

/** An empty database that lasts for this test: a PostgreSQL schema if one is configured, else a file. */
export async function freshSource(): Promise<DatabaseSource> {
  if (!POSTGRES_URL) return { file: path.join(temporaryFolder(), 'test.db') };

  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create schema ${schema}`);
  onTestFinished(() => runOnPostgres(`drop schema ${schema} cascade`));
  const url = new URL(POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  url.searchParams.set('application_name', schema);
  return { url: url.href };
}
