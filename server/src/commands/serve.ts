import {SECOND_MS} from '@chartwren/domain';
import type {Logger} from 'pino';
import {createApp} from '../app';
import {DiskFileStore} from '../attachments/DiskFileStore';
import {startCleanup} from '../auth/cleanup';
import {
  configurationSchema,
  readConfiguration,
  rethrowAsConfigurationError,
} from '../configuration';
import {migrateDatabase} from '../database/migrate';
import {createPool} from '../database/pool';
import {systemClock, type ServerDependencies} from '../dependencies';
import {startHttpServer} from '../httpServer';
import {createLogger} from '../logging';
import {createSmtpMailer} from '../mail/smtpMailer';
import {runCommand} from './runCommand';

/** Keeps a lost peer from holding a connection or a clinic's lock indefinitely. */
const DATABASE_TIMEOUTS = {
  query_timeout: 60 * SECOND_MS,
  idle_in_transaction_session_timeout: 30 * SECOND_MS,
};

async function openFileStore(directory: string): Promise<DiskFileStore> {
  const fileStore = new DiskFileStore(directory);
  await fileStore.prepareDirectory();
  await fileStore.deleteAbandonedFiles(systemClock.now());
  return fileStore;
}

/** Keeps listening, because npm repeats a Ctrl-C that the terminal also sends. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Replaces Node's crash report, which prints the error's message and fields. */
function logUncaughtErrors(logger: Logger): void {
  process.on('uncaughtException', err => {
    logger.fatal({err}, 'server crashed');
    process.exit(1);
  });
}

async function serveApi(): Promise<void> {
  const configuration = readConfiguration(configurationSchema);
  const logger = createLogger();
  logUncaughtErrors(logger);
  const fileStore = await openFileStore(
    configuration.ATTACHMENT_DIRECTORY,
  ).catch(rethrowAsConfigurationError('ATTACHMENT_DIRECTORY'));
  const migrations = await migrateDatabase(configuration.DATABASE_URL).catch(
    rethrowAsConfigurationError('DATABASE_URL'),
  );
  logger.info({migrations}, 'migrations applied');

  const dependencies: ServerDependencies = {
    pool: createPool(configuration.DATABASE_URL, logger, DATABASE_TIMEOUTS),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    fileStore,
    clock: systemClock,
    logger,
    trustProxy: configuration.TRUST_PROXY,
  };
  const server = await startHttpServer(createApp(dependencies), {
    port: configuration.PORT,
    host: configuration.HOST,
  }).catch(rethrowAsConfigurationError('HOST or PORT'));
  const stopCleanup = startCleanup(dependencies);
  const stopSignal = waitForStopSignal();
  logger.info({port: server.port}, 'server listening');

  logger.info({signal: await stopSignal}, 'server stopping');
  await server.stop();
  await stopCleanup();
  await dependencies.pool.end();
  logger.info('server stopped');
}

runCommand(serveApi);
