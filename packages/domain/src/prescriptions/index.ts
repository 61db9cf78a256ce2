export * from './doseNotation';
export * from './drugCompletion';
export * from './nameMatch';
export * from './prescriptionForm';
export * from './renewals';
export * from './repeat';
export * from './status';
