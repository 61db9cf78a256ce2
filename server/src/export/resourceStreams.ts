import type {Attachment, CalendarDate} from '@chartwren/domain';
import type {Resource} from '@medplum/fhirtypes';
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

type ResourceStream = AsyncIterable<Resource>;

async function* mapRows<Row>(
  rows: AsyncIterable<Row>,
  mapRow: (row: Row) => Resource | Resource[],
): ResourceStream {
  for await (const row of rows) {
    yield* [mapRow(row)].flat();
  }
}

async function* concatenateStreams(
  ...streams: ResourceStream[]
): ResourceStream {
  for (const stream of streams) {
    yield* stream;
  }
}

/** Returns a stream per resource type. They share a connection, so read them in turn. */
export function createResourceStreams(
  reader: ClinicReader,
  today: CalendarDate,
  copyFile: (attachment: Attachment) => Promise<FileCopy>,
): Record<string, ResourceStream> {
  async function* exportAttachments(): ResourceStream {
    for await (const attachment of reader.readRows('attachments')) {
      yield toFileDocument(attachment, await copyFile(attachment));
    }
  }

  return {
    Organization: mapRows(reader.readRows('clinics'), toOrganization),
    Practitioner: mapRows(reader.readRows('staff_members'), toPractitioner),
    Patient: mapRows(reader.readRows('patients'), toPatient),
    AllergyIntolerance: mapRows(
      reader.readRows('patients'),
      toAllergyIntolerances,
    ),
    Condition: concatenateStreams(
      mapRows(reader.readRows('patients'), toChronicConditions),
      mapRows(reader.readRows('visits'), toDiagnosisConditions),
    ),
    Appointment: mapRows(reader.readAppointments(), toAppointment),
    Encounter: mapRows(reader.readRows('visits'), toEncounter),
    MedicationRequest: mapRows(reader.readRows('prescriptions'), prescription =>
      toMedicationRequest(prescription, today),
    ),
    Observation: mapRows(reader.readRows('measurements'), toObservations),
    DocumentReference: concatenateStreams(
      mapRows(reader.readRows('visits'), toNoteDocuments),
      exportAttachments(),
    ),
  };
}
