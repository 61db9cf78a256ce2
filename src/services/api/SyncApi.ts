import {
  SYNCED_TABLES,
  type PushReply,
  type PushRequest,
  type PushResult,
  type SyncQuery,
  type SyncReply,
} from '@chartwren/domain';
import type {ApiClient} from './ApiClient';
import {NetworkError} from './errors';

/** Some captive portals answer every request with JSON of their own. */
function assertValidReply(isValid: boolean): void {
  if (!isValid) {
    throw new NetworkError('invalid_reply');
  }
}

export class SyncApi {
  constructor(private readonly client: ApiClient) {}

  async fetchPage(query: SyncQuery): Promise<SyncReply> {
    const reply = await this.client.get<SyncReply>('/sync', query);
    assertValidReply(
      SYNCED_TABLES.every(table => Array.isArray(reply?.[table])),
    );
    return reply;
  }

  /** Returns the unchecked JSON text of an `ArrayChartsReply`. */
  fetchChartsText(
    patientIds: string[],
    syncGeneration: string | undefined,
  ): Promise<string> {
    return this.client.getText('/charts', {
      patient_ids: patientIds.join(','),
      sync_generation: syncGeneration,
      row_format: 'array',
    });
  }

  /** Returns one result per change, in request order. */
  async pushChanges(request: PushRequest): Promise<PushResult[]> {
    const reply = await this.client.post<PushReply>('/sync/push', request);
    assertValidReply(
      request.changes.every(
        ({id}, index) => reply?.results?.[index]?.id === id,
      ),
    );
    return reply.results;
  }
}
