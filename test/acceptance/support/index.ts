export * from './environment';
export * from './interactions';
export type {TestPhone} from './TestPhone';
