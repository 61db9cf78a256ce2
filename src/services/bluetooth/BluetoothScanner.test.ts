import {createFakeServices, flushPromises} from '../../../dev/fakes';
import {BluetoothScanner, SCAN_RETRY_MS} from './BluetoothScanner';

let services;
let status;

async function startScanner() {
  const scanner = new BluetoothScanner(services, {
    onStatusChange: newStatus => (status = newStatus),
    onAdvertisement: jest.fn(),
  });
  scanner.start();
  await services.clock.advance(0);
  return scanner;
}

beforeEach(() => {
  services = createFakeServices();
  status = 'idle';
});

it.each([
  ['PoweredOn', 'scanning'],
  ['PoweredOff', 'powered_off'],
  ['Unauthorized', 'permission_denied'],
  ['Unsupported', 'unsupported'],
])('reports the radio state %s as %s', async (state, expected) => {
  services.bluetooth.setState(state);

  await startScanner();

  expect(status).toBe(expected);
});

it('reports Bluetooth as off when iOS calls the permission unavailable', async () => {
  services.permissions.statuses.bluetooth = 'unavailable';
  services.bluetooth.setState('PoweredOff');

  await startScanner();

  expect(status).toBe('powered_off');
});

it('scans once Bluetooth is turned on', async () => {
  services.bluetooth.setState('PoweredOff');
  await startScanner();

  services.bluetooth.setState('PoweredOn');

  expect(services.bluetooth.activeScanCount).toBe(1);
});

it('scans on return from granting the permission in the system settings', async () => {
  services.permissions.statuses.bluetooth = 'blocked';
  await startScanner();

  services.appState.setStatus('background');
  services.permissions.statuses.bluetooth = 'granted';
  services.appState.setStatus('active');
  await flushPromises();

  expect(status).toBe('scanning');
});

it('does not scan in the background', async () => {
  await startScanner();

  services.appState.setStatus('background');

  expect(services.bluetooth.activeScanCount).toBe(0);
});

it('does not scan after it is stopped', async () => {
  const scanner = await startScanner();

  scanner.stop();
  services.bluetooth.setState('PoweredOn');

  expect(services.bluetooth.activeScanCount).toBe(0);
});

it('retries a failed scan', async () => {
  services.bluetooth.scanFailure = 'location_disabled';
  await startScanner();
  expect(status).toBe('location_disabled');

  services.bluetooth.scanFailure = null;
  await services.clock.advance(SCAN_RETRY_MS);

  expect(status).toBe('scanning');
});
