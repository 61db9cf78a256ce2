import type {PatientDetails} from '@chartwren/domain';
import {buildPatient} from '../../../test/factories';
import {planImport} from './importPlan';
import {parsePatientList} from './patientList';

const PATIENT = buildPatient({
  full_name: 'Zoë Núñez',
  birth_date: '1979-05-04',
  record_number: '00731',
});

function planRows(
  rows: Partial<PatientDetails>[],
  knownPatients: PatientDetails[] = [],
) {
  return planImport(
    rows.map((row, index) => ({
      line: index + 2,
      cells: Object.values(row).map(String),
      details: {...PATIENT, ...row},
    })),
    knownPatients,
  );
}

describe('against the clinic', () => {
  it.each([
    {},
    {record_number: null},
    {record_number: '731'},
    {record_number: null, full_name: 'NUNEZ, Zoe'},
    {full_name: 'Zoë de Wit'},
  ])('recognizes the patient in a row with %j', row => {
    expect(planRows([row], [PATIENT])).toMatchObject({
      newPatients: [],
      existingCount: 1,
    });
  });

  it('adds a namesake who has another record number', () => {
    expect(
      planRows([{record_number: '00900'}], [PATIENT]).newPatients,
    ).toHaveLength(1);
  });

  it.each([{allergies: ['Codeine']}, {full_name: 'Núñez Zoë'}])(
    'names a skipped row that has %j',
    row => {
      expect(planRows([row], [PATIENT]).differingRows).toEqual([
        {line: 2, patient: PATIENT},
      ]);
    },
  );

  it('refuses two namesakes who match one patient', () => {
    expect(() =>
      planRows(
        [{}, {record_number: '00900'}],
        [{...PATIENT, record_number: null}],
      ),
    ).toThrow('line 3: matches the same patient of the clinic as line 2');
  });

  it("refuses another patient's record number", () => {
    const row = {full_name: 'Piet de Wit', birth_date: '1952-09-23'};

    expect(() => planRows([row], [PATIENT])).toThrow(
      'line 2: record number belongs to another patient',
    );
  });
});

describe('within the file', () => {
  it('adds a repeated row once', () => {
    expect(planRows([{}, {}])).toMatchObject({
      newPatients: [PATIENT],
      repeatedCount: 1,
    });
  });

  it.each([
    ['an accent', 'Nguyễn Thị Thúy,', 'Nguyễn Thị Thùy,'],
    ['word order', 'Ahmed Omar Ali,', 'Omar Ahmed Ali,'],
    ['an ignored column', 'Müller,Hans', 'Müller,Peter'],
  ])(
    'does not merge two people who differ only in %s',
    (_difference, first, second) => {
      const {patients} = parsePatientList(
        `DOB,Name,Vorname\n2010-01-01,${first}\n2010-01-01,${second}`,
        {today: '2027-02-10'},
      );

      expect(() => planImport(patients, [])).toThrow(/line 3: .* line 2/);
    },
  );

  it.each([{allergies: ['Codeine']}, {full_name: 'Ana Núñez'}])(
    'refuses a second row with %j',
    row => {
      expect(() => planRows([{}, row])).toThrow(/line 3: .* line 2/);
    },
  );
});
