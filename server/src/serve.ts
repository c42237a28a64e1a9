import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppContext, closeContext } from './context.js';
import { runMaintenance } from './maintenance.js';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Enough for 25 MB at 250 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60 * 1000;
/** Longer than the usual 60 seconds of a load balancer, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Refuses new connections and lets requests in progress finish, for at most 25 seconds. */
async function closeServer(server: Server): Promise<void> {
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

/** Serves `app` and runs the hourly maintenance until SIGTERM or SIGINT. Resolves to the port once it listens. */
export async function serve(app: RequestListener, context: AppContext): Promise<number> {
  const { logger, settings } = context;
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(server.listen(settings.PORT), 'listening');

  let maintenance = Promise.resolve();
  function queueMaintenance(): void {
    maintenance = maintenance
      .then(() => runMaintenance(context))
      .catch((error: unknown) => logger.error({ err: error }, 'Maintenance failed'));
  }
  queueMaintenance();
  const maintenanceTimer = setInterval(queueMaintenance, MAINTENANCE_INTERVAL_MS);

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    // A terminal and the package manager can both deliver the same signal.
    if (!server.listening) return;
    logger.info({ signal }, 'Shutting down');
    clearInterval(maintenanceTimer);
    await Promise.all([closeServer(server), maintenance]);
    await closeContext(context);
  }
  process.on('SIGTERM', shutDown).on('SIGINT', shutDown);

  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Listening');
  return port;
}
