export * from './FakeMailer';
export * from './pushRelatedRows';
export * from './setUpServer';
export * from './testAccounts';
export * from './TestClient';
export * from './testDatabase';
export * from './TestServer';
