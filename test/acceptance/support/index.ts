export * from './accessSteps';
export type {AcceptancePhone} from './AcceptancePhone';
export * from './createSchedule';
export * from './environment';
export * from './interactions';
export * from './openVisit';
