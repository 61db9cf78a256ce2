export const devices = {
  title: 'Devices',
  takeReading: 'Take reading',
  manage: 'Manage',
  enterByHand: 'Enter by hand',
  types: {bp: 'Blood pressure', scale: 'Scale', glucose: 'Glucose'},
  connection: {
    waiting: 'Waiting',
    connecting: 'Connecting',
    connected: 'Connected',
  },
  ready: {
    title: 'Ready for a reading',
    message:
      'Measure with one of the devices below. Keep this screen open until the values appear.',
  },
  none: {
    title: 'No devices paired',
    message:
      'Pair a blood pressure monitor, scale or glucose meter, and its readings arrive without typing.',
    action: 'Pair a device',
  },
  problems: {
    permission_denied: {
      title: 'Bluetooth is not allowed',
      message:
        'Chartwren needs the Bluetooth permission to receive readings. Allow it in Settings, where it may be called Nearby devices or Location.',
    },
    powered_off: {
      title: 'Bluetooth is off',
      message: 'Turn Bluetooth on to receive readings from your devices.',
    },
    unsupported: {
      title: 'This phone cannot connect to devices',
      message:
        'It does not have Bluetooth Low Energy. You can enter readings by hand.',
    },
    location_disabled: {
      title: 'Location is off',
      message:
        'This version of Android finds Bluetooth devices only while Location is on. Chartwren does not use your location.',
    },
    scan_failed: {
      title: 'The search for devices stopped',
      message:
        'Chartwren will try again in a few seconds. If this continues, turn Bluetooth off and on.',
    },
  },
  reading: {
    timeUnknown: 'time unknown',
    saved: 'Saved to chart',
    savedFor: 'In the chart of {{name}}',
    notSavedYet: 'Not saved yet. Check that it belongs to this patient.',
    whichPatient: 'Which patient is this reading for?',
    saveTo: 'Save to {{name}}',
    choosePatient: 'Choose patient',
    anotherPatient: 'Another patient',
    inProgressToday: 'In progress today',
    storageFailed:
      'This reading could not be saved on the phone. Write the values down, and check that the phone has free storage.',
  },
  discarded: {
    title: 'Reading not saved',
    malformed: 'The device sent an incomplete reading. Measure again.',
    control_solution:
      'The meter marked this as a control solution test, not a patient’s sample.',
    device_error:
      'The device reported a fault, such as movement, a loose cuff or a strip problem. Measure again.',
    too_high:
      'Glucose is above what the meter can measure. Check the patient and measure again.',
    too_low:
      'Glucose is below what the meter can measure. Check the patient and measure again.',
    unsupported:
      'Chartwren cannot read this kind of result from this device. Read it from the device’s display.',
    not_a_number: 'The device could not get a value. Measure again.',
    out_of_range:
      'The values are outside the range that the chart accepts. Check the device’s display and measure again.',
  },
  unassigned: {
    title: 'Unassigned readings',
    hint: 'These are in nobody’s chart. Tap one to save or dismiss it.',
    showMore: 'Show more',
    dismiss: 'Dismiss',
    dismissAll: 'Dismiss all',
    dismissTitle_one: 'Dismiss this reading?',
    dismissTitle_other: 'Dismiss {{count}} readings?',
    dismissMessage: 'A dismissed reading cannot be saved to a chart later.',
  },
  paired: {
    title: 'Paired devices',
    lastSeen: 'Last seen {{time}}',
    rename: 'Rename',
    name: 'Device name',
    forget: 'Forget',
    forgetTitle: 'Forget {{name}}?',
    forgetMessage:
      'Its saved readings stay in the charts. To pair it with another phone, also remove it in this phone’s Bluetooth settings.',
  },
  nearby: {
    title: 'Add a device',
    searching:
      'Searching. Put the device in pairing mode and keep it near the phone.',
    pair: 'Pair',
    pairDevice: 'Pair {{name}}',
    pairing:
      'If the phone asks, accept the pairing request or enter the code from the device.',
    paired: '{{name}} is paired',
    failed:
      'Pairing did not finish. Put the device in pairing mode and try again.',
    notSupported: 'Not supported',
  },
};
