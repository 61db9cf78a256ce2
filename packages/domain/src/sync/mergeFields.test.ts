import fc from 'fast-check';
import {
  buildAppointment,
  buildPatient,
  buildRange,
  buildTimestamp,
  createPushFixture,
} from '../../../../test/factories';
import {appointmentStatusSchema} from '../rows';
import {applyPendingUpdate} from './mergeFields';

describe('one field', () => {
  it.each([
    ['later than', '10:01', 'ok', 'Second'],
    ['as old as', '10:00', 'ok', 'Second'],
    ['earlier than', '09:59', 'conflict', 'First'],
  ])(
    'resolves an edit that is %s the stored one',
    (_case, time, status, notes) => {
      const {pushUpdate} = createPushFixture();
      pushUpdate('visits', '10:00', {notes: 'First'});

      expect(pushUpdate('visits', time, {notes: 'Second'})).toMatchObject({
        status,
        row: {notes},
      });
    },
  );

  it('reports no conflict for an earlier edit to an equal value', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('visits', '10:00', {notes: 'Same'});

    expect(pushUpdate('visits', '09:00', {notes: 'Same'}).status).toBe('ok');
  });

  it('stores the winning fields of a change that loses another', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('visits', '10:00', {notes: 'Newer'});

    expect(
      pushUpdate('visits', '09:00', {notes: 'Older', diagnosis: 'Otitis'}),
    ).toMatchObject({
      lost_fields: ['notes'],
      row: {notes: 'Newer', diagnosis: 'Otitis'},
    });
  });

  it('never moves updated_at back', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('visits', '10:00', {notes: 'Newer'});

    const {row} = pushUpdate('visits', '09:00', {diagnosis: 'Otitis'});

    expect(row?.updated_at).toBe(buildTimestamp('10:00'));
  });
});

describe('appointment status', () => {
  it.each([
    ['done', 'no_show', '11:00', 'done'],
    ['cancelled', 'in_progress', '11:00', 'cancelled'],
    ['in_progress', 'cancelled', '09:00', 'cancelled'],
    ['cancelled', 'done', '11:00', 'done'],
    ['cancelled', 'done', '09:00', 'cancelled'],
  ])(
    'resolves %s at 10:00 and then %s at %s to %s',
    (first, second, time, expected) => {
      const {pushUpdate} = createPushFixture();
      pushUpdate('appointments', '10:00', {status: first});

      expect(
        pushUpdate('appointments', time, {status: second}).row,
      ).toMatchObject({status: expected});
    },
  );

  it('does not depend on the order of arrival', () => {
    const editArbitrary = fc.record({
      time: fc.integer({min: 10, max: 59}).map(minute => `10:${minute}`),
      status: fc.constantFrom(...appointmentStatusSchema.options),
    });
    function applyEdits(edits: {time: string; status: string}[]) {
      const {pushUpdate, state, rows} = createPushFixture();
      edits.forEach(({time, status}) =>
        pushUpdate('appointments', time, {status}),
      );
      return state.rows.appointments.get(rows.appointments.id)?.status;
    }

    fc.assert(
      fc.property(
        fc.uniqueArray(editArbitrary, {selector: edit => edit.time}),
        edits => {
          expect(applyEdits([...edits].reverse())).toBe(applyEdits(edits));
        },
      ),
      {seed: 1},
    );
  });
});

describe('appointment time', () => {
  it('loses the start and the end together', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('appointments', '08:30', buildRange('09:00-10:00'));

    expect(
      pushUpdate('appointments', '08:00', buildRange('09:45-10:00')),
    ).toMatchObject({
      lost_fields: ['ends_at', 'starts_at'],
      row: buildRange('09:00-10:00'),
    });
  });

  it('stays once the appointment is no longer scheduled', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('appointments', '09:00', {status: 'in_progress'});

    expect(
      pushUpdate('appointments', '09:10', buildRange('14:00-14:30')),
    ).toMatchObject({status: 'conflict', row: buildRange('09:00-09:30')});
  });
});

describe.each(['allergies', 'conditions'])('%s', field => {
  function buildListEdit(previous: string[], edited: string[]) {
    return {[field]: edited, previous_values: {[field]: previous}};
  }

  it.each([
    [
      'adds an item from an earlier edit',
      '09:00',
      [],
      ['C'],
      'ok',
      ['A', 'B', 'C'],
    ],
    [
      'keeps items that a later edit never saw',
      '11:00',
      [],
      ['C'],
      'ok',
      ['A', 'B', 'C'],
    ],
    ['adds no item twice', '11:00', [], ['A'], 'ok', ['A', 'B']],
    ['applies a later removal', '11:00', ['A'], [], 'ok', ['B']],
    [
      'refuses an earlier removal',
      '09:00',
      ['A'],
      ['C'],
      'conflict',
      ['A', 'B', 'C'],
    ],
    [
      'accepts an earlier removal of an absent item',
      '09:00',
      ['C'],
      [],
      'ok',
      ['A', 'B'],
    ],
    [
      'does not bring back an item that an edit only kept',
      '11:00',
      ['C'],
      ['C', 'D'],
      'ok',
      ['A', 'B', 'D'],
    ],
  ])('%s', (_case, time, previous, edited, status, expected) => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('patients', '10:00', buildListEdit([], ['A', 'B']));

    expect(
      pushUpdate('patients', time, buildListEdit(previous, edited)),
    ).toMatchObject({status, row: {[field]: expected}});
  });
});

describe('no_known_allergies', () => {
  const addedAllergy = {allergies: ['Latex'], previous_values: {allergies: []}};

  it('is cleared by an allergy, even an earlier one', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('patients', '10:00', {no_known_allergies: true});

    expect(pushUpdate('patients', '09:00', addedAllergy)).toMatchObject({
      status: 'ok',
      row: {no_known_allergies: false},
    });
  });

  it('loses to a stored allergy', () => {
    const {pushUpdate} = createPushFixture();
    pushUpdate('patients', '09:00', addedAllergy);

    expect(
      pushUpdate('patients', '10:00', {no_known_allergies: true}),
    ).toMatchObject({
      lost_fields: ['no_known_allergies'],
      row: {no_known_allergies: false},
    });
  });
});

describe('applyPendingUpdate', () => {
  const updated_at = buildTimestamp('09:00');

  it('shows the pending value over a later server value', () => {
    const row = buildAppointment({updated_at: buildTimestamp('10:00')});

    expect(
      applyPendingUpdate('appointments', row, {reason: 'Cough', updated_at}),
    ).toEqual({...row, reason: 'Cough'});
  });

  it("does not hide another phone's allergy", () => {
    const row = buildPatient({allergies: ['Latex']});
    const payload = {
      allergies: ['Iodine'],
      previous_values: {allergies: []},
      updated_at,
    };

    expect(applyPendingUpdate('patients', row, payload).allergies).toEqual([
      'Latex',
      'Iodine',
    ]);
  });

  it("does not hide another phone's final status", () => {
    const row = buildAppointment({status: 'done'});

    expect(
      applyPendingUpdate('appointments', row, {status: 'no_show', updated_at})
        .status,
    ).toBe('done');
  });
});
