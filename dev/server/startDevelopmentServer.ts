import type {AddressInfo} from 'node:net';
import {createApp} from '../../server/src/app';
import {DiskFileStore} from '../../server/src/attachments/DiskFileStore';
import {rethrowAsConfigurationError} from '../../server/src/configuration';
import {migrateDatabase} from '../../server/src/database/migrate';
import {createPool} from '../../server/src/database/pool';
import {
  systemClock,
  type ServerDependencies,
} from '../../server/src/dependencies';
import {startHttpServer} from '../../server/src/httpServer';
import {createLogger} from '../../server/src/logging';
import {ensureDatabase} from '../database/administration';
import {seedDatabase} from '../seed/seedDatabase';
import type {DevelopmentConfiguration} from './configuration';
import {consoleMailer} from './consoleMailer';
import {getAttachmentDirectory} from './paths';
import {buildPreviewBundles, startMetro} from './startMetro';

export interface DevelopmentUrls {
  apiUrl: string;
  metroUrl: string;
}

async function createDependencies(
  databaseName: string,
  clockOffsetMs: number,
): Promise<ServerDependencies> {
  const databaseUrl = await ensureDatabase(databaseName);
  await migrateDatabase(databaseUrl);
  const logger = createLogger();
  logger.level = 'warn';
  return {
    pool: createPool(databaseUrl, logger),
    mailer: consoleMailer,
    fileStore: new DiskFileStore(getAttachmentDirectory(databaseName)),
    clock: {now: () => systemClock.now() + clockOffsetMs},
    logger,
  };
}

/** Prepares the database, then serves the API, Metro and the preview from this process. */
export async function startDevelopmentServer(
  configuration: DevelopmentConfiguration,
): Promise<DevelopmentUrls> {
  const host = configuration.DEV_HOST;
  const dependencies = await createDependencies(
    configuration.DEV_DATABASE_NAME,
    configuration.DEV_CLOCK_OFFSET_MS,
  );
  await seedDatabase(dependencies, configuration.DEV_CLINIC_TIMEZONE);

  const api = createApp(dependencies);
  const apiServer = await startHttpServer(api, {
    host,
    port: configuration.DEV_API_PORT,
  }).catch(rethrowAsConfigurationError('DEV_HOST or DEV_API_PORT'));
  const metro = await startMetro(api, host, configuration.DEV_METRO_PORT).catch(
    rethrowAsConfigurationError('DEV_METRO_PORT'),
  );
  const metroUrl = `http://${host}:${(metro.address() as AddressInfo).port}`;
  console.log('Building the preview. The first build takes a minute or two.');
  await buildPreviewBundles(metroUrl);
  return {apiUrl: `http://${host}:${apiServer.port}`, metroUrl};
}
