import {escapeHtml, type Timestamp} from '@chartwren/domain';
import type {
  CodeableConcept,
  Extension,
  Meta,
  Narrative,
  ResourceType,
} from '@medplum/fhirtypes';

export const LOINC = 'http://loinc.org';
export const SNOMED_CT = 'http://snomed.info/sct';
export const UCUM = 'http://unitsofmeasure.org';
export const HL7_CODE_SYSTEMS = 'http://terminology.hl7.org/CodeSystem';
export const HL7_DEFINITIONS = 'http://hl7.org/fhir/StructureDefinition';

/** Control characters other than tab and line breaks, and the two that XML lacks. */
const FORBIDDEN_CHARACTERS = /[\p{Cc}\ufffe\uffff](?<![\t\n\r])/gu;

/** Returns `text` as a valid FHIR string, or undefined if it is blank. */
export function toFhirString(text: string | null): string | undefined {
  return text?.replace(FORBIDDEN_CHARACTERS, ' ').trim() || undefined;
}

/** Returns `buildElement(text)`, or undefined if `text` is blank: FHIR forbids empty elements. */
export function buildOptionalElement<Element>(
  text: string | null,
  buildElement: (fhirString: string) => Element,
): Element | undefined {
  const fhirString = toFhirString(text);
  return fhirString === undefined ? undefined : buildElement(fhirString);
}

export function buildAbsentReason(
  reason: 'unknown' | 'temp-unknown' | 'error',
): {extension: Extension[]} {
  const url = `${HL7_DEFINITIONS}/data-absent-reason`;
  return {extension: [{url, valueCode: reason}]};
}

/** Returns a concept for free `text` in an element that cannot be left out. */
export function buildTextConcept(text: string): CodeableConcept {
  const fhirString = toFhirString(text);
  return fhirString ? {text: fhirString} : buildAbsentReason('unknown');
}

export function buildConcept(
  system: string,
  code: string,
  display?: string,
): CodeableConcept {
  return {coding: [{system, code, display}], text: display};
}

export function buildHl7Concept(
  codeSystem: string,
  code: string,
): CodeableConcept {
  return buildConcept(`${HL7_CODE_SYSTEMS}/${codeSystem}`, code);
}

export function buildReference(
  resourceType: ResourceType,
  id: string,
): {reference: string} {
  return {reference: `${resourceType}/${id}`};
}

export function buildMeta(row: {updated_at: Timestamp}): Meta {
  return {lastUpdated: row.updated_at};
}

function renderParagraph(label: string, text: string): string {
  const lines = escapeHtml(text).split(/\r\n|\r|\n/);
  return `<p><b>${label}:</b> ${lines.join('<br/>')}</p>`;
}

/** Returns one paragraph per text that is not blank. */
export function buildNarrative(textByLabel: Record<string, string>): Narrative {
  const html = Object.entries(textByLabel)
    .map(([label, text]) =>
      buildOptionalElement(text, value => renderParagraph(label, value)),
    )
    .join('');
  return {
    status: 'additional',
    div: `<div xmlns="http://www.w3.org/1999/xhtml">${html}</div>`,
  };
}
