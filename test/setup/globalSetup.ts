import {createDatabaseName} from '../support/server/testDatabase';

/** Gives this Jest run a prefix of its own for the databases that it creates. */
export default function assignDatabasePrefix() {
  process.env.TEST_DATABASE_PREFIX = createDatabaseName('chartwren_test');
}
