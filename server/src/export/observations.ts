import type {
  Measurement,
  MeasurementField,
  MeasurementType,
} from '@chartwren/domain';
import type {Observation} from '@medplum/fhirtypes';
import {
  buildConcept,
  buildHl7Concept,
  buildMeta,
  buildOptionalElement,
  buildReference,
  LOINC,
  UCUM,
} from './elements';

interface FieldCoding {
  loinc: string;
  display: string;
  ucum: string;
  unit: string;
}

type Result = Pick<Observation, 'code' | 'valueQuantity' | 'component'>;

const FIELD_CODINGS: Record<MeasurementField, FieldCoding> = {
  systolic: {
    loinc: '8480-6',
    display: 'Systolic blood pressure',
    ucum: 'mm[Hg]',
    unit: 'mmHg',
  },
  diastolic: {
    loinc: '8462-4',
    display: 'Diastolic blood pressure',
    ucum: 'mm[Hg]',
    unit: 'mmHg',
  },
  pulse: {loinc: '8867-4', display: 'Heart rate', ucum: '/min', unit: '/min'},
  weight_kg: {loinc: '29463-7', display: 'Body weight', ucum: 'kg', unit: 'kg'},
  glucose_mmol: {
    loinc: '15074-8',
    display: 'Glucose [Moles/volume] in Blood',
    ucum: 'mmol/L',
    unit: 'mmol/L',
  },
};

const BLOOD_PRESSURE_PANEL = buildConcept(
  LOINC,
  '85354-9',
  'Blood pressure panel with all children optional',
);

const CATEGORY_BY_TYPE: Record<MeasurementType, string> = {
  bp: 'vital-signs',
  weight: 'vital-signs',
  glucose: 'laboratory',
};

const METHOD_BY_SOURCE: Record<Measurement['source'], string> = {
  device: 'Received from a device',
  manual: 'Entered manually',
};

function buildFieldResult(
  measurement: Measurement,
  field: MeasurementField,
): Result {
  const {loinc, display, ucum, unit} = FIELD_CODINGS[field];
  const value = measurement[field] ?? undefined;
  return {
    code: buildConcept(LOINC, loinc, display),
    valueQuantity: {value, unit, system: UCUM, code: ucum},
  };
}

function buildMainResult(measurement: Measurement): Result {
  switch (measurement.type) {
    case 'bp':
      return {
        code: BLOOD_PRESSURE_PANEL,
        component: [
          buildFieldResult(measurement, 'systolic'),
          buildFieldResult(measurement, 'diastolic'),
        ],
      };
    case 'weight':
      return buildFieldResult(measurement, 'weight_kg');
    case 'glucose':
      return buildFieldResult(measurement, 'glucose_mmol');
  }
}

function buildObservation(
  measurement: Measurement,
  id: string,
  result: Result,
): Observation {
  const category = CATEGORY_BY_TYPE[measurement.type];
  return {
    resourceType: 'Observation',
    id,
    meta: buildMeta(measurement),
    status: measurement.entered_in_error ? 'entered-in-error' : 'final',
    category: [buildHl7Concept('observation-category', category)],
    ...result,
    subject: buildReference('Patient', measurement.patient_id),
    encounter: measurement.visit_id
      ? buildReference('Encounter', measurement.visit_id)
      : undefined,
    effectiveDateTime: measurement.measured_at,
    method: {text: METHOD_BY_SOURCE[measurement.source]},
    device: buildOptionalElement(measurement.device_name, display => ({
      display,
    })),
  };
}

/** A pulse is a second Observation, as FHIR's heart rate profile requires. */
export function toObservations(measurement: Measurement): Observation[] {
  const {id, pulse} = measurement;
  const observations = [
    buildObservation(measurement, id, buildMainResult(measurement)),
  ];
  if (pulse !== null) {
    const result = buildFieldResult(measurement, 'pulse');
    observations.push(buildObservation(measurement, `${id}-pulse`, result));
  }
  return observations;
}
