import {FakeServer} from '../fakeServer';
import {setUpServer, TestServer} from '../support/server';
import {defineAccessTests} from './access';
import {defineAttachmentTests} from './attachments';
import {defineChartTests} from './charts';
import {defineHistoryTests} from './history';
import {defineInvalidInputTests} from './invalidInput';
import {defineIsolationTests} from './isolation';
import {defineOtherClientTests} from './otherClients';
import {definePullTests} from './pull';
import {definePushTests} from './push';
import {defineRestoreTests} from './restore';
import {defineWindowTests} from './window';

describe.each([
  ['real server', new TestServer()],
  ['fake server', new FakeServer()],
])('%s', (_name, server) => {
  setUpServer(server);

  describe('access', () => defineAccessTests(server));
  describe('pull', () => definePullTests(server));
  describe('date window', () => defineWindowTests(server));
  describe('push', () => definePushTests(server));
  describe('charts', () => defineChartTests(server));
  describe('attachments', () => defineAttachmentTests(server));
  describe('history', () => defineHistoryTests(server));
  describe('other clients', () => defineOtherClientTests(server));
  describe('invalid input', () => defineInvalidInputTests(server));
  describe('another clinic', () => defineIsolationTests(server));
  describe('after a restore', () => defineRestoreTests(server));
});
