export * from './FakeMailer';
export * from './TestClient';
export * from './testAccounts';
export * from './testDatabase';
export * from './TestServer';
export * from './setUpServer';
