import type {AxiosAdapter} from 'axios';

export type Unsubscribe = () => void;

export type CancelTimer = () => void;

export interface AppConfiguration {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface Clock {
  /** Returns wall-clock time in epoch milliseconds. The user can change it. */
  now(): number;
  /** Returns milliseconds that include device sleep. The user cannot change them. */
  getMonotonicTime(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export interface NetworkAdapter {
  /** Returns false only when the phone is known to have no connection. */
  isConnected(): Promise<boolean>;
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
  /** The transport of every API request. */
  httpAdapter: AxiosAdapter;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  getStatus(): AppStateStatus;
  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe;
}

export interface HapticsAdapter {
  triggerFeedback(type: 'success' | 'warning'): void;
}

export interface LocaleAdapter {
  /** Returns the member of `languages` that best matches the phone's settings. */
  findBestLanguage<Language extends string>(
    languages: readonly Language[],
  ): Language | undefined;
  /** Returns the layout direction that the app was started with. */
  isRightToLeft(): boolean;
  /** Sets the layout direction for the next app start. */
  setRightToLeft(isRightToLeft: boolean): void;
}

export interface SplashScreenAdapter {
  hide(): Promise<void>;
}
