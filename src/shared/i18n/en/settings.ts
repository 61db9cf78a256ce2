export const settings = {
  title: 'Settings',
  accountId: 'Account identifier: {{accountId}}',
  preferences: 'Preferences',
  language: 'Language',
  languages: {en: 'English', ar: 'العربية'},
  directionNotice:
    'The layout direction changes the next time you start Chartwren. Close the app completely and open it again.',
  lockTimeout: 'Lock timeout',
  lockAfter_one: 'After {{count}} minute in the background',
  lockAfter_other: 'After {{count}} minutes in the background',
  glucoseUnit: 'Glucose unit',
  devices: 'Devices',
  devicesHint: 'Monitors, scales and glucose meters',
  syncStatus: 'Sync status',
  syncStatusHint: 'Last sync and pending changes',
  staffHint: 'Members, roles and invitations',
  security: 'Account and data',
  version: 'Version {{version}}',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'The clinic’s records will be erased from this phone. They stay on the clinic’s server.',
    confirmLoss: 'Sign out and lose them',
  },
  erase: {
    label: 'Erase local data',
    title: 'Erase local data?',
    message:
      'The clinic’s records, your paired devices and your preferences will be erased from this phone, and you will be signed out. The records stay on the clinic’s server.',
    confirmLoss: 'Erase and lose them',
  },
  loss: {
    warning:
      'Not yet uploaded: {{items}}. They exist only on this phone and will be lost for good. To keep them, cancel and sync first.',
    readingsHint:
      'A reading uploads only after you save it to a chart, in Take reading.',
    changes_one: '{{count}} pending change',
    changes_other: '{{count}} pending changes',
    readings_one: '{{count}} unassigned reading',
    readings_other: '{{count}} unassigned readings',
    uploads_one: '{{count}} file',
    uploads_other: '{{count}} files',
  },
  otherPhones: {
    label: 'Erase my other phones',
    hint: 'If one is lost or stolen',
    title: 'Erase your other phones?',
    message:
      'Every other phone signed in to your account erases the clinic’s records the next time Chartwren connects on it. Changes that those phones have not sent will be lost. This phone stays signed in.',
    confirm: 'Erase other phones',
    done: 'Your other phones will be erased when they next connect.',
  },
};
