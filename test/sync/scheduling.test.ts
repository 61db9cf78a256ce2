import {flushPromises} from '../../dev/fakes';
import {SyncEngine} from '../../src/services/sync/SyncEngine';
import {
  SYNC_AFTER_WRITE_MS,
  SYNC_INTERVAL_MS,
} from '../../src/services/sync/SyncScheduler';
import {buildPatient} from '../factories';
import {
  interceptNextRequest,
  respondWithApiError,
} from '../support/phone/networkFaults';
import {setUpSyncTests} from '../support/phone/setUpSyncTests';
import type {SyncPhone} from '../support/phone/SyncPhone';

const {startPhone} = setUpSyncTests();

let phone: SyncPhone;

beforeEach(async () => {
  phone = await startPhone();
});
afterEach(() => jest.restoreAllMocks());

const spyOnSync = () =>
  jest.spyOn(SyncEngine.prototype, 'runSync').mockResolvedValue();

describe('sync scheduling', () => {
  it('syncs every 60 seconds', async () => {
    const runSync = spyOnSync();

    await phone.clock.advance(3 * SYNC_INTERVAL_MS);

    expect(runSync).toHaveBeenCalledTimes(3);
  });

  it('syncs once, a second after consecutive writes', async () => {
    const runSync = spyOnSync();
    await phone.insertRow('patients', buildPatient());
    await phone.insertRow('patients', buildPatient());

    await phone.clock.advance(SYNC_AFTER_WRITE_MS);

    expect(runSync).toHaveBeenCalledTimes(1);
  });

  it('syncs on return to the foreground', async () => {
    const runSync = spyOnSync();

    phone.services.appState.setStatus('background');
    phone.services.appState.setStatus('active');
    await flushPromises();

    expect(runSync).toHaveBeenCalledTimes(1);
  });

  it('syncs on reconnect and not while offline', async () => {
    const runSync = spyOnSync();
    phone.goOffline();
    await phone.clock.advance(3 * SYNC_INTERVAL_MS);

    phone.services.network.setAirplaneMode(false);
    await flushPromises();

    expect(runSync).toHaveBeenCalledTimes(1);
  });

  it('waits for the interval after a failed push', async () => {
    interceptNextRequest(phone, '/sync/push', request =>
      respondWithApiError(request, 503),
    );
    await phone.insertRow('patients', buildPatient());
    await flushPromises();
    await phone.sync.syncNow();
    const runSync = spyOnSync();

    await phone.clock.advance(SYNC_INTERVAL_MS - 1);

    expect(runSync).not.toHaveBeenCalled();
  });

  it('runs one more sync for all requests made during a sync', async () => {
    const laterSyncs: Promise<void>[] = [];
    interceptNextRequest(phone, '/sync', (_request, send) => {
      laterSyncs.push(phone.sync.syncNow(), phone.sync.syncNow());
      return send();
    });

    await phone.sync.syncNow();
    await Promise.all(laterSyncs);

    expect(phone.requestLog).toEqual(['GET /sync', 'GET /sync']);
  });

  it('leaves no timer after it is aborted', async () => {
    await phone.insertRow('patients', buildPatient());
    await flushPromises();

    phone.kill();

    expect(phone.clock.getTimerCount()).toBe(0);
  });
});
