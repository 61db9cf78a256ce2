export const history = {
  title: 'History',
  insert: {
    patients: 'Patient added',
    appointments: 'Appointment booked',
    visits: 'Visit started',
    prescriptions: 'Prescription added',
    attachments: 'File attached',
    measurements: 'Measurement added',
  },
  update: {
    patients: 'Patient edited',
    appointments: 'Appointment changed',
    visits: 'Visit edited',
    prescriptions: 'Prescription changed',
    attachments: 'File changed',
    measurements: 'Measurement changed',
  },
  fields: {
    deleted: 'Deleted',
    staff_id: 'Clinician',
    start: 'Start',
    end: 'End',
    ended_at: 'Completed',
    reason: 'Reason',
    status: 'Status',
    appointment_id: 'Linked to an appointment',
  },
  values: {yes: 'Yes', no: 'No', empty: '(empty)'},
  imported: 'Imported from a patient list',
  recovered: 'Recovered from the phone of {{name}}',
  replacedValue: 'Was: {{value}}',
  lostValue: 'Not kept, because another phone also changed this',
  restoredPatient: 'This change restored the deleted patient.',
  pendingChanges:
    'Changes that this phone has not uploaded yet are not listed.',
  emptyTitle: 'No changes yet',
  emptyMessage:
    'Each change to this chart appears here once it has been uploaded.',
  offlineTitle: 'History needs a connection',
  offlineMessage:
    'It is kept on the clinic’s server, and loads when you are back online.',
};
