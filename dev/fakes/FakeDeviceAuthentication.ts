import type {
  AuthenticationPrompt,
  DeviceAuthenticationAdapter,
} from '../../src/services/interfaces';

export const AUTHENTICATION_RESULTS = [
  'success',
  'cancelled',
  'lockout',
  'no_passcode',
] as const;

export type AuthenticationResult = (typeof AUTHENTICATION_RESULTS)[number];

export class FakeDeviceAuthentication implements DeviceAuthenticationAdapter {
  /** The result of every prompt until it is changed. */
  result: AuthenticationResult = 'success';
  readonly prompts: AuthenticationPrompt[] = [];

  async isAvailable(): Promise<boolean> {
    return this.result !== 'no_passcode';
  }

  async authenticate(prompt: AuthenticationPrompt): Promise<boolean> {
    this.prompts.push(prompt);
    if (this.result === 'lockout' || this.result === 'no_passcode') {
      throw new Error(`device authentication failed: ${this.result}`);
    }
    return this.result === 'success';
  }
}
