export const prescriptions = {
  activeTitle: 'Active prescriptions',
  noneActive: 'No active prescriptions',
  active: 'Active',
  ended: 'Ended',
  emptyTitle: 'No prescriptions',
  emptyMessage: 'Open a visit to prescribe.',
  ongoing: 'ongoing',
  until: 'until {{date}}',
  dayCount_one: '{{count}}\u00a0day',
  dayCount_other: '{{count}}\u00a0days',
  stop: {
    action: 'Stop prescription',
    title: 'Stop {{prescription}}?',
    message: 'It moves to the ended prescriptions. You can repeat it later.',
    confirm: 'Stop',
  },
  enteredInError: {
    title: 'Mark {{prescription}} as entered in error?',
    message:
      'It stays in the chart, struck through, and is left out of summaries. This cannot be undone.',
    renewal:
      'The prescription that this one repeated becomes active again, unless it has run out or the drug was prescribed since.',
    confirm: 'Mark prescription',
  },
  form: {
    title: 'Add prescription',
    repeat: 'Repeat an earlier prescription',
    repeatItem: 'Repeat {{name}}, {{course}}',
    renewal: 'Saving ends the prescription that this one repeats.',
    visitInError:
      'This visit was just marked as entered in error. To prescribe, start a new visit.',
    drug: 'Drug',
    dose: 'Dose',
    frequency: 'Frequency',
    duration: 'Duration',
    durationUnit: 'days',
    durationHint: 'Leave empty if ongoing.',
    invalidDuration: 'Enter a whole number of days from 1 to {{max}}.',
    save: 'Save prescription',
  },
  frequencies: {
    onceDaily: 'Once daily',
    twiceDaily: 'Twice daily',
    threeTimesDaily: 'Three times daily',
    atNight: 'At night',
    asNeeded: 'As needed',
  },
  notationHints: {
    missing_leading_zero:
      'Put a zero before the decimal point: “.5” can be misread as 5.',
    trailing_zero: 'Leave out the final zero: “5.0” can be misread as 50.',
    abbreviated_units:
      'Write “units”: “U” can be misread as 0, and “IU” as IV.',
    microgram_symbol: 'Write “mcg”: “µg” can be misread as mg.',
    abbreviated_daily:
      'Write “daily” or “every other day”: “QD” and “QOD” can be misread as QID.',
  },
  nameMatch: {
    allergyTitle: 'This name matches an allergy',
    duplicateTitle: 'This name matches an active prescription',
    allergy: '{{name}} has a recorded allergy to {{allergies}}.',
    duplicate: '{{name}} already has {{prescriptions}}.',
    limits:
      'Only names are compared with allergies and active prescriptions. Drug classes, brands, interactions and doses are not checked.',
    confirm: 'Prescribe anyway',
  },
  pdf: {
    share: 'Share or print prescriptions',
    failed: 'The PDF could not be made. Check the free storage and try again.',
    title: 'Prescription',
    patient: 'Patient',
    recordNumber: 'Record number {{number}}',
    startDate: 'Start date',
    prescriber: 'Prescriber',
    signature: 'Signature',
  },
};
