import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {StaffRole} from '@chartwren/domain';
import type {Express} from 'express';
import type {Pool} from 'pg';
import {FakeClock} from '../../../dev/fakes/FakeClock';
import {createApp} from '../../../server/src/app';
import {DiskFileStore} from '../../../server/src/attachments/DiskFileStore';
import {hashPassword} from '../../../server/src/auth/passwords';
import {createSession} from '../../../server/src/auth/sessions';
import {createUser} from '../../../server/src/auth/users';
import {createPool} from '../../../server/src/database/pool';
import {withTransaction} from '../../../server/src/database/transaction';
import type {ServerDependencies} from '../../../server/src/dependencies';
import {startHttpServer, type HttpServer} from '../../../server/src/httpServer';
import {createLogger} from '../../../server/src/logging';
import {insertClinic} from '../../../server/src/staff/clinics';
import {renewSyncGenerations} from '../../../server/src/sync/syncGeneration';
import {writeRows, type RowsToWrite} from '../../../server/src/sync/writeRows';
import {buildClinic, buildStaffMember} from '../../factories';
import {FakeMailer} from './FakeMailer';
import {
  generateCredentials,
  toTestMember,
  type TestAccount,
  type TestClinic,
  type TestMember,
} from './testAccounts';
import {TestClient} from './TestClient';
import {createTestDatabase, type TestDatabase} from './testDatabase';

const LOW_COST_SCRYPT = {N: 16, r: 1, p: 1};

export interface TestServerOptions
  extends Partial<Omit<ServerDependencies, 'pool'>> {
  clock?: FakeClock;
}

/** The real app on a loopback port, with its own database and attachment directory. */
export class TestServer {
  readonly clock: FakeClock;
  readonly mailer = new FakeMailer();
  url = '';
  attachmentDirectory = '';
  database!: TestDatabase;
  pool!: Pool;
  dependencies!: ServerDependencies;
  app!: Express;
  /** A client without a token. */
  client!: TestClient;
  private httpServer?: HttpServer;
  private readonly options: TestServerOptions;

  constructor(options: TestServerOptions = {}) {
    this.options = options;
    this.clock = options.clock ?? new FakeClock();
  }

  async start() {
    this.database = await createTestDatabase();
    this.attachmentDirectory = await mkdtemp(
      path.join(tmpdir(), 'chartwren-attachments-'),
    );
    this.pool = createPool(this.database.url);
    this.dependencies = {
      mailer: this.mailer,
      fileStore: new DiskFileStore(this.attachmentDirectory),
      logger: createLogger({write: () => {}}),
      ...this.options,
      clock: this.clock,
      pool: this.pool,
    };
    await this.listen(0);
  }

  /** Cuts every open request, then serves a new app on the same port. */
  async restart() {
    await this.httpServer!.stop(0);
    await this.listen(this.httpServer!.port);
  }

  async stop() {
    await this.httpServer?.stop(0);
    await this.pool?.end();
    await this.database?.drop();
    if (this.attachmentDirectory) {
      await rm(this.attachmentDirectory, {recursive: true, force: true});
    }
  }

  /** Creates a signed-in user without a membership. */
  async createAccount(displayName = 'Dr. Sam Okafor'): Promise<TestAccount> {
    const {email, password} = generateCredentials();
    const passwordHash = await hashPassword(password, LOW_COST_SCRYPT);
    const user = await createUser(
      this.pool,
      {email, displayName, passwordHash},
      this.clock.now(),
    );
    return this.addSession({
      userId: user.id,
      accountId: user.account_id,
      displayName,
      email,
      password,
    });
  }

  /** Returns `account` as signed in on one more phone, `ageMs` ago. */
  async addSession(
    account: Omit<TestAccount, 'tokens' | 'client'>,
    ageMs = 0,
  ): Promise<TestAccount> {
    const tokens = await createSession(
      this.pool,
      account.userId,
      this.clock.now() - ageMs,
    );
    const client = new TestClient(this.url, tokens.access_token);
    return {...account, tokens, client};
  }

  async addMember(
    clinicId: string,
    role: StaffRole = 'doctor',
    displayName?: string,
  ): Promise<TestMember> {
    const account = await this.createAccount(displayName);
    const member = buildStaffMember({
      user_id: account.userId,
      display_name: account.displayName,
      role,
    });
    const rows = await this.insertRows(clinicId, {staff_members: [member]});
    return toTestMember(account, rows.staff_members[0]);
  }

  async createClinic(
    overrides: {name?: string; timezone?: string} = {},
  ): Promise<TestClinic> {
    const {name, timezone} = buildClinic(overrides);
    const clinic = await insertClinic(
      this.pool,
      {name, timezone},
      this.clock.now(),
    );
    return {
      clinic,
      head: await this.addMember(clinic.id, 'head', 'Dr. Noor Haddad'),
    };
  }

  /** Inserts or replaces rows without validation, so that phones pull them. */
  insertRows<Rows extends RowsToWrite>(clinicId: string, rows: Rows) {
    return withTransaction(this.pool, client =>
      writeRows(client, clinicId, rows, this.clock.now()),
    );
  }

  /** Does what `npm run sync:reset` does, but ends no session. */
  async resetSync() {
    await renewSyncGenerations(this.pool);
  }

  private async listen(port: number) {
    this.app = createApp(this.dependencies);
    this.httpServer = await startHttpServer(this.app, {
      port,
      host: '127.0.0.1',
    });
    this.url = `http://127.0.0.1:${this.httpServer.port}`;
    this.client = new TestClient(this.url);
  }
}

export async function startTestServer(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = new TestServer(options);
  await server.start();
  return server;
}
