import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer(): Promise<void> {
  const app = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ signal, err }) => {
    if (err) app.log.fatal({ err }, 'Shutting down after an unhandled error');
    else app.log.info({ signal }, 'Shutting down');
    await app.close();
  });
}

runServer().catch((error: Error) => {
  console.error(`The server failed to start: ${error.message}`);
  if (error.cause) console.error(error.cause);
  process.exitCode = 1;
});
