export * from './units';
export * from './usualRanges';
