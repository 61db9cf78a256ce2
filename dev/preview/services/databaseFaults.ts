import type {FakeDatabaseAdapter} from '../../fakes';
import type {PhoneStorage} from './PhoneStorage';

export const DATABASE_FAULTS = ['none', 'slow', 'unreadable', 'full'] as const;

export type DatabaseFault = (typeof DATABASE_FAULTS)[number];

const SLOW_STATEMENT_MS = 3000;

export function getDatabaseFault(storage: PhoneStorage): DatabaseFault {
  const storedFault = storage.getItem('databaseFault');
  return DATABASE_FAULTS.find(fault => fault === storedFault) ?? 'none';
}

export function injectDatabaseFault(
  database: FakeDatabaseAdapter,
  fault: DatabaseFault,
): void {
  database.isDiskFull = fault === 'full';
  database.beforeExecute = async sql => {
    if (fault === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_STATEMENT_MS));
    }
    if (fault === 'unreadable' && sql.includes('SELECT')) {
      throw new Error('disk I/O error');
    }
  };
}
