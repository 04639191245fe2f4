import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** `greeting` is what it printed: its address and accounts. */
export type DemoServer = { url: string; greeting: string; stop: () => Promise<void> };

type Options = { records?: object[]; now?: string; args?: string[] };

/** Starts the built `school-diary demo` on a free port. With no records it serves the demo school. */
export async function startDemoServer({
  records = [],
  now,
  args = [],
}: Options = {}): Promise<DemoServer> {
  const folder = await mkdtemp(path.join(tmpdir(), 'school-diary-'));
  const command = [
    'dist/server/cli.mjs',
    'demo',
    '--port',
    '0',
    ...(now ? ['--now', now] : []),
    ...args,
  ];
  for (const [index, document] of records.entries()) {
    const file = path.join(folder, `${index}.json`);
    await writeFile(file, JSON.stringify(document));
    command.push('--records', file);
  }

  const server = spawn(process.execPath, command, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  const kill = (): void => void server.kill();
  process.once('exit', kill);
  const greeting = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (output: Buffer) => resolve(String(output)));
    void exited.then(() => reject(new Error('The demo server did not start.')));
  }).finally(() => rm(folder, { recursive: true }));

  const stop = async (): Promise<void> => {
    process.off('exit', kill);
    kill();
    await exited;
  };
  return { url: /http\S+/.exec(greeting)?.[0] ?? '', greeting, stop };
}
