import type {Timestamp} from '@chartwren/domain';
import type {Clock} from '../../interfaces';
import type {Database, SqlReader} from '../Database';
import {RowWriter} from '../RowWriter';
import {readServerTime} from '../syncCheckpoint';

export interface RepositoryContext {
  database: Database;
  clock: Clock;
  clinicId: string;
  /** The signed-in member. */
  staffId: string;
}

export abstract class Repository {
  protected readonly database: Database;
  protected readonly writer: RowWriter;

  constructor(protected readonly context: RepositoryContext) {
    this.database = context.database;
    this.writer = new RowWriter(context);
  }

  protected readServerTime(reader: SqlReader): Promise<Timestamp> {
    return readServerTime(reader, this.context.clock);
  }
}
