import {SYNCED_TABLES, type SyncReply} from '@chartwren/domain';
import type {FakeServer} from '../fakeServer';
import type {TestServer} from '../support/server';

export type ContractServer = TestServer | FakeServer;

export function listRowIds(reply: SyncReply): string[] {
  return SYNCED_TABLES.flatMap(table => reply[table].map(row => row.id));
}
