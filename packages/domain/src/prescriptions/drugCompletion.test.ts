import {buildDrugNameIndex, completeDrugName} from './drugCompletion';

const index = buildDrugNameIndex([
  'Amoxicillin',
  'Amlodipine',
  'amoxicillin',
  'Insulin glargine',
  'Ramipril',
]);

describe('completeDrugName', () => {
  it('lists each name with the prefix once, in index order', () => {
    expect(completeDrugName('AM', index)).toEqual([
      'Amoxicillin',
      'Amlodipine',
    ]);
  });

  it('matches the start of a later word', () => {
    expect(completeDrugName('glar', index)).toEqual(['Insulin glargine']);
  });

  it('omits a name that is already fully typed', () => {
    expect(completeDrugName('ramipril', index)).toEqual([]);
  });

  it('lists nothing for empty text', () => {
    expect(completeDrugName(' ', index)).toEqual([]);
  });
});
