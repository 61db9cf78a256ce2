// FakeDatePicker is not exported here: it imports React Native.
export * from './createFakeServices';
export * from './FakeAppState';
export * from './FakeClock';
export * from './FakeDatabaseAdapter';
export * from './FakeDeviceAuthentication';
export * from './FakeHaptics';
export * from './FakeLocale';
export * from './FakeNetwork';
export * from './FakePermissions';
export * from './FakeSecureStorage';
export * from './FakeSplashScreen';
export * from './files/createFakeFileServices';
