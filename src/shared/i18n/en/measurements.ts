export const measurements = {
  latestVitals: 'Latest vitals',
  add: 'Add measurement',
  enteredByHand: 'Entered by hand',
  device: 'Device',
  today: 'today',
  pulse: 'pulse {{pulse}}',
  emptyTitle: 'No measurements',
  emptyMessage: 'Take a reading from a device, or enter one by hand.',
  types: {bp: 'Blood pressure', weight: 'Weight', glucose: 'Glucose'},
  levels: {high: 'High', low: 'Low'},
  pulseLevels: {high: 'High pulse', low: 'Low pulse'},
  trend: {
    title: 'Trend',
    description:
      'Trend from {{first}} on {{firstDate}} to {{last}} on {{lastDate}}',
    usualRange: 'Usual adult range: {{min}} to {{max}}',
  },
  fields: {
    systolic: 'Systolic',
    diastolic: 'Diastolic',
    pulse: 'Pulse (optional)',
    weight_kg: 'Weight',
    glucose_mmol: 'Glucose',
  },
  form: {
    unit: 'Unit',
    pulseUnit: 'bpm',
    save: 'Save measurement',
    saved: 'Saved to chart',
    outOfRange: 'Enter a value from {{min}} to {{max}} {{unit}}.',
    systolicNotAboveDiastolic: 'Systolic must be higher than diastolic.',
  },
  enteredInError: {
    title: 'Mark {{measurement}} as entered in error?',
    message:
      'It stays in the chart, struck through, and is left out of vitals and trends. This cannot be undone.',
    confirm: 'Mark as error',
  },
};
