import {buildPatient} from '../../../test/factories';
import {
  toAllergyIntolerances,
  toChronicConditions,
  toPatient,
} from './patientResources';

it("keeps the patient's details", () => {
  const patient = buildPatient({
    record_number: '00731',
    phone: '+44 7700 900001',
  });

  expect(toPatient(patient)).toMatchObject({
    active: true,
    identifier: [{type: {coding: [{code: 'MR'}]}, value: '00731'}],
    name: [{text: 'Mara Lindqvist'}],
    telecom: [{system: 'phone', value: '+44 7700 900001'}],
    gender: 'female',
    birthDate: '1970-05-20',
  });
});

it('marks a deleted patient inactive', () => {
  expect(toPatient(buildPatient({deleted: true})).active).toBe(false);
});

it('writes one resource per allergy', () => {
  const patient = buildPatient({allergies: ['Codeine', 'Peanuts']});

  expect(toAllergyIntolerances(patient)).toMatchObject([
    {code: {text: 'Codeine'}},
    {code: {text: 'Peanuts'}},
  ]);
});

it('codes "No known allergies" in SNOMED CT', () => {
  const patient = buildPatient({no_known_allergies: true});

  expect(toAllergyIntolerances(patient)).toMatchObject([
    {code: {coding: [{system: 'http://snomed.info/sct', code: '716186003'}]}},
  ]);
});

it('claims nothing about allergies that were never recorded', () => {
  expect(toAllergyIntolerances(buildPatient())).toEqual([]);
});

it('puts a chronic condition on the problem list', () => {
  const patient = buildPatient({conditions: ['Asthma']});

  expect(toChronicConditions(patient)).toMatchObject([
    {
      code: {text: 'Asthma'},
      category: [{coding: [{code: 'problem-list-item'}]}],
    },
  ]);
});
