import {buildPrescription} from '../../../../test/factories';
import {
  findMatchingAllergies,
  findMatchingPrescriptions,
  isDrugNameMatch,
} from './nameMatch';

describe('isDrugNameMatch', () => {
  it.each([
    ['penicillin V', 'Penicillin (rash)'],
    ['Penicillin', 'PENICILLINS'],
    ['Pénicilline', 'Penicillin'],
    ['Phenoxymethylpenicillin 250mg', 'Penicillin'],
    ['Sulfamethoxazole', 'Sulfa drugs'],
    ['Co-amoxiclav', 'coamoxiclav'],
    ['Paracetamol/codeine', 'Allergic to codeine'],
    ['ASA 100', 'ASA'],
    ['Vitamin D3', 'Vitamin D'],
    ['بنسلين', 'حساسية البنسلين'],
    ['Phenoxymethylpenicillin', 'Penicillins'],
    ['Penicillin V', 'Penicilin'],
    ['Amoxicillin', 'Amoxycillin (hives)'],
    ['Cefalexin', 'Cephalexin'],
    ['Sulfasalazine', 'Sulpha drugs'],
    ['Vitamin B12 injection', 'Vitamin B12 (rash)'],
    ['بنسيلين', 'حساسية البنسلين'],
  ])('matches %s with %s', (first, second) => {
    expect(isDrugNameMatch(first, second)).toBe(true);
  });

  it.each([
    ['Amlodipine 10 mg tablets', 'Ramipril 10 mg tablets'],
    ['Folic acid', 'Valproic acid'],
    ['Vitamin D', 'Vitamin B12'],
    ['Spironolactone', 'Iron'],
    ['Aspirin', '?'],
    ['Losartan', 'Valsartan'],
    ['Metformin', 'Metoprolol'],
  ])('does not match %s with %s', (first, second) => {
    expect(isDrugNameMatch(first, second)).toBe(false);
  });
});

describe('findMatchingAllergies', () => {
  it('returns the matching entries as recorded', () => {
    const allergies = ['Latex', 'Penicillin (rash)'];

    expect(findMatchingAllergies('penicillin', allergies)).toEqual([
      'Penicillin (rash)',
    ]);
  });
});

describe('findMatchingPrescriptions', () => {
  it('returns only active prescriptions of the drug', () => {
    const active = buildPrescription({drug: 'Ramipril'});
    const prescriptions = [
      active,
      buildPrescription({drug: 'Ramipril', status: 'ended'}),
      buildPrescription({drug: 'Metformin'}),
    ];

    expect(
      findMatchingPrescriptions('ramipril', prescriptions, active.start_date),
    ).toEqual([active]);
  });
});
