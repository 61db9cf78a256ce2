import {AccountApi} from './AccountApi';
import {ApiClient, type ApiCredentials} from './ApiClient';
import {HistoryApi} from './HistoryApi';
import type {HttpClient} from './HttpClient';
import {StaffApi} from './StaffApi';

export interface Api {
  client: ApiClient;
  account: AccountApi;
  staff: StaffApi;
  history: HistoryApi;
}

export function createApi(http: HttpClient, credentials: ApiCredentials): Api {
  const client = new ApiClient(http, credentials);
  return {
    client,
    account: new AccountApi(client),
    staff: new StaffApi(client),
    history: new HistoryApi(client),
  };
}
