import type {Clinic, StaffMember} from '@chartwren/domain';
import type {Organization, Practitioner} from '@medplum/fhirtypes';
import {
  buildMeta,
  buildNarrative,
  buildOptionalElement,
  toFhirString,
} from './elements';

export function toOrganization(clinic: Clinic): Organization {
  return {
    resourceType: 'Organization',
    id: clinic.id,
    meta: buildMeta(clinic),
    text: buildNarrative({Name: clinic.name, Timezone: clinic.timezone}),
    identifier: [{system: 'urn:ietf:rfc:3986', value: `urn:uuid:${clinic.id}`}],
    name: toFhirString(clinic.name),
  };
}

export function toPractitioner(member: StaffMember): Practitioner {
  return {
    resourceType: 'Practitioner',
    id: member.id,
    meta: buildMeta(member),
    text: buildNarrative({
      Name: member.display_name,
      Role: member.role,
      Status: member.status,
    }),
    active: member.status === 'active',
    name: buildOptionalElement(member.display_name, text => [{text}]),
  };
}
