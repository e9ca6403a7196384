import { FAKE_TRANSLATIONS_PORT } from '../ports';
import { startFakeTranslationsServer } from './fake-translations-server';

startFakeTranslationsServer({ port: FAKE_TRANSLATIONS_PORT })
  .then(({ baseUrl }) => console.log(`Fake translations server listening at ${baseUrl}`))
  .catch((error: unknown) => {
    console.error(`The fake translations server failed to start on port ${FAKE_TRANSLATIONS_PORT}:`, error);
    process.exitCode = 1;
  });
