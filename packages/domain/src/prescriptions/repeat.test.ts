import {buildPrescription} from '../../../../test/factories';
import {isRenewalOf, listRepeatablePrescriptions} from './repeat';

const TODAY = '2027-02-10';

describe('isRenewalOf', () => {
  it('ignores case and spacing', () => {
    expect(isRenewalOf(' insulin  Glargine', {drug: 'Insulin glargine'})).toBe(
      true,
    );
  });

  it('is false for a name that only shares a word', () => {
    expect(isRenewalOf('Insulin lispro', {drug: 'Insulin glargine'})).toBe(
      false,
    );
  });
});

describe('listRepeatablePrescriptions', () => {
  it('lists active prescriptions before ended ones', () => {
    const ended = buildPrescription({drug: 'Amoxicillin', status: 'ended'});
    const active = buildPrescription({drug: 'Ramipril', duration_days: null});

    expect(listRepeatablePrescriptions([ended, active], TODAY)).toEqual([
      active,
      ended,
    ]);
  });

  it('lists only the latest ended prescription of a drug', () => {
    const latest = buildPrescription({dose: '500 mg', status: 'ended'});
    const earlier = buildPrescription({dose: '250 mg', status: 'ended'});

    expect(listRepeatablePrescriptions([latest, earlier], TODAY)).toEqual([
      latest,
    ]);
  });

  it('omits a prescription entered in error', () => {
    const erroneous = buildPrescription({entered_in_error: true});

    expect(listRepeatablePrescriptions([erroneous], TODAY)).toEqual([]);
  });
});
