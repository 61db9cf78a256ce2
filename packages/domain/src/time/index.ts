export * from './calendarDate';
export * from './clinicTime';
export * from './durations';
