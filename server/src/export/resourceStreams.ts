import type {Attachment, CalendarDate} from '@chartwren/domain';
import type {Resource} from '@medplum/fhirtypes';
import {
  concatenateBatches,
  mapBatches,
  mapBatchesConcurrently,
  type Batches,
} from './batches';
import type {ClinicReader} from './ClinicReader';
import {toOrganization, toPractitioner} from './clinicResources';
import type {FileCopy} from './copyAttachmentFile';
import {toFileDocument, toNoteDocuments} from './documentReferences';
import {toMedicationRequest} from './medicationRequest';
import {toObservations} from './observations';
import {
  toAllergyIntolerances,
  toChronicConditions,
  toPatient,
} from './patientResources';
import {
  toAppointment,
  toDiagnosisConditions,
  toEncounter,
} from './visitResources';

/** Each copy waits for its own flush to disk. */
const FILE_COPY_CONCURRENCY = 16;

/** Returns a stream per resource type. They share a connection, so read them in turn. */
export function createResourceStreams(
  reader: ClinicReader,
  today: CalendarDate,
  copyFile: (attachment: Attachment) => Promise<FileCopy>,
): Record<string, Batches<Resource>> {
  const fileDocuments = mapBatchesConcurrently(
    reader.readRows('attachments'),
    FILE_COPY_CONCURRENCY,
    async attachment => toFileDocument(attachment, await copyFile(attachment)),
  );

  return {
    Organization: mapBatches(reader.readRows('clinics'), toOrganization),
    Practitioner: mapBatches(reader.readRows('staff_members'), toPractitioner),
    Patient: mapBatches(reader.readRows('patients'), toPatient),
    AllergyIntolerance: mapBatches(
      reader.readRows('patients'),
      toAllergyIntolerances,
    ),
    Condition: concatenateBatches(
      mapBatches(reader.readRows('patients'), toChronicConditions),
      mapBatches(reader.readRows('visits'), toDiagnosisConditions),
    ),
    Appointment: mapBatches(reader.readAppointments(), toAppointment),
    Encounter: mapBatches(reader.readRows('visits'), toEncounter),
    MedicationRequest: mapBatches(
      reader.readRows('prescriptions'),
      prescription => toMedicationRequest(prescription, today),
    ),
    Observation: mapBatches(reader.readRows('measurements'), toObservations),
    DocumentReference: concatenateBatches(
      mapBatches(reader.readRows('visits'), toNoteDocuments),
      fileDocuments,
    ),
  };
}
