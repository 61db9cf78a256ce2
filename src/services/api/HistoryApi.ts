import type {HistoryQuery, HistoryReply} from '@chartwren/domain';
import type {ApiClient} from './ApiClient';

export class HistoryApi {
  constructor(private readonly client: ApiClient) {}

  fetchPage(patientId: string, query?: HistoryQuery): Promise<HistoryReply> {
    return this.client.get(`/patients/${patientId}/history`, query);
  }
}
