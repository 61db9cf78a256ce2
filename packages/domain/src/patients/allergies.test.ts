import {getAllergyState} from './allergies';

describe('getAllergyState', () => {
  it('treats an empty list alone as not recorded', () => {
    const patient = {allergies: [], no_known_allergies: false};

    expect(getAllergyState(patient)).toBe('not_recorded');
  });

  it('reports no known allergies once that is recorded', () => {
    const patient = {allergies: [], no_known_allergies: true};

    expect(getAllergyState(patient)).toBe('none_known');
  });

  it('lets a listed allergy override no_known_allergies', () => {
    const patient = {allergies: ['Latex'], no_known_allergies: true};

    expect(getAllergyState(patient)).toBe('listed');
  });
});
