import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 20;
const GRACE_MS = 10_000;

/** Node drops idle connections only once. One that answers after that would hold the server open. */
export function closeConnectionsOnShutdown(app: FastifyInstance): void {
  const timers: NodeJS.Timeout[] = [];
  app.addHook('preClose', async () => {
    timers.push(
      setInterval(() => app.server.closeIdleConnections(), SWEEP_MS),
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS),
    );
  });
  app.addHook('onClose', async () => timers.forEach(clearTimeout));
}
