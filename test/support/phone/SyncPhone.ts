import type {Clinic, TokenPair} from '@chartwren/domain';
import type {FakeServices} from '../../../dev/fakes';
import {ApiClient} from '../../../src/services/api/ApiClient';
import {HttpClient} from '../../../src/services/api/HttpClient';
import {FileService} from '../../../src/services/files/FileService';
import type {PickedFile} from '../../../src/services/interfaces';
import {SyncService} from '../../../src/services/sync/SyncService';
import type {TestMember} from '../server';
import {TestStore} from './TestStore';

/** A phone without screens: the real repositories, API client, sync and file services. */
export class SyncPhone extends TestStore {
  sync!: SyncService;
  /** A sync starts no transfer here, so that a test orders every request. */
  files!: FileService;
  /** The tokens that the next `start` uses. */
  tokens: TokenPair;
  isRunning = false;
  private controller = new AbortController();

  constructor(
    readonly services: FakeServices,
    private readonly clinic: Clinic,
    readonly member: TestMember,
  ) {
    super(services.clock, clinic.id, member.staffId);
    this.tokens = member.tokens;
  }

  get requestLog() {
    return this.services.network.requestLog;
  }

  /** Starts the app, and waits until its first sync has ended. */
  async start() {
    const {services, clinicId, staffId} = this;
    this.controller = new AbortController();
    const {signal} = this.controller;
    await this.openDatabase(services.database);
    if (!(await this.findRow('clinics', clinicId))) {
      await this.repositories.clinic.storeClinic(this.clinic);
    }
    const client = new ApiClient(new HttpClient(services, signal), {
      tokens: this.tokens,
      saveTokens: async tokens => {
        this.tokens = tokens;
      },
      onSessionEnd: () => this.kill(),
    });
    const sync = new SyncService({
      client,
      database: this.database,
      services,
      clinicId,
      staffId,
      signal,
      onStateChange: () => {},
    });
    this.sync = sync;
    const {database, repositories} = this;
    this.files = new FileService({
      client,
      database,
      services,
      clinicId,
      attachments: repositories.attachments,
    });
    this.isRunning = true;
    await this.files.start();
    await sync.start();
    await sync.syncNow();
  }

  /** Ends the app as the system does: an open transaction rolls back. */
  kill() {
    this.isRunning = false;
    this.controller.abort();
    this.services.database.closeConnections();
  }

  async restart() {
    this.kill();
    await this.start();
  }

  /** Syncs and then transfers files, as the app does. */
  async syncWithFiles() {
    await this.sync.syncNow();
    await this.files.transferFiles();
  }

  /** Attaches `bytes` as if a picker had returned them. */
  async attachFile(
    visitId: string,
    bytes: Uint8Array,
    metadata?: Partial<PickedFile>,
  ) {
    const path = await this.services.files.system.createFile('picked', bytes);
    const file = {
      path,
      name: 'report.pdf',
      mime: 'application/pdf',
      ...metadata,
    };
    return this.files.attachFile(visitId, file, 'Document');
  }

  goOffline() {
    this.services.network.setAirplaneMode(true);
  }

  /** Reconnects, and waits for the sync that this starts. */
  goOnline() {
    this.services.network.setAirplaneMode(false);
    return this.sync.syncNow();
  }
}
