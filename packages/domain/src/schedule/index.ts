export * from './appointmentForm';
export * from './booking';
export * from './segments';
export * from './status';
export * from './timeline';
export * from './timeRange';
