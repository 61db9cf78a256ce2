import {randomUUID} from 'node:crypto';
import {filterFields, ROW_SCHEMAS, WRITABLE_TABLES} from '@chartwren/domain';
import {
  buildInsert,
  buildPatient,
  buildUpdate,
  type RelatedRows,
} from '../factories';
import {pushRelatedRows, type TestClient} from '../support/server';
import type {ContractServer} from './support';

/** Requests that the app never sends, but that mean the same as one that it does. */
export function defineOtherClientTests(server: ContractServer) {
  let client: TestClient;
  let rows: RelatedRows;

  beforeEach(async () => {
    const {head} = await server.createClinic();
    client = head.client;
    rows = await pushRelatedRows(head);
  });

  it('fills in the optional columns that an insert leaves out', async () => {
    const changes = WRITABLE_TABLES.map(table =>
      buildInsert(table, {...rows[table], id: randomUUID()}),
    );
    const shortChanges = changes.map(({payload, ...change}) => ({
      ...change,
      payload: filterFields(
        payload,
        field =>
          !['clinic_id', 'updated_at'].includes(field) &&
          payload[field] !== null &&
          payload[field] !== false,
      ),
    }));

    const results = await client.pushChanges(shortChanges);

    expect(results.map(result => result.row)).toMatchObject(
      changes.map(({table, payload}) =>
        filterFields(payload, field => field in ROW_SCHEMAS[table].shape),
      ),
    );
  });

  it('stores a timestamp with an offset and no milliseconds as UTC', async () => {
    const result = await client.pushChange(
      buildUpdate('visits', rows.visits, {
        ended_at: '2027-02-10T11:30:00+02:00',
      }),
    );

    expect(result.row).toMatchObject({ended_at: '2027-02-10T09:30:00.000Z'});
  });

  it('stores uppercase ids in lowercase', async () => {
    const id = randomUUID();
    const visitId = rows.visits.id;
    const prescription = {
      ...rows.prescriptions,
      id: id.toUpperCase(),
      visit_id: visitId.toUpperCase(),
    };

    const result = await client.pushChange(
      buildInsert('prescriptions', prescription),
    );

    expect(result.row).toMatchObject({id, visit_id: visitId});
  });

  it('recognizes a repeated change with an uppercase id', async () => {
    const {clinic_id} = rows.patients;
    const change = {
      ...buildInsert('patients', buildPatient({clinic_id})),
      id: randomUUID().toUpperCase(),
    };
    await client.pushChange(change);

    expect(await client.pushChange(change)).toMatchObject({
      id: change.id,
      status: 'ok',
    });
  });
}
