import {appointmentStatusSchema, MAX_NOTE_LENGTH} from '@chartwren/domain';
import {
  setUpExport,
  type ChartOverrides,
} from '../../../test/support/fhir/setUpExport';
import {loadValidator} from '../../../test/support/fhir/validator';

const RESOURCE_TYPES = [
  'Organization',
  'Practitioner',
  'Patient',
  'AllergyIntolerance',
  'Condition',
  'Appointment',
  'Encounter',
  'MedicationRequest',
  'Observation',
  'DocumentReference',
];

const ODD_TEXTS = [
  ' ',
  '\u0001',
  '  padded\t\n',
  'a\u000bb\u001b\uffff',
  '</div><b>&',
  '../..',
  'ليلى 💊\r\nحداد',
];

function fillTextFields(text: string): ChartOverrides {
  return {
    patients: {
      full_name: text,
      phone: text,
      record_number: text,
      allergies: [text, text],
      conditions: [text, text],
    },
    appointments: {reason: text},
    visits: {complaint: text, notes: text, diagnosis: text},
    prescriptions: {drug: text, dose: text, frequency: text},
    attachments: {file_name: text, mime: text},
    measurements: {source: 'device', device_name: text},
  };
}

const CHARTS: ChartOverrides[] = [
  ...ODD_TEXTS.map(fillTextFields),
  ...appointmentStatusSchema.options.map(status => ({appointments: {status}})),
  {patients: {deleted: true, no_known_allergies: true}},
  {visits: {appointment_id: null, notes: 'ن'.repeat(MAX_NOTE_LENGTH)}},
  {
    visits: {
      started_at: '2027-02-10T09:00:00.000Z',
      ended_at: '2027-02-10T08:59:00.000Z',
    },
  },
  {prescriptions: {duration_days: null, status: 'ended'}},
  {prescriptions: {duration_days: 1}, attachments: {size_bytes: 0}},
  {measurements: {pulse: null, visit_id: null}},
  {
    measurements: {
      type: 'weight',
      weight_kg: 68.5,
      systolic: null,
      diastolic: null,
      pulse: null,
    },
  },
  {
    measurements: {
      type: 'glucose',
      glucose_mmol: 5.4,
      systolic: null,
      diastolic: null,
      pulse: null,
    },
  },
  {
    visits: {entered_in_error: true, notes: 'Wrong chart', diagnosis: 'Gout'},
    prescriptions: {entered_in_error: true},
    attachments: {entered_in_error: true},
    measurements: {entered_in_error: true},
  },
];

const {createClinic} = setUpExport();
const listIssues = loadValidator(RESOURCE_TYPES);

async function exportCharts() {
  const clinic = await createClinic();
  await clinic.insertChartWithFile(Buffer.from('scan'), {
    prescriptions: {created_by: clinic.head.staffId},
  });
  for (const chart of CHARTS) {
    await clinic.insertChart(chart);
  }
  return clinic.runExport();
}

let result: Awaited<ReturnType<typeof exportCharts>>;

beforeAll(async () => {
  result = await exportCharts();
});

function listResourceKeys() {
  return result.resources.map(({resourceType, id}) => `${resourceType}/${id}`);
}

it.each(RESOURCE_TYPES)('writes valid %s resources', type => {
  const resources = result.resources.filter(
    ({resourceType}) => resourceType === type,
  );

  expect(resources).not.toEqual([]);
  expect(resources.flatMap(resource => listIssues(resource))).toEqual([]);
});

it.each([
  ['85354-9', 'us-core-blood-pressure'],
  ['8867-4', 'heartrate'],
  ['29463-7', 'bodyweight'],
])('writes LOINC %s in the vital signs profile %s', (loinc, profileId) => {
  const observation = result
    .listResources('Observation')
    .find(({code}) => code.coding?.[0].code === loinc);

  expect(listIssues(observation!, profileId)).toEqual([]);
});

it('resolves every reference', () => {
  const references = JSON.stringify(result.resources).match(
    /(?<="reference":")[^"]+/g,
  );

  expect(listResourceKeys()).toEqual(expect.arrayContaining(references!));
});

it('gives every resource its own id', () => {
  expect(new Set(listResourceKeys()).size).toBe(result.resources.length);
});

it('writes no empty element', () => {
  expect(JSON.stringify(result.resources)).not.toMatch(/:null|""|\[\]|\{\}/);
});
