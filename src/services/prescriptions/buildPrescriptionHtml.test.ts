import type {Language} from '@chartwren/domain';
import {
  buildPatient,
  buildPrescription,
  buildStaffMember,
} from '../../../test/factories';
import {createI18n} from '../../shared/i18n/createI18n';
import {createFormatter} from '../../shared/utils/formatter';
import {
  buildPrescriptionHtml,
  type PrescriptionDocument,
} from './buildPrescriptionHtml';

function buildHtml(
  overrides: Partial<PrescriptionDocument>,
  language: Language = 'en',
) {
  const {t} = createI18n(language);
  return buildPrescriptionHtml(
    {
      clinicName: 'Alder Street Clinic',
      patient: buildPatient(),
      patientDetails: '56 y · Female · 20 May 1970',
      allergyText: 'No known allergies',
      prescriptions: [buildPrescription()],
      staffMembers: [],
      ...overrides,
    },
    {language, t, formatter: createFormatter(language, 'UTC', t)},
  );
}

it('escapes each of the nine values that come from users', () => {
  const markup = '<img src=x>';
  const prescriber = buildStaffMember({display_name: markup});

  const html = buildHtml({
    clinicName: markup,
    patient: {full_name: markup, record_number: markup},
    patientDetails: markup,
    allergyText: markup,
    prescriptions: [
      buildPrescription({
        drug: markup,
        dose: markup,
        frequency: markup,
        created_by: prescriber.id,
      }),
    ],
    staffMembers: [prescriber],
  });

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62;/g)).toHaveLength(9);
});

it('gives each prescriber a sheet with only their prescriptions', () => {
  const haddad = buildStaffMember({display_name: 'Dr Haddad'});
  const weber = buildStaffMember({display_name: 'Dr Weber'});

  const html = buildHtml({
    prescriptions: [
      buildPrescription({drug: 'Ramipril', created_by: haddad.id}),
      buildPrescription({drug: 'Metformin', created_by: weber.id}),
    ],
    staffMembers: [haddad, weber],
  });

  const sheets = html.split('<section>').slice(1);
  expect(
    sheets.map(sheet => sheet.match(/Ramipril|Metformin|Dr \w+|Signature/g)),
  ).toEqual([
    ['Ramipril', 'Dr Haddad', 'Signature'],
    ['Metformin', 'Dr Weber', 'Signature'],
  ]);
});

it('writes an Arabic document from right to left', () => {
  const html = buildHtml({}, 'ar');

  expect(html).toContain('<html lang="ar" dir="rtl">');
  expect(html).toContain('7\u00a0أيام');
});
