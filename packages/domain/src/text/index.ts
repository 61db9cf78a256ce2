export * from './editDistance';
export * from './html';
export * from './numbers';
export * from './searchText';
export * from './whitespace';
