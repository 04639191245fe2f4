import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Client } from 'pg';

const CLI = fileURLToPath(new URL('../../../dist/server/cli.mjs', import.meta.url));

export type Outcome = { code: number | null; stdout: string; stderr: string };
export type Running = {
  pid: number;
  ended: Promise<Outcome>;
  /** Resolves once the command has printed a match, and rejects if it ends first. */
  printed(pattern: RegExp): Promise<RegExpExecArray>;
  stop(signal?: NodeJS.Signals): Promise<Outcome>;
};
export type Server = Running & { url: string };

async function administer(postgresUrl: string, statement: string): Promise<void> {
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The built command with a folder and a database of its own, as an operator would have it. */
export class Installation {
  readonly folder = mkdtempSync(path.join(tmpdir(), 'school-diary-'));
  database = path.join(this.folder, 'school-diary.db');
  private readonly running: Running[] = [];
  private dropDatabase = async (): Promise<void> => undefined;

  /** On SQLite, or in a new database of the PostgreSQL server at that address. */
  static async create(postgresUrl?: string): Promise<Installation> {
    const installation = new Installation();
    if (postgresUrl) {
      const name = `diary_${randomUUID().replaceAll('-', '')}`;
      await administer(postgresUrl, `create database ${name}`);
      installation.database = Object.assign(new URL(postgresUrl), { pathname: name }).href;
      installation.dropDatabase = () =>
        administer(postgresUrl, `drop database ${name} with (force)`);
    }
    return installation;
  }

  write(name: string, content: string | Uint8Array): string {
    writeFileSync(path.join(this.folder, name), content);
    return name;
  }

  start(args: string[]): Running {
    const child = spawn(process.execPath, [CLI, ...args], {
      cwd: this.folder,
      // Only PATH is handed down, so that a developer's own settings cannot reach a real database.
      env: { PATH: process.env.PATH, NODE_ENV: 'production', DATABASE_URL: this.database },
    });
    const output = { stdout: '', stderr: '' };
    for (const name of ['stdout', 'stderr'] as const) {
      child[name].setEncoding('utf8').on('data', (text: string) => {
        output[name] += text;
        child.emit('output');
      });
    }
    const ended = once(child, 'close').then(([code]): Outcome => ({ code, ...output }));
    const running: Running = {
      pid: child.pid ?? 0,
      ended,
      printed: (pattern) =>
        new Promise((resolve, reject) => {
          const look = (): void => {
            const match = pattern.exec(output.stdout + output.stderr);
            if (match) resolve(match);
          };
          child.on('output', look);
          look();
          void ended.then(() => reject(new Error(`${args[0]} ended:\n${output.stderr}`)));
        }),
      stop: (signal = 'SIGTERM') => {
        child.kill(signal);
        return ended;
      },
    };
    this.running.push(running);
    return running;
  }

  run(...args: string[]): Promise<Outcome> {
    return this.start(args).ended;
  }

  /** Gives what the command printed, and throws if it failed. */
  async succeed(...args: string[]): Promise<string> {
    const { code, stdout, stderr } = await this.run(...args);
    if (code !== 0) throw new Error(`${args[0]} failed:\n${stderr}`);
    return stdout.trim();
  }

  async listen(command: 'serve' | 'demo', ...args: string[]): Promise<Server> {
    const running = this.start([command, '--port', '0', ...args]);
    const [, url = ''] = await running.printed(/^School Diary is at (\S+)\n/m);
    return { ...running, url };
  }

  async remove(): Promise<void> {
    await Promise.all(this.running.map((running) => running.stop('SIGKILL')));
    await this.dropDatabase();
    rmSync(this.folder, { recursive: true });
  }
}
