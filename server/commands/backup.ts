import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { DiskFullError, isDiskFull } from '../db/disk-full';
import { describeSource, existingSourceOf, type DatabaseOptions } from './database';

// One read transaction. SQLite's page-by-page backup starts again whenever the server writes.
function copySqlite(file: string, target: string): void {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    connection.prepare('vacuum into ?').run(target);
  } finally {
    connection.close();
  }
}

function dumpPostgres(address: string, target: string): void {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const url = new URL(address);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  try {
    execFileSync('pg_dump', ['--format=custom', '--no-password', '--file', target, url.href], {
      env: { ...process.env, ...(password && { PGPASSWORD: password }) },
      stdio: 'pipe',
    });
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr?: Buffer };
    const missing = "pg_dump is not on the PATH. Install PostgreSQL's client programs.";
    throw new Error(code === 'ENOENT' ? missing : String(stderr).trim());
  }
}

/** Does not migrate, so that a newer version can take the backup before an upgrade. */
export function backup(file: string, options: DatabaseOptions): void {
  const source = existingSourceOf(options);
  const target = path.resolve(file);
  const folder = path.dirname(target);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`);

  // The copy gets its name only when it is whole, so an interrupted one cannot pass for a backup.
  const scratch = mkdtempSync(path.join(folder, '.unfinished-backup-'));
  const copy = path.join(scratch, 'copy');
  try {
    writeFileSync(copy, '', { mode: 0o600 });
    if ('file' in source) copySqlite(source.file, copy);
    else dumpPostgres(source.url, copy);
    renameSync(copy, target);
  } catch (error) {
    const cause = isDiskFull(error) ? new DiskFullError(error) : error;
    throw new Error(`Cannot back up ${describeSource(source)}`, { cause });
  } finally {
    rmSync(scratch, { recursive: true });
  }
  console.log(`Backed up ${describeSource(source)} to ${target}`);
}
