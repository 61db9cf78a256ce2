import {FakeAppState} from '../../../dev/fakes/FakeAppState';
import {FakeClock, flushPromises} from '../../../dev/fakes/FakeClock';
import {RequestAbortedError} from '../api/errors';

const REQUEST_ID = 7;
const mockListeners = {};
const mockNetworking = {
  addListener(eventName, listener) {
    mockListeners[eventName] = listener;
    return {remove() {}};
  },
  sendRequest: (...parameters) =>
    parameters.find(parameter => typeof parameter === 'function')(REQUEST_ID),
  abortRequest: jest.fn(),
};

jest.mock('@react-native-community/netinfo', () => ({configure() {}}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: mockNetworking,
}));

// axios looks for XMLHttpRequest while it loads, so React Native's is installed first.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
const {HttpClient} = require('../api/HttpClient');
const {createNetworkAdapter} = require('./network');

function sendRequest(signal = new AbortController().signal) {
  const services = {
    configuration: {apiUrl: 'https://clinic.example'},
    clock: new FakeClock(),
    network: createNetworkAdapter(new FakeAppState()),
  };
  return new HttpClient(services, signal).send({method: 'GET', path: '/me'});
}

it("receives a reply through React Native's XMLHttpRequest", async () => {
  const reply = sendRequest();
  await flushPromises();

  mockListeners.didReceiveNetworkResponse([
    REQUEST_ID,
    200,
    {'Content-Type': 'application/json'},
  ]);
  mockListeners.didReceiveNetworkData([REQUEST_ID, '{"name":"ليلى"}']);
  mockListeners.didCompleteNetworkResponse([REQUEST_ID, '', false]);

  expect(await reply).toEqual({name: 'ليلى'});
});

it('aborts the native request when the signal aborts', async () => {
  const controller = new AbortController();
  const reply = sendRequest(controller.signal);
  await flushPromises();

  controller.abort();

  await expect(reply).rejects.toThrow(RequestAbortedError);
  expect(mockNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
