import {randomUUID} from 'node:crypto';
import {
  MAX_CHART_PATIENT_COUNT,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_CHANGE_COUNT,
  MAX_SHORT_TEXT_LENGTH,
  type Change,
} from '@chartwren/domain';
import {buildInsert, type RelatedRows} from '../factories';
import {pushRelatedRows, type TestClient} from '../support/server';
import type {ContractServer} from './support';

export function defineInvalidInputTests(server: ContractServer) {
  let client: TestClient;
  let rows: RelatedRows;

  beforeEach(async () => {
    const {head} = await server.createClinic();
    client = head.client;
    rows = await pushRelatedRows(head);
  });

  function buildPrescriptionInsert(values: object = {}): Change {
    return buildInsert('prescriptions', {
      ...rows.prescriptions,
      id: randomUUID(),
      ...values,
    });
  }

  function pushBetweenValidChanges(change: object) {
    return client.pushChanges([
      buildPrescriptionInsert(),
      change,
      buildPrescriptionInsert(),
    ]);
  }

  it.each([
    ['a NUL character', 'drug', 'a\0b', 'invalid_value'],
    ['a lone surrogate', 'drug', 'a\ud800', 'invalid_value'],
    [
      'text over the limit',
      'drug',
      'x'.repeat(MAX_SHORT_TEXT_LENGTH + 1),
      'invalid_value',
    ],
    ['a missing value', 'dose', undefined, 'invalid_value'],
    ['a bad UUID', 'visit_id', 'visit-1', 'invalid_value'],
    ['an object as a reference', 'visit_id', {id: 1}, 'invalid_value'],
    ['an impossible date', 'start_date', '2027-02-30', 'invalid_value'],
    ['the year 0', 'updated_at', '0000-01-01T00:00:00.000Z', 'invalid_value'],
    ['an integer overflow', 'duration_days', 2 ** 31, 'invalid_value'],
    ['an unknown column', 'colour', 'blue', 'unknown_field'],
  ])(
    'rejects only the change whose payload has %s',
    async (_case, field, value, reason) => {
      const results = await pushBetweenValidChanges(
        buildPrescriptionInsert({[field]: value}),
      );

      expect(results).toMatchObject([
        {status: 'ok'},
        {status: 'error', reason, field},
        {status: 'ok'},
      ]);
    },
  );

  it.each([
    ['id', 'change\0'],
    ['row_id', 17],
    ['table', 'staff_members'],
    ['op', 'upsert'],
    ['op', 'delete'],
    ['payload', null],
    ['created_at', '2027-02-30T00:00:00.000Z'],
  ])('rejects only the change whose %s is %j', async (field, value) => {
    const results = await pushBetweenValidChanges({
      ...buildPrescriptionInsert(),
      [field]: value,
    });

    expect(results).toMatchObject([
      {status: 'ok'},
      {status: 'error', reason: 'invalid_change', field},
      {status: 'ok'},
    ]);
  });

  it.each(['', '{"changes": [', '{}', '[]', '{"changes": [null]}'])(
    'answers 400 to the push body %j',
    async body => {
      const reply = await client.send('/sync/push', {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body,
      });

      expect(reply).toMatchObject({
        status: 400,
        body: {code: 'invalid_request'},
      });
    },
  );

  it('answers 400 to a batch over the change limit', async () => {
    const changes = Array(MAX_PUSH_CHANGE_COUNT + 1).fill(
      buildPrescriptionInsert(),
    );

    expect(await client.post('/sync/push', {changes})).toMatchObject({
      status: 400,
      body: {message: expect.stringContaining(`${MAX_PUSH_CHANGE_COUNT}`)},
    });
  });

  it('answers 413 to a push over the size limit', async () => {
    const change = buildPrescriptionInsert({
      drug: 'x'.repeat(MAX_PUSH_BODY_BYTES),
    });

    expect(await client.post('/sync/push', {changes: [change]})).toMatchObject({
      status: 413,
      body: {message: expect.stringContaining(`${MAX_PUSH_BODY_BYTES}`)},
    });
  });

  it('answers 400 to a request for too many charts', async () => {
    const ids = Array(MAX_CHART_PATIENT_COUNT + 1).fill(rows.patients.id);

    expect(
      (await client.get('/charts', {patient_ids: ids.join(',')})).status,
    ).toBe(400);
  });

  it.each([
    '/sync?since=yesterday',
    '/sync?since=0000-01-01T00:00:00.000Z',
    '/sync?baseline_cursor=%00',
    '/sync?from=2027-02-10',
    '/sync?from=2027-02-11&to=2027-02-10',
    '/sync?from=2027-02-10&to=2027-02-30',
    '/sync?from=2027-01-01&to=2027-04-04',
    '/sync?limit=0',
    '/charts',
    '/charts?patient_ids=1,2',
    '/patients/1/history',
    '/attachments/1',
    '/attachments/%E0',
  ])('answers 400 to GET %s', async path => {
    expect(await client.get(path)).toMatchObject({
      status: 400,
      body: {code: 'invalid_request'},
    });
  });
}
