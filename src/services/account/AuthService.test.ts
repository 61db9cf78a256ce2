import {DAY_MS, HOUR_MS} from '@chartwren/domain';
import {createNetworkError} from '../../../dev/fakes';
import {
  listStoredItems,
  setUpAccountTests,
} from '../../../test/support/phone/setUpAccountTests';
import type {TestAccount} from '../../../test/support/server';

const {server, startPhone, startDoctorPhone} = setUpAccountTests();

async function countServerPatients(member: TestAccount) {
  await member.client.signIn(member);
  return (await member.client.pullRows()).patients.length;
}

/** Returns a phone on Sign-in whose expired account has one pending change. */
async function startExpiredPhone() {
  const context = await startDoctorPhone();
  await context.phone.createPatient();
  await server.clock.advance(31 * DAY_MS);
  await context.phone.syncUntil('signed_out');
  await context.head.client.signIn(context.head);
  return context;
}

describe('an account without a membership', () => {
  it('stores nothing on the phone', async () => {
    const phone = await startPhone(await server.createAccount());

    expect(phone.state.session.status).toBe('no_access');
    expect(listStoredItems(phone.services)).toEqual([]);
  });

  it('opens once the head has added it', async () => {
    const {clinic, head} = await server.createClinic();
    const account = await server.createAccount();
    const phone = await startPhone(account);
    await head.client.post('/staff', {
      role: 'doctor',
      account_id: account.accountId,
    });

    await phone.runtime.auth.checkMembership();

    expect(phone.account.clinicId).toBe(clinic.id);
  });
});

describe('an access token that expired overnight', () => {
  async function restartOffline() {
    const context = await startDoctorPhone();
    context.services.network.setAirplaneMode(true);
    await context.phone.createPatient();
    await context.phone.createPatient();
    await server.clock.advance(12 * HOUR_MS);
    await context.phone.restartApp();
    return context;
  }

  it('does not prevent an offline start with the pending changes', async () => {
    const {phone} = await restartOffline();

    expect(phone.state).toMatchObject({
      session: {status: 'ready'},
      sync: {pendingCount: 2},
    });
  });

  it('is refreshed once on reconnect, before the upload', async () => {
    const {phone, services, doctor} = await restartOffline();

    services.network.setAirplaneMode(false);
    await phone.waitForState(() => phone.state.sync.pendingCount === 0);

    const refreshes = services.network.requestLog.filter(
      request => request === 'POST /auth/refresh',
    );
    expect(refreshes).toHaveLength(1);
    expect(await countServerPatients(doctor)).toBe(2);
  });
});

describe('token refresh', () => {
  it('keeps the user signed in when its reply is lost', async () => {
    const {phone, services} = await startDoctorPhone();
    await server.clock.advance(HOUR_MS);
    const removeInterceptor = services.network.addInterceptor(
      async (request, send) => {
        const response = await send();
        return request.url === '/auth/refresh'
          ? Promise.reject(createNetworkError(request))
          : response;
      },
    );
    await phone.account.sync.syncNow();
    expect(phone.state.sync.failure).toBe('unreachable');
    removeInterceptor();

    await phone.account.sync.syncNow();

    expect(phone.state).toMatchObject({
      session: {status: 'ready'},
      sync: {failure: null},
    });
  });

  it('stores the new tokens for the next start', async () => {
    const {phone} = await startDoctorPhone();
    await server.clock.advance(HOUR_MS);
    await phone.account.sync.syncNow();
    await server.clock.advance(HOUR_MS);

    await phone.restartApp();

    expect(await phone.runtime.auth.checkMembership()).toBe(true);
  });
});

describe('an expired sign-in', () => {
  it('returns to Sign-in with the reason and the address', async () => {
    const {phone, doctor} = await startExpiredPhone();

    expect(phone.state.session).toEqual({
      status: 'signed_out',
      notice: 'expired',
      email: doctor.email,
    });
  });

  it('does not open its data after an offline restart', async () => {
    const {phone, services} = await startExpiredPhone();
    services.network.setAirplaneMode(true);

    await phone.restartApp();

    expect(phone.state.session.status).toBe('signed_out');
    expect(phone.account).toBeNull();
  });

  it('uploads its pending change after the next sign-in', async () => {
    const {phone, doctor} = await startExpiredPhone();
    await phone.restartApp();

    await phone.signIn(doctor);

    expect(await countServerPatients(doctor)).toBe(1);
  });

  it('keeps its pending change from another account on the phone', async () => {
    const {phone, head} = await startExpiredPhone();

    await phone.signIn(head);

    expect(await phone.listPatientNames()).toEqual([]);
    expect(await countServerPatients(head)).toBe(0);
  });

  it("survives another account's sign-out", async () => {
    const {phone, head, doctor} = await startExpiredPhone();
    await phone.signIn(head);
    await phone.runtime.auth.signOut();

    await phone.signIn(doctor);

    expect(await countServerPatients(doctor)).toBe(1);
  });

  it('is not erased while its member is active', async () => {
    const {phone, services} = await startExpiredPhone();

    await phone.runtime.auth.checkEndedSessions();

    expect(services.database.files.size).toBe(1);
  });

  it('is erased when its member is revoked later', async () => {
    const {phone, services, revokeDoctor} = await startExpiredPhone();
    await revokeDoctor();

    await phone.runtime.auth.checkEndedSessions();

    expect(listStoredItems(services)).toEqual([]);
  });

  it('is erased when the next sign-in shows a revoked membership', async () => {
    const {phone, services, doctor, revokeDoctor} = await startExpiredPhone();
    await revokeDoctor();

    await phone.signIn(doctor);

    expect(phone.state.session.status).toBe('no_access');
    expect(listStoredItems(services)).toEqual([]);
  });

  it('is erased when the next sign-in shows another clinic', async () => {
    const {phone, doctor, revokeDoctor} = await startExpiredPhone();
    await revokeDoctor();
    const {clinic, head} = await server.createClinic();
    await head.client.post('/staff', {
      role: 'doctor',
      account_id: doctor.accountId,
    });

    await phone.signIn(doctor);

    expect(phone.account.clinicId).toBe(clinic.id);
    expect(await phone.listPatientNames()).toEqual([]);
  });
});
