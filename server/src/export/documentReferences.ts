import type {Attachment, Visit} from '@chartwren/domain';
import type {
  Attachment as FhirAttachment,
  DocumentReference,
} from '@medplum/fhirtypes';
import {toMediaType} from '../attachments/mediaType';
import type {FileCopy} from './copyAttachmentFile';
import {
  buildAbsentReason,
  buildConcept,
  buildMeta,
  buildReference,
  LOINC,
  toFhirString,
} from './elements';

function getStatus(row: Visit | Attachment): DocumentReference['status'] {
  return row.entered_in_error ? 'entered-in-error' : 'current';
}

/** Holds `visit.notes` byte for byte. Returns none if they are blank. */
export function toNoteDocuments(visit: Visit): DocumentReference[] {
  if (toFhirString(visit.notes) === undefined) {
    return [];
  }
  const attachment = {
    contentType: 'text/plain; charset=utf-8',
    data: Buffer.from(visit.notes).toString('base64'),
    title: 'Visit notes',
  };
  return [
    {
      resourceType: 'DocumentReference',
      id: `${visit.id}-notes`,
      meta: buildMeta(visit),
      status: getStatus(visit),
      type: buildConcept(LOINC, '11506-3', 'Progress note'),
      subject: buildReference('Patient', visit.patient_id),
      date: visit.started_at,
      author: [buildReference('Practitioner', visit.staff_id)],
      content: [{attachment}],
      context: {encounter: [buildReference('Encounter', visit.id)]},
    },
  ];
}

function describeFileCopy(copy: FileCopy): FhirAttachment {
  switch (copy.state) {
    case 'copied':
      return {url: copy.relativePath, hash: copy.sha1Base64};
    case 'not_uploaded':
      return buildAbsentReason('temp-unknown');
    case 'missing':
      return buildAbsentReason('error');
  }
}

export function toFileDocument(
  attachment: Attachment,
  copy: FileCopy,
): DocumentReference {
  return {
    resourceType: 'DocumentReference',
    id: attachment.id,
    meta: buildMeta(attachment),
    status: getStatus(attachment),
    subject: buildReference('Patient', attachment.patient_id),
    content: [
      {
        attachment: {
          contentType: toMediaType(attachment.mime),
          size: attachment.size_bytes,
          title: toFhirString(attachment.file_name),
          ...describeFileCopy(copy),
        },
      },
    ],
    context: {encounter: [buildReference('Encounter', attachment.visit_id)]},
  };
}
