import {
  buildRestore,
  buildTimestamp,
  createPushFixture,
} from '../../../../test/factories';
import type {WritableTable} from '../rows';
import type {FieldValues} from './push';

let fixture: ReturnType<typeof createPushFixture>;

beforeEach(() => {
  fixture = createPushFixture();
});

function pushCopy(table: WritableTable, time: string, values: FieldValues) {
  const copy = {
    ...fixture.rows[table],
    ...values,
    synced_at: buildTimestamp(time),
  };
  return fixture.pushChange(buildRestore(table, copy));
}

describe('a copy that arrives after an earlier-stamped edit', () => {
  it('keeps the edit and brings back its other fields', () => {
    fixture.pushUpdate('patients', '10:00', {phone: '111'});

    expect(pushCopy('patients', '11:00', {record_number: '7'})).toMatchObject({
      status: 'ok',
      row: {phone: '111', record_number: '7'},
    });
  });

  it('reports its own value of the edited field as a conflict', () => {
    fixture.pushUpdate('patients', '10:00', {phone: '111'});

    expect(pushCopy('patients', '11:00', {phone: '222'})).toMatchObject({
      lost_fields: ['phone'],
      row: {phone: '111'},
    });
  });

  it("keeps an edit that its author's copy already held", () => {
    pushCopy('patients', '09:30', {phone: '111'});
    fixture.pushUpdate('patients', '10:00', {phone: '111'});

    expect(pushCopy('patients', '11:00', {})).toMatchObject({
      status: 'ok',
      row: {phone: '111'},
    });
  });

  it('does not bring back an allergy that the edit removed', () => {
    pushCopy('patients', '09:30', {allergies: ['Latex']});
    fixture.pushUpdate('patients', '10:00', {allergies: []});

    expect(
      pushCopy('patients', '11:00', {allergies: ['Latex', 'Iodine']}).row,
    ).toMatchObject({allergies: ['Iodine']});
  });

  it('brings back a final status', () => {
    fixture.pushUpdate('appointments', '10:00', {status: 'no_show'});

    expect(
      pushCopy('appointments', '11:00', {status: 'done'}).row,
    ).toMatchObject({status: 'done'});
  });
});

it('reports no conflict for a copy that a later copy succeeded', () => {
  pushCopy('patients', '11:00', {phone: '222'});

  expect(pushCopy('patients', '10:00', {phone: '111'}).status).toBe('ok');
});
