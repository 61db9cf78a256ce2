import {setUpServer} from '../support/server';
import {FakeServer} from './FakeServer';

const server = setUpServer(new FakeServer());

it.each([
  ['invalid_token', 401],
  ['revoked', 403],
  ['no_membership', 403],
  ['not_found', 404],
  ['unavailable', 503],
] as const)('answers an injected %s with %i', async (code, status) => {
  server.faults.failNextRequest('/health', code);

  expect(await server.client.get('/health')).toMatchObject({
    status,
    body: {code},
  });
});

it('fails only requests to the given path', async () => {
  server.faults.failNextRequest('/me', 'unavailable');

  expect((await server.client.get('/health')).status).toBe(200);
});

it('leaves one request unanswered for an injected timeout', async () => {
  const controller = new AbortController();
  const sendRequest = () =>
    server.client.send('/health', {signal: controller.signal});
  server.faults.failNextRequest('/health', 'timeout');

  const requests = [sendRequest(), sendRequest()];
  await Promise.race(requests);
  controller.abort();

  const outcomes = await Promise.allSettled(requests);
  expect(outcomes.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});
