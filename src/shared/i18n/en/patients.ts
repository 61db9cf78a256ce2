export const patients = {
  title: 'Patients',
  newPatient: 'New patient',
  editPatient: 'Edit patient',
  age: {
    years_one: '{{count}} y',
    years_other: '{{count}} y',
    months_one: '{{count}} mo',
    months_other: '{{count}} mo',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  sex: {f: 'Female', m: 'Male', other: 'Other', unknown: 'Unknown'},
  sexUnknown: 'Sex unknown',
  recordNumber: 'No. {{recordNumber}}',
  allergies: {
    listed: 'Allergies: {{list}}',
    truncated: '{{label}} and {{hiddenCount}} more. Show all',
    none_known: 'No known allergies',
    not_recorded: 'Allergies not recorded',
  },
  fields: {
    full_name: 'Full name',
    birth_date: 'Birth date',
    sex: 'Sex',
    phone: 'Phone',
    record_number: 'Record number',
    allergies: 'Allergies',
    no_known_allergies: 'No known allergies',
    conditions: 'Chronic conditions',
  },
  search: {
    label: 'Search by name or birth date',
    otherPatients: 'Other patients',
    emptyTitle: 'No patients yet',
    emptyMessage: 'Add a patient to book appointments and keep their chart.',
    noMatchTitle: 'No matching patients',
    noMatchMessage:
      'Try part of the name, the birth date, or a phone or record number.',
    incomplete:
      'The patient list has not finished downloading, so a patient may be missing.',
  },
  form: {
    day: 'Day',
    month: 'Month',
    year: 'Year',
    pickBirthDate: 'Pick the birth date',
    phone: 'Phone (optional)',
    recordNumber: 'Record number (optional)',
    addAllergy: 'Add an allergy',
    addCondition: 'Add a condition',
    addAnother: 'Add another',
    save: 'Save patient',
    birthDateErrors: {
      incomplete_date: 'Enter the day, month and year.',
      incomplete_year: 'Enter all four digits of the year.',
      invalid_date: 'This date does not exist. Check the day, month and year.',
      future_birth_date: 'A birth date cannot be in the future.',
    },
  },
  duplicates: {
    title: 'Possible duplicate',
    message:
      'A patient with this birth date and a similar name already has a chart.',
    saveAnyway: 'Save as a new patient',
  },
  chart: {
    title: 'Patient chart',
    tabs: {
      summary: 'Summary',
      visits: 'Visits',
      prescriptions: 'Prescriptions',
      files: 'Files',
    },
    noConditions: 'None recorded',
    details: 'Details',
    book: 'Book',
    missingTitle: 'This patient is not available',
    missingMessage:
      'The patient was deleted, or has not reached this phone yet. Go back to choose another.',
  },
  deletion: {
    action: 'Delete patient',
    title: 'Delete {{name}}?',
    message:
      'The patient, their measurements and their appointments disappear from every phone in the clinic.',
    deleted: 'Patient deleted',
    has_visits: 'A patient who has visits cannot be deleted.',
    chart_not_downloaded:
      'This chart is not on this phone, so it may have visits. Connect and try again.',
  },
};
