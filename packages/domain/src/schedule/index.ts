export * from './appointmentForm';
export * from './booking';
export * from './followUp';
export * from './segments';
export * from './status';
export * from './timeline';
export * from './timeRange';
