import {parsePatientList, type PatientListOptions} from './patientList';
import {MAX_IMPORT_ROW_COUNT} from './table';

const CLEAN_ROWS = [
  [
    'full_name',
    'birth_date',
    'sex',
    'phone',
    'record_number',
    'allergies',
    'conditions',
  ],
  [
    'Zoë Núñez',
    '1979-05-04',
    'f',
    '+44 7700 900001',
    '00731',
    'Codeine; Peanuts',
    'Migraine',
  ],
  ['Piet de Wit', '1952-09-23', 'm', '', '00732', 'NKDA', ''],
  ["Orla O'Shea", '2020-12-06', 'f', '', '00733', '', ''],
];

function toCsv(rows: string[][], delimiter = ',', lineEnd = '\n') {
  return rows.map(cells => cells.join(delimiter) + lineEnd).join('');
}

function parseText(text: string, options?: Partial<PatientListOptions>) {
  return parsePatientList(text, {today: '2027-02-10', ...options});
}

function readDetails(text: string, options?: Partial<PatientListOptions>) {
  return parseText(text, options).patients.map(({details}) => details);
}

function readBirthDates(
  dates: string[],
  options?: Partial<PatientListOptions>,
) {
  const text = toCsv([
    ['Name', 'DOB'],
    ...dates.map(date => ['Piet de Wit', date]),
  ]);
  return readDetails(text, options).map(details => details.birth_date);
}

describe('a clean list', () => {
  it('gives every field', () => {
    expect(readDetails(toCsv(CLEAN_ROWS))[0]).toEqual({
      full_name: 'Zoë Núñez',
      birth_date: '1979-05-04',
      sex: 'f',
      phone: '+44 7700 900001',
      record_number: '00731',
      allergies: ['Codeine', 'Peanuts'],
      no_known_allergies: false,
      conditions: ['Migraine'],
    });
  });

  it('distinguishes no known allergies from allergies not recorded', () => {
    expect(readDetails(toCsv(CLEAN_ROWS)).slice(1)).toMatchObject([
      {allergies: [], no_known_allergies: true},
      {allergies: [], no_known_allergies: false},
    ]);
  });
});

describe('the same list as spreadsheets save it', () => {
  const quotedRows = CLEAN_ROWS.map(cells => cells.map(cell => `"${cell}"`));
  const spreadsheetExport = [
    'Active patients;;;;;;;;',
    ';;;;;;;;',
    'Surname;Given Name; D.O.B. ;GENDER;Cell phone;Chart #;Allergy;Problem list;Postcode',
    'Núñez;Zoë;04.05.1979;Female;+44 7700 900001;00731;"Codeine; Peanuts";Migraine;N1',
    ';;;;;;;;N9',
    'de Wit; Piet ;23.9.1952;MALE;N/A;00732;No known allergies;None;N2',
    "O'Shea;Orla;6.12.2020;F;-;00733",
  ].join('\r\n');

  it.each([
    ['semicolons', toCsv(quotedRows, ';')],
    ['tabs', toCsv(CLEAN_ROWS, '\t')],
    ['tabs and quotation marks', toCsv(quotedRows, '\t')],
    ['spaces after commas', toCsv(quotedRows, ', ')],
    ['carriage returns', toCsv(CLEAN_ROWS, ',', '\r')],
    ['blank rows', toCsv(CLEAN_ROWS, ',', '\r\n,,\n \n')],
    [
      'a title with quotation marks',
      `Report "All patients", page 1\n${toCsv(CLEAN_ROWS, '\t')}`,
    ],
    ['a repeated header', toCsv([...CLEAN_ROWS, CLEAN_ROWS[0]])],
    [
      'a delimiter after each data row',
      toCsv([CLEAN_ROWS[0]]) + toCsv(CLEAN_ROWS.slice(1), ',', ',\n'),
    ],
    ['reversed columns', toCsv(CLEAN_ROWS.map(cells => [...cells].reverse()))],
    ['decomposed accents', toCsv(CLEAN_ROWS).normalize('NFD')],
    ['no-break spaces', toCsv(CLEAN_ROWS).replace(/ /g, '\u00a0')],
    ['other headers and spellings', spreadsheetExport],
  ])('gives the same patients with %s', (_variant, text) => {
    expect(readDetails(text)).toEqual(readDetails(toCsv(CLEAN_ROWS)));
  });
});

describe('columns', () => {
  it('names those that it ignores', () => {
    const {ignoredColumns} = parseText(
      'Name,DOB,Patient ID,MRN,,\nPiet de Wit,1952-09-23,9,00732,x,',
    );

    expect(ignoredColumns).toEqual(['Patient ID', 'column 5']);
  });

  it.each([
    ['First name,Middle name,Last name', 'Piet,Jan,de Wit'],
    ['Name,Surname', 'Piet Jan,de Wit'],
    ['Name,Surname', 'Piet Jan de Wit,de Wit'],
    ['Name,First name', 'de Wit,Piet Jan'],
    ['Full name,First name,Last name', 'Piet Jan de Wit,Piet,de Wit'],
    ['Full name,First name,Last name', ',Piet Jan,de Wit'],
    ['Patient,First name,Last name', '1042,Piet Jan,de Wit'],
    ['First name,Middle name,Last name', 'Piet Jan,NULL,de Wit'],
    ['اسم المريض', 'Piet Jan de Wit'],
  ])('reads the name from %s: %s', (headers, cells) => {
    const [details] = readDetails(
      `${headers},DOB (yyyy-mm-dd)\n${cells},1952-09-23`,
    );

    expect(details.full_name).toBe('Piet Jan de Wit');
  });

  it.each([
    ['Patient #', '00732', {record_number: '00732'}],
    ['Phone,Next of kin,Phone', ',Anna,555 0100', {phone: null}],
    ['Allergy 1,Allergy 2', 'Codeine,Latex', {allergies: ['Codeine', 'Latex']}],
  ])('reads %s: %s', (headers, cells, expected) => {
    expect(
      readDetails(`Name,DOB,${headers}\nPiet,1952-09-23,${cells}`),
    ).toMatchObject([expected]);
  });

  it.each(['', 'Surname,DOB\nde Wit,1952-09-23', '"Name,DOB'])(
    'refuses %j for its missing header',
    text => {
      expect(() => parseText(text)).toThrow('no header');
    },
  );
});

describe('several allergy columns', () => {
  it.each([
    ['Codeine,Peanuts', ['Codeine', 'Peanuts'], false],
    ['NKDA,Peanuts', ['Peanuts'], false],
    ['NKDA,None', [], true],
    [',None', [], false],
  ])('reads %s', (cells, allergies, noKnownAllergies) => {
    const text = `Name,DOB,Drug allergies,Food allergies\nZoë,1979-05-04,${cells}`;

    expect(readDetails(text)).toMatchObject([
      {allergies, no_known_allergies: noKnownAllergies},
    ]);
  });
});

describe('date order', () => {
  it('follows a date that can only be month-first', () => {
    expect(readBirthDates(['5/4/1979', '9/23/1952'])).toEqual([
      '1979-05-04',
      '1952-09-23',
    ]);
  });

  it('is not needed when day and month are equal', () => {
    expect(readBirthDates(['5/5/1979'])).toEqual(['1979-05-05']);
  });

  it('is not inferred from a month name or an impossible date', () => {
    expect(() =>
      readBirthDates(['04/05/1979', '23 Sep 1952', '31/02/1960']),
    ).toThrow(/line 2: .*--date-order/);
  });

  it('is not inferred from dates that disagree', () => {
    expect(() => readBirthDates(['23/9/1952', '9/23/1952'])).toThrow(
      /line 2: .* line 3 is month-first/,
    );
  });

  it.each([
    ['dmy', '1979-05-04'],
    ['mdy', '1979-04-05'],
  ] as const)('follows the option %s', (dateOrder, expected) => {
    expect(readBirthDates(['04/05/1979'], {dateOrder})).toEqual([expected]);
  });

  it('refuses a date that contradicts the option', () => {
    expect(() => readBirthDates(['23/9/1952'], {dateOrder: 'mdy'})).toThrow(
      'not a valid date in --date-order mdy',
    );
  });
});

describe('bad rows', () => {
  const header = 'Name,DOB,Allergies,Conditions\n';

  it('are all reported, by their line in the file', () => {
    const rows =
      'Zoë,1979-05-04,"Codeine\r\nPeanuts",\n\n,1960-01-01\nPiet,23-Sep-52\nOrla,2027-02-11';

    expect(() => parseText(header + rows)).toThrow(
      [
        'line 5: full name is missing',
        'line 6: birth date "23-Sep-52" has a two-digit year; write all four digits',
        'line 7: birth date "2027-02-11" is in the future',
      ].join('\n'),
    );
  });

  it('include a row whose other delimiter puts it in an ignored column', () => {
    expect(() => parseText('Postcode,Name,DOB\nN1;Zoë;1979-05-04')).toThrow(
      'line 2: full name is missing',
    );
  });

  it.each([
    [
      'an unquoted comma',
      'Zoë,1979-05-04,Codeine, Peanuts,\nPiet,1952-09-23,,',
      '5 values for 4 columns',
    ],
    [
      'an unquoted comma in the only row',
      'Zoë,1979-05-04,Codeine, Peanuts,',
      '5 values for 4 columns',
    ],
    [
      'a quotation that never ends',
      'Zoë,1979-05-04,,"Migraine\nPiet,1952-09-23,,',
      'a quotation mark',
    ],
    [
      'a quotation that runs into a later row',
      'Zoë,1979-05-04,,"Migraine\nPiet,1952-09-23,,"Gout"',
      'a quotation mark',
    ],
    ['a number as a name', '1042,1979-05-04', 'full name "1042" has no letter'],
    [
      'an overlong name',
      `${'a'.repeat(256)},1979-05-04`,
      'full name is longer than 255 characters',
    ],
  ])('include %s', (_fault, rows, cause) => {
    expect(() => parseText(header + rows)).toThrow(`line 2: ${cause}`);
  });
});

it('refuses a file above the row limit', () => {
  const text = `Name,DOB${'\na,b'.repeat(MAX_IMPORT_ROW_COUNT)}`;

  expect(() => parseText(text)).toThrow('exceeds the limit');
});
