export const sync = {
  title: 'Sync status',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  badge: {
    label: 'Sync status: {{summary}}',
    pending_one: '{{count}} pending change',
    pending_other: '{{count}} pending changes',
  },
  summary: {
    needs_review: 'Needs your attention',
    offline: 'Offline',
    interrupted: 'Sync did not finish',
    pending: 'Changes waiting to upload',
    downloading: 'Downloading the clinic’s records',
    synced: 'Up to date',
  },
  syncing: 'Syncing…',
  syncedMessage: 'Everything you saved on this phone has reached the clinic.',
  offlineMessage:
    'You can keep working. Changes are saved on this phone and upload when you are back online.',
  progress: {
    rows: 'Records downloaded: {{completedCount}}',
    charts: 'Charts downloaded: {{completedCount}} of {{totalCount}}',
  },
  wrongDate: {
    title: 'This phone’s date or time is wrong',
    message:
      'Correct it in the phone’s settings, so that visits and readings get the right time. Your changes are kept.',
  },
  download: {
    day: {
      downloading: 'Downloading this day…',
      missingTitle: 'This day is not on this phone',
      missingMessage:
        'It may have appointments that are not shown. It downloads at the next sync, and you can still book.',
    },
    chart: {
      downloading: 'Downloading this chart…',
      missingTitle: 'This chart is not on this phone',
      missingMessage:
        'It may have visits, prescriptions and files that are not shown. It downloads at the next sync, and you can still add to it.',
    },
  },
  sections: {
    failed: 'Failed ({{itemCount}})',
    conflicts: 'Changed by someone else ({{itemCount}})',
    pending: 'Waiting to upload ({{itemCount}})',
  },
  newRow: {
    patients: 'New patient {{name}}',
    appointments: 'Appointment for {{name}}',
    visits: 'Visit for {{name}}',
    prescriptions: 'Prescription for {{name}}',
    attachments: 'File for {{name}}',
    measurements: 'Measurement for {{name}}',
  },
  changedRow: {
    patients: 'Details of {{name}}',
    appointments: 'Appointment change for {{name}}',
    visits: 'Visit change for {{name}}',
    prescriptions: 'Prescription change for {{name}}',
    attachments: 'File change for {{name}}',
    measurements: 'Measurement change for {{name}}',
  },
  deletedPatient: 'Deletion of {{name}}',
  unknownPatient: 'an unknown patient',
  changedFields: 'Changed: {{fields}}',
  savedAt: 'Saved {{time}}',
  fieldValue: '{{field}}: {{value}}',
  retriesAutomatically:
    'It is kept on this phone and sent again at every sync.',
  itemAction: '{{action}}: {{item}}',
  discardPrompt: {
    title: 'Discard this change?',
    message:
      '“{{item}}” will be removed from this phone and will not reach the clinic. This cannot be undone.',
  },
  conflict: {
    lostValues: 'Your change, not applied',
    keptValues: 'The clinic’s record',
    patientKept:
      'The patient was not deleted, because a visit has been recorded.',
  },
  reasons: {
    unreachable: 'The clinic’s server could not be reached.',
    timeout: 'The clinic’s server took too long to answer.',
    invalid_reply:
      'Something other than the clinic’s server answered. This Wi-Fi may need you to sign in.',
    server_error: 'The clinic’s server had a problem.',
    storage_full:
      'This phone’s storage is full, so it cannot sync. Free some space.',
    unexpected: 'Something went wrong on this phone. Try again.',
    request_refused: 'The clinic’s server refused this change.',
    invalid_change: 'The clinic’s server could not read this change.',
    invalid_value: 'The clinic’s server did not accept one of these values.',
    unknown_field:
      'The clinic’s server is too old to store this change. Ask your clinic head.',
    immutable_field: 'One of these values can no longer be changed.',
    duplicate_id: 'The clinic already has this record.',
    row_not_found: 'The record that you changed has not reached the clinic.',
    reference_not_found:
      'The patient, appointment or visit that it belongs to has not reached the clinic.',
    patient_mismatch: 'Its visit or appointment belongs to another patient.',
    wrong_clinic: 'It belongs to another clinic.',
  },
};
