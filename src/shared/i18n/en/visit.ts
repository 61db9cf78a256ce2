export const visit = {
  title: 'Visit',
  fields: {complaint: 'Complaint', notes: 'Notes', diagnosis: 'Diagnosis'},
  inProgress: 'In progress',
  completed: 'Completed',
  walkIn: 'Walk-in',
  noText: 'Nothing written',
  prescribe: 'Prescribe',
  followUp: 'Follow-up',
  noRecords: 'This visit’s readings, prescriptions and files will appear here.',
  missing: {
    title: 'This visit is not on this phone',
    message: 'Go back, and open the patient’s chart while you are online.',
  },
  saveStatus: {
    saved: 'Saved on this phone',
    savedShort: 'Saved',
    saving: 'Saving…',
    failed: 'Not saved',
  },
  unsaved: {
    failed: 'Your latest text could not be saved.',
    tooLong:
      'Not saved: this text has more than {{max}} characters. Shorten it.',
    title: 'Leave without saving?',
    message: 'Your latest text could not be saved. If you leave, it is lost.',
  },
  complete: {
    action: 'Complete',
    title: 'Complete the visit of {{name}}?',
    message: 'You can still edit it and add to it afterwards.',
    confirm: 'Complete visit',
    done: 'Visit completed',
    textUnsaved: 'The visit was not completed, because its text is not saved.',
  },
  enteredInError: {
    title: 'Mark this visit of {{name}} as entered in error?',
    message:
      'Its text, readings, prescriptions and files stay in the chart, struck through, and are left out of summaries. A prescription that it repeated becomes active again. This cannot be undone.',
    confirm: 'Mark visit',
  },
  replacedText: {
    changedElsewhere:
      'This was just changed on another phone. Both versions are kept.',
    title: '{{field}}: this text was replaced when two phones edited it',
    append: 'Append',
  },
  list: {
    newVisit: 'New visit',
    emptyTitle: 'No visits',
    emptyMessage:
      'Use See now for a patient who is here, or New visit for a phone call or a lab report.',
  },
  lastVisit: {
    title: 'Last visit',
    none: 'No earlier visits',
  },
  notDownloaded: 'Not on this phone yet',
};
