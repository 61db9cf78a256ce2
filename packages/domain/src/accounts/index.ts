export * from './apiErrors';
export * from './credentials';
export * from './languages';
export * from './replies';
export * from './requests';
