import {clock} from './clock';

jest.mock('./specs/NativeUptime', () => ({
  NativeUptime: {getUptimeMs: () => 86_400_000},
}));

it('takes monotonic time from the uptime that includes device sleep', () => {
  expect(clock.getMonotonicTime()).toBe(86_400_000);
});
