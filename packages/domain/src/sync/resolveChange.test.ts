import {randomUUID} from 'node:crypto';
import {
  buildDelete,
  buildInsert,
  buildPatient,
  buildRelatedRows,
  buildRestore,
  buildTimestamp,
  buildUpdate,
  createPushFixture,
} from '../../../../test/factories';

describe('insert', () => {
  it('stamps every field', () => {
    const {pushChange} = createPushFixture();
    const patient = buildPatient({updated_at: buildTimestamp('10:00')});
    pushChange(buildInsert('patients', patient));

    const result = pushChange(
      buildUpdate('patients', patient, {
        phone: '555 0100',
        updated_at: buildTimestamp('09:00'),
      }),
    );

    expect(result.status).toBe('conflict');
  });

  it('keeps a second visit of one appointment', () => {
    const {pushChange, rows} = createPushFixture();

    expect(
      pushChange(buildInsert('visits', {...rows.visits, id: randomUUID()}))
        .status,
    ).toBe('ok');
  });

  it('clears no_known_allergies for a patient with an allergy', () => {
    const {pushChange} = createPushFixture();
    const patient = buildPatient({
      allergies: ['Latex'],
      no_known_allergies: true,
    });

    expect(pushChange(buildInsert('patients', patient)).row).toMatchObject({
      no_known_allergies: false,
    });
  });

  it('rejects a payload whose id is not row_id', () => {
    const {pushChange} = createPushFixture();
    const change = {
      ...buildInsert('patients', buildPatient()),
      row_id: randomUUID(),
    };

    expect(pushChange(change).reason).toBe('invalid_change');
  });

  it.each(['visits', 'prescriptions', 'attachments', 'measurements'] as const)(
    "rejects %s under another patient's parent row",
    table => {
      const {pushChange, rows} = createPushFixture();
      const otherPatient = buildPatient();
      pushChange(buildInsert('patients', otherPatient));
      const row = {
        ...rows[table],
        id: randomUUID(),
        patient_id: otherPatient.id,
      };

      expect(pushChange(buildInsert(table, row)).reason).toBe(
        'patient_mismatch',
      );
    },
  );

  it("rejects the renewal of another patient's prescription", () => {
    const {pushChange, rows} = createPushFixture();
    const patient = buildPatient();
    const visit = {
      ...rows.visits,
      id: randomUUID(),
      patient_id: patient.id,
      appointment_id: null,
    };
    pushChange(buildInsert('patients', patient));
    pushChange(buildInsert('visits', visit));
    const renewal = {
      ...rows.prescriptions,
      id: randomUUID(),
      patient_id: patient.id,
      visit_id: visit.id,
      prior_prescription_id: rows.prescriptions.id,
    };

    expect(pushChange(buildInsert('prescriptions', renewal))).toMatchObject({
      reason: 'patient_mismatch',
      field: 'prior_prescription_id',
    });
  });
});

describe('update', () => {
  it.each([
    ['patients', 'id', randomUUID()],
    ['patients', 'deleted', true],
    ['appointments', 'patient_id', randomUUID()],
    ['prescriptions', 'dose', '1 g'],
    ['attachments', 'size_bytes', 1],
    ['measurements', 'systolic', 130],
    ['measurements', 'visit_id', null],
  ] as const)('cannot change %s.%s', (table, field, value) => {
    const {pushUpdate} = createPushFixture();

    expect(pushUpdate(table, '10:00', {[field]: value})).toMatchObject({
      reason: 'immutable_field',
      field,
    });
  });

  it('rejects an unknown column', () => {
    const {pushUpdate} = createPushFixture();

    expect(
      pushUpdate('visits', '10:00', {notes: 'Improving', colour: 'blue'}),
    ).toMatchObject({reason: 'unknown_field', row: {notes: ''}});
  });

  it('rejects a start that is after the stored end', () => {
    const {pushUpdate} = createPushFixture();

    expect(
      pushUpdate('appointments', '08:00', {starts_at: buildTimestamp('14:00')})
        .reason,
    ).toBe('invalid_value');
  });
});

describe('delete', () => {
  it.each([
    ['appointments', {}],
    ['visits', {appointment_id: null}],
    ['measurements', {visit_id: null}],
  ] as const)(
    'is undone by an earlier insert into %s that arrives later',
    (table, values) => {
      const {pushChange, context, state} = createPushFixture();
      const rows = buildRelatedRows(context);
      pushChange(buildInsert('patients', rows.patients));
      pushChange(buildDelete(rows.patients, buildTimestamp('10:00')));

      pushChange(buildInsert(table, {...rows[table], ...values}));

      expect(state.rows.patients.get(rows.patients.id)?.deleted).toBe(false);
    },
  );

  it('is not undone by an edit of the patient', () => {
    const {pushChange} = createPushFixture();
    const patient = buildPatient();
    pushChange(buildInsert('patients', patient));
    pushChange(buildDelete(patient));

    expect(
      pushChange(buildUpdate('patients', patient, {phone: '555 0100'})).row,
    ).toMatchObject({deleted: true, phone: '555 0100'});
  });
});

describe('restore', () => {
  it('brings back an edit that the server lost', () => {
    const {pushChange, rows} = createPushFixture();
    const copy = {
      ...rows.visits,
      notes: 'Improving',
      updated_at: buildTimestamp('10:00'),
    };

    expect(pushChange(buildRestore('visits', copy)).row).toMatchObject({
      notes: 'Improving',
    });
  });

  it('yields, without a conflict, to an edit made after the copy was synced', () => {
    const {pushChange, pushUpdate, rows} = createPushFixture();
    pushUpdate('visits', '10:00', {notes: 'Newer'});
    const copy = {
      ...rows.visits,
      synced_at: buildTimestamp('09:00'),
      updated_at: buildTimestamp('11:00'),
    };

    expect(pushChange(buildRestore('visits', copy))).toMatchObject({
      status: 'ok',
      row: {notes: 'Newer'},
    });
  });

  it('keeps the copy that was synced later, whatever its updated_at', () => {
    const {pushChange, rows} = createPushFixture();
    const staleCopy = {...rows.visits, synced_at: buildTimestamp('10:00')};
    const latestCopy = {
      ...staleCopy,
      notes: 'Written offline',
      synced_at: buildTimestamp('11:00'),
    };
    pushChange(buildRestore('visits', latestCopy));

    expect(pushChange(buildRestore('visits', staleCopy)).row).toMatchObject({
      notes: 'Written offline',
    });
  });

  it('removes no allergy', () => {
    const {pushChange, pushUpdate, rows} = createPushFixture();
    pushUpdate('patients', '10:00', {allergies: ['Latex']});
    const copy = {
      ...rows.patients,
      allergies: ['Iodine'],
      updated_at: buildTimestamp('11:00'),
    };

    expect(pushChange(buildRestore('patients', copy)).row).toMatchObject({
      allergies: ['Latex', 'Iodine'],
    });
  });

  it("does not take a phone's word for another prescriber", () => {
    const {pushChange, rows} = createPushFixture();
    const copy = {
      ...rows.prescriptions,
      id: randomUUID(),
      created_by: randomUUID(),
    };

    expect(pushChange(buildRestore('prescriptions', copy)).row).toMatchObject({
      created_by: null,
    });
  });

  it("sets the prescriber from the prescriber's own copy", () => {
    const {pushChange, rows, context} = createPushFixture();
    const copy = {...rows.prescriptions, id: randomUUID()};
    pushChange(buildRestore('prescriptions', copy));
    const ownCopy = {...copy, created_by: context.staffId};

    expect(
      pushChange(buildRestore('prescriptions', ownCopy)).row,
    ).toMatchObject({created_by: context.staffId});
  });
});
