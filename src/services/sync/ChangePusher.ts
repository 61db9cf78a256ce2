import type {Change, PushResult} from '@chartwren/domain';
import {
  readNextBatch,
  recordFailedAttempt,
  rejectChange,
} from '../database/queue/changeQueue';
import {readCheckpoint} from '../database/syncCheckpoint';
import {AdaptiveBatchSize} from './AdaptiveBatchSize';
import {storePushResults} from './storePushResults';
import type {SyncContext} from './syncContext';
import {isFailedRequest, isRefusedRequest, toSyncFailure} from './syncErrors';

/** Far enough below MAX_PUSH_BODY_BYTES that the largest change fits on top. */
const MAX_BATCH_BYTES = 384 * 1024;

/** Sends the queue to the server in order. */
export class ChangePusher {
  private readonly batchBytes: AdaptiveBatchSize;

  constructor(private readonly context: SyncContext) {
    this.batchBytes = new AdaptiveBatchSize(context.clock, MAX_BATCH_BYTES);
  }

  /** Resolves when only rejected changes remain. Rejects at a failed request. */
  async pushChanges(): Promise<void> {
    const {database} = this.context;
    let changes = await readNextBatch(database, this.batchBytes.value);
    while (changes.length > 0) {
      await this.pushBatch(changes);
      changes = await readNextBatch(database, this.batchBytes.value);
    }
  }

  private async pushBatch(changes: Change[]): Promise<void> {
    const {database} = this.context;
    try {
      const results = await this.sendBatch(changes);
      // Losing this commit equals losing the reply: the changes are sent again.
      await database.transaction(
        transaction => storePushResults(transaction, changes, results),
        {isDurable: false},
      );
    } catch (error) {
      if (isRefusedRequest(error)) {
        return this.isolateRefusedChanges(changes);
      }
      if (isFailedRequest(error)) {
        const changeIds = changes.map(change => change.id);
        await database.transaction(transaction =>
          recordFailedAttempt(transaction, changeIds, toSyncFailure(error)),
        );
      }
      throw error;
    }
  }

  private async sendBatch(changes: Change[]): Promise<PushResult[]> {
    const checkpoint = await readCheckpoint(this.context.database);
    return this.batchBytes.measureRequest(() =>
      this.context.api.pushChanges({
        changes,
        sync_generation: checkpoint.sync_generation ?? undefined,
      }),
    );
  }

  /** Sends a refused batch's changes singly, and rejects one refused alone. */
  private async isolateRefusedChanges(changes: Change[]): Promise<void> {
    if (changes.length === 1) {
      return this.context.database.transaction(transaction =>
        rejectChange(transaction, changes[0].id, 'request_refused'),
      );
    }
    for (const change of changes) {
      await this.pushBatch([change]);
    }
  }
}
