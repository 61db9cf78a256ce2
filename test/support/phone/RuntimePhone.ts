import {type LoginRequest} from '@chartwren/domain';
import type {FakeServices} from '../../../dev/fakes';
import {AppRuntime} from '../../../src/services/account/AppRuntime';
import type {AppServices} from '../../../src/services/interfaces';
import type {SessionState} from '../../../src/shared/redux/sessionSlice';
import {buildPatientDetails} from '../../factories';

/** One phone that runs the app without its screens. */
export class RuntimePhone<Services extends AppServices = FakeServices> {
  runtime: AppRuntime;

  constructor(readonly services: Services) {
    this.runtime = new AppRuntime(services);
  }

  get state() {
    return this.runtime.store.getState();
  }

  get account() {
    return this.runtime.sessions.getAccount()!;
  }

  /** Signs in, and waits for the first sync if the account opens. */
  async signIn({email, password}: LoginRequest) {
    await this.runtime.auth.signIn({email, password});
    await this.runtime.sessions.getAccount()?.sync.syncNow();
  }

  async restartApp() {
    await this.runtime.stop();
    await this.startApp();
  }

  async startApp() {
    this.runtime = new AppRuntime(this.services);
    await this.runtime.start();
  }

  /** Creates a patient. It stays pending until a sync, which needs the clock to move. */
  createPatient(fullName = 'Maeve Lindqvist') {
    return this.account.repositories.patients.create(
      buildPatientDetails({full_name: fullName}),
    );
  }

  async listPatientNames() {
    const rows = await this.account.database.query(
      'SELECT full_name FROM patients',
    );
    return rows.map(row => row.full_name);
  }

  /** Syncs, and waits for the session state that the server's reply leads to. */
  async syncUntil(status: SessionState['status']) {
    await this.account.sync.syncNow();
    await this.waitForState(() => this.state.session.status === status);
  }

  waitForState(isExpected: () => boolean) {
    return new Promise<void>(resolve => {
      const checkState = () => isExpected() && resolve();
      this.runtime.store.subscribe(checkState);
      checkState();
    });
  }
}
