import {randomUUID} from 'node:crypto';
import {
  MAX_PUSH_BODY_BYTES,
  type Clinic,
  type StaffRole,
} from '@chartwren/domain';
import express from 'express';
import {FakeClock} from '../../dev/fakes/FakeClock';
import {handleError} from '../../server/src/errors';
import {startHttpServer, type HttpServer} from '../../server/src/httpServer';
import {forbidCaching, rejectUnknownRoute} from '../../server/src/middleware';
import {buildClinic, buildStaffMember} from '../factories';
import {
  generateCredentials,
  toTestMember,
  type TestAccount,
  type TestClinic,
  type TestMember,
} from '../support/server/testAccounts';
import {TestClient} from '../support/server/TestClient';
import {createAccountRouter} from './accountRoutes';
import {createAttachmentRouter} from './attachmentRoutes';
import {createClinicRouter} from './clinicRoutes';
import {FakeClinic} from './FakeClinic';
import {FakeStore} from './FakeStore';
import {FaultInjector} from './FaultInjector';

/**
 * The API on a loopback port, with the production rules over in-memory storage.
 * It sends no e-mail, so tests create accounts and members with its methods.
 */
export class FakeServer {
  readonly clock: FakeClock;
  readonly faults = new FaultInjector();
  url = '';
  /** A client without a token. */
  client!: TestClient;
  private readonly store: FakeStore;
  private httpServer?: HttpServer;

  constructor(clock = new FakeClock()) {
    this.clock = clock;
    this.store = new FakeStore(clock);
  }

  async start() {
    const app = express().use(
      forbidCaching,
      this.faults.handleRequest,
      express.json({limit: MAX_PUSH_BODY_BYTES}),
      createAccountRouter(this.store),
      createClinicRouter(this.store),
      createAttachmentRouter(this.store),
      rejectUnknownRoute,
      handleError,
    );
    this.httpServer = await startHttpServer(app, {port: 0, host: '127.0.0.1'});
    this.url = `http://127.0.0.1:${this.httpServer.port}`;
    this.client = new TestClient(this.url);
  }

  async stop() {
    await this.httpServer?.stop(0);
  }

  /** Creates a signed-in user without a membership. */
  async createAccount(displayName = 'Dr. Sam Okafor'): Promise<TestAccount> {
    const user = this.store.accounts.createUser({
      ...generateCredentials(),
      displayName,
    });
    const tokens = this.store.accounts.logIn(user);
    return {
      ...user,
      tokens,
      client: new TestClient(this.url, tokens.access_token),
    };
  }

  async addMember(
    clinicId: string,
    role: StaffRole = 'doctor',
    displayName?: string,
  ): Promise<TestMember> {
    const account = await this.createAccount(displayName);
    const member = buildStaffMember({
      clinic_id: clinicId,
      user_id: account.userId,
      display_name: account.displayName,
      role,
    });
    return toTestMember(
      account,
      this.store.clinics.get(clinicId)!.writeMember(member),
    );
  }

  async createClinic(
    overrides: Partial<Pick<Clinic, 'name' | 'timezone'>> = {},
  ): Promise<TestClinic> {
    const id = randomUUID();
    const clinic = new FakeClinic(buildClinic({...overrides, id}), this.clock);
    this.store.clinics.set(id, clinic);
    return {
      clinic: clinic.row,
      head: await this.addMember(id, 'head', 'Dr. Noor Haddad'),
    };
  }

  /** Does what `npm run sync:reset` does. */
  async resetSync() {
    this.store.clinics.forEach(clinic => clinic.renewSyncGeneration());
  }
}
