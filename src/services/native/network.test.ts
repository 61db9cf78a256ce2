import NetInfo from '@react-native-community/netinfo';
import {FakeAppState} from '../../../dev/fakes/FakeAppState';
import {createNetworkAdapter} from './network';

jest.mock('axios', () => ({getAdapter: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

let appState;
let network;

beforeEach(() => {
  jest.clearAllMocks();
  appState = new FakeAppState();
  network = createNetworkAdapter(appState);
});

it('turns off the reachability requests', () => {
  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', async (isConnected, expected) => {
  NetInfo.refresh.mockResolvedValue({isConnected, isInternetReachable: false});

  expect(await network.isConnected()).toBe(expected);
});

it('reports only changes of connectivity', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [true, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reads the state again on return to the foreground', () => {
  appState.setStatus('background');
  appState.setStatus('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
