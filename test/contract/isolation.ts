import {randomBytes, randomUUID} from 'node:crypto';
import {WRITABLE_TABLES} from '@chartwren/domain';
import {
  buildDelete,
  buildInsert,
  buildRestore,
  buildUpdate,
  type RelatedRows,
} from '../factories';
import {pushRelatedRows, type TestMember} from '../support/server';
import {listRowIds, type ContractServer} from './support';

const ALL_ROWS_QUERY = {
  since: '1970-01-01T00:00:00.000Z',
  from: '2027-02-10',
  to: '2027-02-10',
};

export function defineIsolationTests(server: ContractServer) {
  let member: TestMember;
  let ownRows: RelatedRows;
  let foreignMember: TestMember;
  let foreignRows: RelatedRows;

  beforeEach(async () => {
    member = (await server.createClinic()).head;
    ownRows = await pushRelatedRows(member);
    foreignMember = (await server.createClinic()).head;
    foreignRows = await pushRelatedRows(foreignMember);
  });

  function getForeignId(field: string) {
    return {
      patient_id: foreignRows.patients.id,
      appointment_id: foreignRows.appointments.id,
      visit_id: foreignRows.visits.id,
      prior_prescription_id: foreignRows.prescriptions.id,
      staff_id: foreignMember.staffId,
    }[field];
  }

  it('is absent from a pull', async () => {
    const reply = await member.client.pullRows(ALL_ROWS_QUERY);

    expect(listRowIds(reply)).toEqual([
      member.clinicId,
      member.staffId,
      ...Object.values(ownRows).map(row => row.id),
    ]);
  });

  it('has no readable chart', async () => {
    const reply = await member.client.getCharts([foreignRows.patients.id]);

    expect(Object.values(reply).flat()).toEqual([]);
  });

  it('has no readable history', async () => {
    const reply = await member.client.get(
      `/patients/${foreignRows.patients.id}/history`,
    );

    expect(reply.status).toBe(404);
  });

  it('has no readable file', async () => {
    const {id, size_bytes} = foreignRows.attachments;
    await foreignMember.client.uploadFile(id, randomBytes(size_bytes));

    expect(await member.client.get(`/attachments/${id}`)).toMatchObject({
      status: 404,
      body: {code: 'not_found'},
    });
  });

  it('accepts no upload', async () => {
    const {id, size_bytes} = foreignRows.attachments;

    expect(
      (await member.client.uploadFile(id, randomBytes(size_bytes))).status,
    ).toBe(404);
  });

  it('has no patient to delete', async () => {
    const result = await member.client.pushChange(
      buildDelete(foreignRows.patients),
    );

    expect([result.reason, result.row]).toEqual(['row_not_found', undefined]);
  });

  it('does not share its change ids', async () => {
    const {id} = await foreignMember.client.pushChange(
      buildUpdate('visits', foreignRows.visits, {notes: 'Foreign'}),
    );

    const result = await member.client.pushChange({
      ...buildUpdate('visits', ownRows.visits, {notes: 'Own'}),
      id,
    });

    expect(result).toMatchObject({status: 'ok', row: {notes: 'Own'}});
  });

  describe.each(WRITABLE_TABLES)('%s', table => {
    it('has no row to update', async () => {
      const result = await member.client.pushChange(
        buildUpdate(table, foreignRows[table], {}),
      );

      expect([result.reason, result.row]).toEqual(['row_not_found', undefined]);
    });

    it.each([
      ['inserted', buildInsert],
      ['restored', buildRestore],
    ])('accepts no %s row', async (_case, buildChange) => {
      const row = {
        ...ownRows[table],
        id: randomUUID(),
        clinic_id: foreignMember.clinicId,
      };

      expect(
        (await member.client.pushChange(buildChange(table, row))).reason,
      ).toBe('wrong_clinic');
    });

    it('accepts no moved row', async () => {
      const result = await member.client.pushChange(
        buildUpdate(table, ownRows[table], {clinic_id: foreignMember.clinicId}),
      );

      expect(result.reason).toBe('immutable_field');
    });

    it('is unaffected by an insert with the same id', async () => {
      const expected = await foreignMember.client.pullRows(ALL_ROWS_QUERY);

      const result = await member.client.pushChange(
        buildInsert(table, {...ownRows[table], id: foreignRows[table].id}),
      );

      expect(result).toMatchObject({
        status: 'ok',
        row: {clinic_id: member.clinicId},
      });
      expect(await foreignMember.client.pullRows(ALL_ROWS_QUERY)).toEqual(
        expected,
      );
    });
  });

  it.each([
    ['appointments', 'patient_id'],
    ['appointments', 'staff_id'],
    ['visits', 'patient_id'],
    ['visits', 'staff_id'],
    ['visits', 'appointment_id'],
    ['prescriptions', 'patient_id'],
    ['prescriptions', 'visit_id'],
    ['prescriptions', 'prior_prescription_id'],
    ['attachments', 'patient_id'],
    ['attachments', 'visit_id'],
    ['measurements', 'patient_id'],
    ['measurements', 'visit_id'],
  ] as const)(
    'cannot be referenced by an insert of %s.%s',
    async (table, field) => {
      const row = {
        ...ownRows[table],
        id: randomUUID(),
        [field]: getForeignId(field),
      };

      expect(
        await member.client.pushChange(buildInsert(table, row)),
      ).toMatchObject({reason: 'reference_not_found', field});
    },
  );

  it.each([
    ['appointments', 'staff_id'],
    ['visits', 'staff_id'],
    ['visits', 'appointment_id'],
  ] as const)(
    'cannot be referenced by an update of %s.%s',
    async (table, field) => {
      const change = buildUpdate(table, ownRows[table], {
        [field]: getForeignId(field),
      });

      expect(await member.client.pushChange(change)).toMatchObject({
        reason: 'reference_not_found',
        field,
      });
    },
  );
}
