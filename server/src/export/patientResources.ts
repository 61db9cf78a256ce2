import {getAllergyState, type Patient, type Sex} from '@chartwren/domain';
import type {
  AllergyIntolerance,
  Condition,
  Patient as FhirPatient,
} from '@medplum/fhirtypes';
import {
  buildConcept,
  buildHl7Concept,
  buildMeta,
  buildOptionalElement,
  buildReference,
  buildTextConcept,
  SNOMED_CT,
} from './elements';

const GENDER_BY_SEX: Record<Sex, FhirPatient['gender']> = {
  f: 'female',
  m: 'male',
  other: 'other',
  unknown: 'unknown',
};

const NO_KNOWN_ALLERGY = buildConcept(
  SNOMED_CT,
  '716186003',
  'No known allergy',
);

export function toPatient(patient: Patient): FhirPatient {
  return {
    resourceType: 'Patient',
    id: patient.id,
    meta: buildMeta(patient),
    identifier: buildOptionalElement(patient.record_number, value => [
      {
        type: buildHl7Concept('v2-0203', 'MR'),
        system: `urn:uuid:${patient.clinic_id}`,
        value,
      },
    ]),
    active: !patient.deleted,
    name: buildOptionalElement(patient.full_name, text => [{text}]),
    telecom: buildOptionalElement(patient.phone, value => [
      {system: 'phone', value},
    ]),
    gender: GENDER_BY_SEX[patient.sex],
    birthDate: patient.birth_date,
    managingOrganization: buildReference('Organization', patient.clinic_id),
  };
}

/** Returns none if the patient's allergies were never recorded. */
export function toAllergyIntolerances(patient: Patient): AllergyIntolerance[] {
  const codes =
    getAllergyState(patient) === 'none_known'
      ? [NO_KNOWN_ALLERGY]
      : patient.allergies.map(buildTextConcept);
  return codes.map((code, index) => ({
    resourceType: 'AllergyIntolerance',
    id: `${patient.id}-allergy-${index + 1}`,
    meta: buildMeta(patient),
    clinicalStatus: buildHl7Concept('allergyintolerance-clinical', 'active'),
    code,
    patient: buildReference('Patient', patient.id),
  }));
}

export function toChronicConditions(patient: Patient): Condition[] {
  return patient.conditions.map((condition, index) => ({
    resourceType: 'Condition',
    id: `${patient.id}-condition-${index + 1}`,
    meta: buildMeta(patient),
    clinicalStatus: buildHl7Concept('condition-clinical', 'active'),
    category: [buildHl7Concept('condition-category', 'problem-list-item')],
    code: buildTextConcept(condition),
    subject: buildReference('Patient', patient.id),
  }));
}
