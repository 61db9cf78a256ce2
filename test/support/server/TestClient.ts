import type {
  ChartsReply,
  HistoryQuery,
  HistoryReply,
  PushResult,
  SyncQuery,
  SyncReply,
} from '@chartwren/domain';

type Query = Record<string, string | number | null | undefined>;

async function readReply(response: Response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    bytes,
    body: isJson ? JSON.parse(bytes.toString()) : undefined,
  };
}

export type TestReply = Awaited<ReturnType<typeof readReply>>;

function getSuccessBody({status, body}: TestReply) {
  if (status !== 200) {
    throw new Error(
      `expected status 200, received ${status} ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** An HTTP client for the API. The generic methods resolve for every status. */
export class TestClient {
  readonly url: string;
  accessToken?: string;

  constructor(url: string, accessToken?: string) {
    this.url = url;
    this.accessToken = accessToken;
  }

  async send(path: string, init: RequestInit = {}): Promise<TestReply> {
    const headers = new Headers(init.headers);
    if (this.accessToken) {
      headers.set('Authorization', `Bearer ${this.accessToken}`);
    }
    return readReply(await fetch(this.url + path, {...init, headers}));
  }

  sendJson(method: string, path: string, body?: unknown) {
    const headers = {'Content-Type': 'application/json'};
    return this.send(path, {method, headers, body: JSON.stringify(body)});
  }

  get(path: string, query: Query = {}) {
    const parameters = Object.entries(query)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
    return this.send(
      parameters.length > 0 ? `${path}?${parameters.join('&')}` : path,
    );
  }

  post(path: string, body?: unknown) {
    return this.sendJson('POST', path, body);
  }

  patch(path: string, body?: unknown) {
    return this.sendJson('PATCH', path, body);
  }

  uploadFile(attachmentId: string, bytes: Uint8Array) {
    const body = new FormData();
    body.append('attachment_id', attachmentId);
    body.append('file', new Blob([new Uint8Array(bytes)]), 'upload');
    return this.send('/attachments', {method: 'POST', body});
  }

  /** Replaces the access token, which expires when the clock advances 15 minutes. */
  async signIn({email, password}: {email: string; password: string}) {
    const reply = await this.post('/auth/login', {email, password});
    this.accessToken = getSuccessBody(reply).access_token;
  }

  async pushChanges(changes: object[]): Promise<PushResult[]> {
    return getSuccessBody(await this.post('/sync/push', {changes})).results;
  }

  async pushChange(change: object): Promise<PushResult> {
    return (await this.pushChanges([change]))[0];
  }

  async pullRows(query: SyncQuery = {}): Promise<SyncReply> {
    return getSuccessBody(await this.get('/sync', query));
  }

  async getCharts(patientIds: string[]): Promise<ChartsReply> {
    return getSuccessBody(
      await this.get('/charts', {patient_ids: patientIds.join(',')}),
    );
  }

  async getHistory(
    patientId: string,
    query: HistoryQuery = {},
  ): Promise<HistoryReply> {
    return getSuccessBody(
      await this.get(`/patients/${patientId}/history`, query),
    );
  }
}
