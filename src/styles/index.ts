export * from './colors';
export * from './spacing';
export * from './theme';
export * from './typography';
