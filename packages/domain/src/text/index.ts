export * from './numbers';
export * from './searchText';
