import {runInThisContext} from 'node:vm';

/** Runs `callback` with `Date` using `timezone`, as on a phone set to it. */
export async function runInDeviceTimezone(
  timezone: string,
  callback: () => unknown,
) {
  // Jest gives a test a copy of process.env, and only the original affects Date.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const initialTimezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timezone;
  try {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timezone);
    await callback();
  } finally {
    environment.TZ = initialTimezone;
  }
}
