export * from './age';
export * from './allergies';
export {parseMonthName} from './birthDateQuery';
export * from './history';
export * from './patientForm';
export * from './patientSearch';
export * from './similarNames';
