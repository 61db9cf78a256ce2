export * from './fileMetadata';
