import { networkInterfaces } from 'node:os';

import { buildServer } from './build-server';
import { startDemoServer } from './demo-server';
import { runExpo } from './expo';

function addressOnTheNetwork(): string {
  const own = Object.values(networkInterfaces())
    .flat()
    .find((card) => card?.family === 'IPv4' && !card.internal);
  const address: string | undefined = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? own?.address;
  if (!address) throw new Error('This computer is on no network that a phone could share.');
  return address;
}

/** Opens the demo school to the local network, and starts Expo pointed at it. */
async function servePhone(): Promise<void> {
  const host = addressOnTheNetwork();
  await buildServer();
  const server = await startDemoServer({ args: ['--host', '0.0.0.0'] });
  const apiUrl = `http://${host}:${new URL(server.url).port}`;
  console.log(`${server.greeting.replace(server.url, apiUrl)}\n`);
  try {
    // Not offline: that leaves out the Expo user's name, which Expo Go on an iPhone checks.
    await runExpo(['start', ...process.argv.slice(2)], {
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    });
  } finally {
    await server.stop();
  }
}

servePhone().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
