import type {Timestamp} from '@chartwren/domain';
import type {Clock} from '../../interfaces';
import type {Database, SqlReader} from '../Database';
import {RowWriter} from '../RowWriter';
import {estimateServerTime, readCheckpoint} from '../syncCheckpoint';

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

  /** Returns the time that dates a record, even if the phone's clock is wrong. */
  protected async readCorrectedTime(reader: SqlReader): Promise<Timestamp> {
    const checkpoint = await readCheckpoint(reader);
    return estimateServerTime(checkpoint, this.context.clock.now());
  }
}
