import {migrateDatabase} from '../../../server/src/database/migrate';

// A separate process runs this file, because Jest cannot load node-pg-migrate.
migrateDatabase(String(process.env.DATABASE_URL));
