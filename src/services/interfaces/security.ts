export interface SecureStorageAdapter {
  /** Resolves null for a missing entry. Rejects if the storage is unreadable. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  /** The button that iOS offers after a failed biometric attempt. */
  passcodeLabel: string;
}

export interface DeviceAuthenticationAdapter {
  /** Returns false if the phone has neither biometrics nor a passcode. */
  isAvailable(): Promise<boolean>;
  /** Resolves false on cancellation. Rejects on lockout or interruption. */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
}

export type PermissionName = 'bluetooth' | 'camera';

export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type SettingsPage =
  | 'application'
  | 'bluetooth'
  | 'location'
  | 'security';

export interface PermissionsAdapter {
  /** Returns the status without showing a system prompt. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the system settings at `page`, or at the app's page on iOS. */
  openSettings(page: SettingsPage): Promise<void>;
}
