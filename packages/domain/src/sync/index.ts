export * from './applyChanges';
export * from './editableFields';
export * from './fieldValues';
export * from './history';
export * from './mergeFields';
export * from './pull';
export * from './push';
export * from './pushState';
