import {createMigratedDatabase} from '../support/server/testDatabase';

/** Creates the database that this run's tests copy. Without PostgreSQL, the run ends here. */
export default async function createTemplateDatabase() {
  process.env.TEST_DATABASE_TEMPLATE = (await createMigratedDatabase()).name;
}
