import {
  getCourseEndDate,
  isPrescriptionActive,
  type CalendarDate,
  type Prescription,
} from '@chartwren/domain';
import type {Dosage, Duration, MedicationRequest} from '@medplum/fhirtypes';
import {
  buildMeta,
  buildOptionalElement,
  buildReference,
  buildTextConcept,
  HL7_DEFINITIONS,
  toFhirString,
  UCUM,
} from './elements';

function getStatus(
  prescription: Prescription,
  today: CalendarDate,
): MedicationRequest['status'] {
  if (prescription.entered_in_error) {
    return 'entered-in-error';
  }
  if (prescription.status === 'ended') {
    return 'stopped';
  }
  return isPrescriptionActive(prescription, today) ? 'active' : 'completed';
}

/** The dose and the frequency are free text, and parsing them could change them. */
function buildDosage(prescription: Prescription): Dosage {
  const {dose, frequency} = prescription;
  return {
    text: toFhirString(`${dose}, ${frequency}`),
    timing: {
      repeat: {
        boundsPeriod: {
          start: prescription.start_date,
          end: getCourseEndDate(prescription) ?? undefined,
        },
      },
      code: buildTextConcept(frequency),
    },
    doseAndRate: buildOptionalElement(dose, valueString => [
      {
        doseQuantity: {
          extension: [{url: `${HL7_DEFINITIONS}/originalText`, valueString}],
        },
      },
    ]),
  };
}

function buildDuration(dayCount: number): Duration {
  return {value: dayCount, unit: 'days', system: UCUM, code: 'd'};
}

/** `today` is the date of the export in the clinic's timezone. */
export function toMedicationRequest(
  prescription: Prescription,
  today: CalendarDate,
): MedicationRequest {
  const {
    created_by: prescriberId,
    duration_days: dayCount,
    prior_prescription_id: priorId,
  } = prescription;
  return {
    resourceType: 'MedicationRequest',
    id: prescription.id,
    meta: buildMeta(prescription),
    status: getStatus(prescription, today),
    intent: 'order',
    medicationCodeableConcept: buildTextConcept(prescription.drug),
    subject: buildReference('Patient', prescription.patient_id),
    encounter: buildReference('Encounter', prescription.visit_id),
    authoredOn: prescription.start_date,
    requester: prescriberId
      ? buildReference('Practitioner', prescriberId)
      : undefined,
    dosageInstruction: [buildDosage(prescription)],
    dispenseRequest: dayCount
      ? {expectedSupplyDuration: buildDuration(dayCount)}
      : undefined,
    priorPrescription: priorId
      ? buildReference('MedicationRequest', priorId)
      : undefined,
  };
}
