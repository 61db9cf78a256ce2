import {z} from 'zod';
import {configurationSchema, readConfiguration} from '../configuration';
import {createPool} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {systemClock} from '../dependencies';
import {revokeMemberAsOperator} from '../staff/operatorActions';
import {idOptionSchema, parseOptions} from './parseOptions';
import {runCommand} from './runCommand';

const USAGE = 'npm run staff:revoke -- --clinic-id ID --staff-id ID';

const optionsSchema = z.object({
  'clinic-id': idOptionSchema,
  'staff-id': idOptionSchema,
});

async function revokeStaff(): Promise<void> {
  const {'clinic-id': clinicId, 'staff-id': staffId} = parseOptions(
    optionsSchema,
    USAGE,
  );
  const {DATABASE_URL} = readConfiguration(
    configurationSchema.pick({DATABASE_URL: true}),
  );
  const pool = createPool(DATABASE_URL);
  const member = await withTransaction(pool, client =>
    revokeMemberAsOperator(client, {clinicId, staffId}, systemClock.now()),
  ).finally(() => pool.end());
  console.log(`revoked: ${member.id}`);
}

runCommand(revokeStaff);
