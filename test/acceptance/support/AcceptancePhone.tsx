import {render} from '@testing-library/react-native';
import {Profiler} from 'react';
import type {FakeServices} from '../../../dev/fakes';
import {App} from '../../../src/App';
import {AppRuntime} from '../../../src/services/account/AppRuntime';
import type {AppStateStatus} from '../../../src/services/interfaces';
import {RuntimePhone} from '../../support/phone/RuntimePhone';
import type {ActivityMonitor} from './ActivityMonitor';

/** A phone whose app runs either rendered or headless. Every method resolves when idle. */
export class AcceptancePhone extends RuntimePhone {
  private unmountApp?: () => void;

  constructor(
    services: FakeServices,
    private readonly monitor: ActivityMonitor,
  ) {
    super(services);
  }

  /** Starts the app without its screens. */
  async launchHeadless() {
    await this.closeApp();
    await this.startApp();
    await this.monitor.waitForIdle();
  }

  /** Cold-starts the whole App, closing it first if it runs. `screen` then shows it. */
  async launchApp() {
    await this.closeApp();
    this.services.locale.applyDirection();
    this.services.appState.setStatus('active');
    const startSpy = jest.spyOn(AppRuntime.prototype, 'start');
    this.unmountApp = render(
      <Profiler id="App" onRender={this.monitor.recordActivity}>
        <App services={this.services} />
      </Profiler>,
    ).unmount;
    [this.runtime] = startSpy.mock.contexts;
    const startup = startSpy.mock.results[0].value;
    startSpy.mockRestore();
    await startup;
    await this.monitor.waitForIdle();
  }

  async closeApp() {
    if (this.unmountApp) {
      this.unmountApp();
      this.unmountApp = undefined;
    } else {
      await this.runtime.stop();
    }
    await this.monitor.waitForIdle();
    this.services.clock.clearTimers();
  }

  /** Ends the process: nothing that runs on unmount reaches the database. */
  async killApp() {
    this.services.database.closeConnections();
    await this.closeApp();
  }

  async syncNow() {
    await this.account.sync.syncNow();
    await this.monitor.waitForIdle();
  }

  async setAirplaneMode(isOn: boolean) {
    this.services.network.setAirplaneMode(isOn);
    await this.monitor.waitForIdle();
  }

  async setAppState(status: AppStateStatus) {
    this.services.appState.setStatus(status);
    await this.monitor.waitForIdle();
  }
}
