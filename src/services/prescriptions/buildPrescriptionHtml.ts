import {
  escapeHtml,
  isRightToLeftLanguage,
  type Language,
  type Patient,
  type Prescription,
  type StaffMember,
} from '@chartwren/domain';
import type {TFunction} from 'i18next';
import type {Formatter} from '../../shared/utils/formatter';
import {PRESCRIPTION_STYLESHEET} from './prescriptionStylesheet';

export interface PrescriptionDocument {
  clinicName: string;
  patient: Pick<Patient, 'full_name' | 'record_number'>;
  /** The age, sex and birth date, as in the patient banner. */
  patientDetails: string;
  allergyText: string;
  prescriptions: Prescription[];
  staffMembers: StaffMember[];
}

interface DocumentLocale {
  language: Language;
  t: TFunction;
  formatter: Formatter;
}

/** All text passes through here: escaped, and isolated so that it keeps its order. */
function renderText(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}"><bdi>${escapeHtml(text)}</bdi></${tag}>`;
}

function renderPatient(
  {patient, patientDetails, allergyText}: PrescriptionDocument,
  {t, formatter}: DocumentLocale,
): string {
  const recordNumber =
    patient.record_number &&
    t('prescriptions.pdf.recordNumber', {
      number: formatter.isolateText(patient.record_number),
    });
  return `<div class="patient">
    ${renderText('p', t('prescriptions.pdf.patient'), 'label')}
    ${renderText('h2', patient.full_name)}
    ${renderText('p', patientDetails)}
    ${recordNumber ? renderText('p', recordNumber) : ''}
    ${renderText('p', allergyText, 'strong')}
  </div>`;
}

function renderRow(
  prescription: Prescription,
  {t, formatter}: DocumentLocale,
): string {
  const {drug, dose, frequency, duration_days, start_date} = prescription;
  const duration =
    duration_days === null
      ? t('prescriptions.ongoing')
      : t('prescriptions.dayCount', {count: duration_days});
  const cells = [dose, frequency, duration, formatter.formatDate(start_date)];
  return `<tr>
    ${renderText('td', drug, 'strong')}
    ${cells.map(text => renderText('td', text)).join('')}
  </tr>`;
}

function renderTable(
  prescriptions: Prescription[],
  locale: DocumentLocale,
): string {
  const {t} = locale;
  const headings = [
    t('prescriptions.form.drug'),
    t('prescriptions.form.dose'),
    t('prescriptions.form.frequency'),
    t('prescriptions.form.duration'),
    t('prescriptions.pdf.startDate'),
  ].map(text => renderText('th', text, 'label'));
  const rows = prescriptions.map(row => renderRow(row, locale));
  return `<table>
    <thead><tr>${headings.join('')}</tr></thead>
    <tbody>${rows.join('')}</tbody>
  </table>`;
}

function renderSheet(
  prescriberId: string | null,
  document: PrescriptionDocument,
  locale: DocumentLocale,
): string {
  const {t} = locale;
  const prescriber = document.staffMembers.find(({id}) => id === prescriberId);
  const prescriptions = document.prescriptions.filter(
    ({created_by}) => created_by === prescriberId,
  );
  return `<section>
    <header>
      ${renderText('h1', document.clinicName)}
      ${renderText('p', t('prescriptions.pdf.title'))}
    </header>
    ${renderPatient(document, locale)}
    ${renderTable(prescriptions, locale)}
    <footer>
      <div>
        ${renderText('p', prescriber?.display_name ?? '', 'line strong')}
        ${renderText('p', t('prescriptions.pdf.prescriber'), 'label')}
      </div>
      <div>
        <p class="line"></p>
        ${renderText('p', t('prescriptions.pdf.signature'), 'label')}
      </div>
    </footer>
  </section>`;
}

/** Returns self-contained HTML with one sheet for each prescriber to sign. */
export function buildPrescriptionHtml(
  document: PrescriptionDocument,
  locale: DocumentLocale,
): string {
  const prescriberIds = new Set(
    document.prescriptions.map(({created_by}) => created_by),
  );
  const sheets = [...prescriberIds].map(id =>
    renderSheet(id, document, locale),
  );
  const direction = isRightToLeftLanguage(locale.language) ? 'rtl' : 'ltr';
  return `<!DOCTYPE html>
<html lang="${locale.language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <style>${PRESCRIPTION_STYLESHEET}</style>
  </head>
  <body>${sheets.join('')}</body>
</html>`;
}
