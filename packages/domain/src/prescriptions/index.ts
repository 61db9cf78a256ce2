export * from './doseNotation';
export * from './drugCompletion';
export * from './nameMatch';
export * from './prescriptionForm';
export * from './repeat';
export * from './status';
