import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {FileStore} from './attachments/FileStore';
import type {Mailer} from './mail/Mailer';

export interface Clock {
  /** Returns wall-clock time in epoch milliseconds. */
  now(): number;
}

export const systemClock: Clock = {now: () => Date.now()};

export interface ServerDependencies {
  pool: Pool;
  mailer: Mailer;
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  /** Express's `trust proxy` setting: a hop count, or addresses and subnets. */
  trustProxy?: number | string;
}
