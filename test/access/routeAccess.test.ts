import type {Router} from 'express';
import {buildInserts, buildRelatedRows} from '../factories';
import {
  describeReply,
  setUpTestServer,
  type TestMember,
} from '../support/server';
import {CALLER_FACTORIES, type CallerName} from './callers';
import {ROUTE_CASES, type Targets} from './routeCases';

const CALLER_NAMES = Object.keys(CALLER_FACTORIES) as CallerName[];

const server = setUpTestServer();
let head: TestMember;
let targets: Targets;

beforeAll(async () => {
  ({head} = await server.createClinic());
  const rows = buildRelatedRows(head);
  await head.client.pushChanges(buildInserts(rows));
  await head.client.uploadFile(
    rows.attachments.id,
    new Uint8Array(rows.attachments.size_bytes),
  );
  const {staffId} = await server.addMember(head.clinicId);
  targets = {rows, staffId};
});

function listRoutes({stack = []}: Pick<Router, 'stack'>): string[] {
  return stack.flatMap(({route, handle}) =>
    route
      ? route.stack.map(({method}) => `${method.toUpperCase()} ${route.path}`)
      : listRoutes(handle as Router),
  );
}

it('has a case for every route of the app', () => {
  expect(new Set(Object.keys(ROUTE_CASES))).toEqual(
    new Set(listRoutes(server.app.router)),
  );
});

describe.each(Object.entries(ROUTE_CASES))('%s', (_route, {send, outcomes}) => {
  it.each(
    CALLER_NAMES.map(
      name => [name, outcomes[name] ?? outcomes.default] as const,
    ),
  )('answers the caller %s with %s', async (callerName, expectedOutcome) => {
    const caller = await CALLER_FACTORIES[callerName](server, head);

    expect(describeReply(await send(caller, targets))).toBe(expectedOutcome);
  });

  it('returns no row of the clinic to another clinic', async () => {
    const reply = await send(
      await CALLER_FACTORIES.otherClinic(server),
      targets,
    );

    expect(reply.bytes.toString()).not.toContain(head.clinicId);
  });
});
