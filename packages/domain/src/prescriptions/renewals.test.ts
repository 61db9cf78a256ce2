import {buildPrescription} from '../../../../test/factories';
import type {Prescription} from '../rows';
import {findPrescriptionToReactivate, sortPriorsFirst} from './renewals';

const original = buildPrescription({status: 'ended'});

function buildRenewal(prior: Prescription, values?: Partial<Prescription>) {
  return buildPrescription({prior_prescription_id: prior.id, ...values});
}

describe('findPrescriptionToReactivate', () => {
  const renewal = buildRenewal(original);

  it('skips a prior prescription that is also entered in error', () => {
    const first = buildRenewal(original, {
      status: 'ended',
      entered_in_error: true,
    });
    const second = buildRenewal(first);

    expect(
      findPrescriptionToReactivate(second, [original, first, second]),
    ).toBe(original);
  });

  it('finds none if another phone renewed the same prescription', () => {
    const prescriptions = [original, renewal, buildRenewal(original)];

    expect(findPrescriptionToReactivate(renewal, prescriptions)).toBeNull();
  });

  it('ignores the renewal of another dose of the same drug', () => {
    const otherDose = buildPrescription({dose: '250 mg', status: 'ended'});
    const prescriptions = [
      original,
      renewal,
      otherDose,
      buildRenewal(otherDose),
    ];

    expect(findPrescriptionToReactivate(renewal, prescriptions)).toBe(original);
  });
});

it('sorts each renewal after the prescription that it ended', () => {
  const first = buildRenewal(original);
  const second = buildRenewal(first);

  expect(sortPriorsFirst([second, first, original])).toEqual([
    original,
    first,
    second,
  ]);
});
