export * from './FakeServer';
export * from './FaultInjector';
