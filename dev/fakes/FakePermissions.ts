import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '../../src/services/interfaces';

export class FakePermissions implements PermissionsAdapter {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'granted',
    camera: 'granted',
  };
  /** The user's answer to the system prompt, which shows only while `denied`. */
  promptResult: PermissionStatus = 'denied';
  readonly requests: PermissionName[] = [];
  readonly openedSettingsPages: string[] = [];

  async check(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requests.push(name);
    if (this.statuses[name] === 'denied') {
      this.statuses[name] = this.promptResult;
    }
    return this.statuses[name];
  }

  async openSettings(page: string): Promise<void> {
    this.openedSettingsPages.push(page);
  }
}
