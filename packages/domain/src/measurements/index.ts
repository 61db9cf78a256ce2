export * from './measurementForm';
export * from './units';
export * from './usualRanges';
