export * from './age';
export * from './allergies';
export * from './patientSearch';
export * from './similarNames';
