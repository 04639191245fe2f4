import { buildApp } from '../app';
import type { GoogleSettings } from '../auth/google/client';

import { describeSource, sourceOf, withDatabase, type DatabaseOptions } from './database';
import { announceUntilStopped, WEB_ROOT } from './serving';

type ServeOptions = DatabaseOptions & {
  port: number;
  host: string;
  publicUrl?: string;
  trustProxy?: string[];
  googleClientId?: string;
};

function googleSettings({ googleClientId, publicUrl }: ServeOptions): GoogleSettings | undefined {
  const clientSecret = process.env.GOOGLE_CLIENT_SECRET;
  if (!googleClientId && !clientSecret) return undefined;
  if (googleClientId && clientSecret && publicUrl)
    return { clientId: googleClientId, clientSecret };
  throw new Error('Google sign-in needs GOOGLE_CLIENT_ID, GOOGLE_CLIENT_SECRET and PUBLIC_URL.');
}

export async function serve(options: ServeOptions): Promise<void> {
  const { port, host, publicUrl, trustProxy } = options;
  const google = googleSettings(options);

  await withDatabase(sourceOf(options), async (db) => {
    const schools = await db.reader.selectFrom('schools').select('id').execute();
    const app = await buildApp({
      db,
      google,
      publicUrl,
      trustProxy,
      webRoot: WEB_ROOT,
      logger: { level: 'warn', stream: process.stderr },
    });
    try {
      await announceUntilStopped(await app.listen({ port, host }), [
        `Database: ${describeSource(db.source)}`,
        `Schools enrolled: ${schools.length || 'none yet; add one with "school-diary enrol"'}`,
        `Google sign-in: ${google ? 'on' : 'off'}`,
      ]);
    } finally {
      await app.close();
    }
  });
}
