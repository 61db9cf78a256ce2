export * from './measurementForm';
export * from './trend';
export * from './units';
export * from './usualRanges';
