import type {CalendarDate, Sex} from '@chartwren/domain';
import type {SeedPatient} from './types';

export const FEATURED_PATIENTS = {
  okafor: {
    full_name: 'Maryam Okafor',
    birth_date: '1959-07-14',
    sex: 'f',
    allergies: ['Penicillin', 'Latex'],
    conditions: ['Hypertension', 'Type 2 diabetes'],
  },
  rossi: {
    full_name: 'Elena Rossi',
    birth_date: '1968-02-23',
    sex: 'f',
    no_known_allergies: true,
    conditions: ['Type 2 diabetes'],
  },
  weber: {
    full_name: 'Jonas Weber',
    birth_date: '1991-11-02',
    sex: 'm',
    no_known_allergies: true,
    conditions: ['Asthma'],
  },
  haddad: {full_name: 'Layla Haddad', birth_date: '1987-04-18', sex: 'f'},
  nair: {full_name: 'Priya Nair', birth_date: '2019-09-30', sex: 'f'},
  cote: {full_name: 'Thomas Côté', birth_date: '1975-12-09', sex: 'm'},
  alHashimi: {
    full_name: 'عبد الرحمن بن محمد بن عبد العزيز الهاشمي',
    birth_date: '1951-03-05',
    sex: 'm',
    allergies: ['الأسبرين'],
    conditions: ['ارتفاع ضغط الدم'],
  },
  fernandez: {
    full_name: 'María de los Ángeles Fernández-Villanueva y Castellanos',
    birth_date: '1943-08-27',
    sex: 'f',
    allergies: [
      'Sulfamethoxazole and trimethoprim',
      'Iodinated contrast media',
      'Codeine',
      'Shellfish',
    ],
    conditions: [
      'Chronic kidney disease, stage 3',
      'Osteoarthritis',
      'Hypothyroidism',
    ],
  },
} satisfies Record<string, SeedPatient>;

const ROUTINE_PATIENT_ROWS: [string, CalendarDate, Sex][] = [
  ['Inés Ibáñez', '1984-03-01', 'f'],
  ['أحمد الخطيب', '1979-06-21', 'm'],
  ["Maeve O'Dwyer", '1996-01-15', 'f'],
  ['Tomas van Reek', '1962-10-08', 'm'],
  ['Mei Lin Chen', '1973-05-12', 'f'],
  ['Łukasz Søndergaard', '1988-08-03', 'm'],
  ['فاطمة الزهراء منصور', '1993-12-27', 'f'],
  ['Kwame Boateng', '1957-02-11', 'm'],
  ['Sofia Almeida', '2001-07-19', 'f'],
  ['Daniel Novak', '1981-09-24', 'm'],
  ['Aisha Rahman', '1966-04-06', 'f'],
  ['Oliver Bennett', '1949-11-30', 'm'],
  ['Yuki Tanaka', '1990-03-17', 'f'],
  ['يوسف إبراهيم', '2003-01-09', 'm'],
  ['Charlotte Dubois', '1977-06-02', 'f'],
  ['Mateo García', '1985-10-26', 'm'],
  ['Robin Ashworth', '1998-05-04', 'other'],
  ['Nadia Petrova', '1954-08-13', 'f'],
  ['Emre Yılmaz', '1970-12-20', 'm'],
  ['نور الهدى سليمان', '1982-02-28', 'f'],
  ['Samuel Adeyemi', '1964-07-07', 'm'],
  ['Ingrid Halvorsen', '1946-09-16', 'f'],
  ['Arjun Mehta', '1994-04-22', 'm'],
];

export const ROUTINE_PATIENTS: SeedPatient[] = ROUTINE_PATIENT_ROWS.map(
  ([full_name, birth_date, sex]) => ({
    full_name,
    birth_date,
    sex,
    no_known_allergies: true,
  }),
);

export const ALL_PATIENTS: SeedPatient[] = [
  ...Object.values(FEATURED_PATIENTS),
  ...ROUTINE_PATIENTS,
];
