export * from './applyChanges';
export * from './editableFields';
export * from './history';
export * from './mergeFields';
export * from './pull';
export * from './push';
export * from './pushState';
