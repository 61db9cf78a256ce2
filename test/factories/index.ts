export * from './changes';
export * from './chart';
export * from './pushFixture';
export * from './rows';
export * from './schedule';
