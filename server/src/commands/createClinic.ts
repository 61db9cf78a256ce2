import {
  emailSchema,
  languageSchema,
  requiredTextSchema,
  timezoneSchema,
} from '@chartwren/domain';
import {z} from 'zod';
import {readConfiguration, rethrowAsConfigurationError} from '../configuration';
import {migrateDatabase} from '../database/migrate';
import {createPool} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {systemClock} from '../dependencies';
import {insertClinic} from '../staff/clinics';
import {createInvitation, type Invitation} from '../staff/invitations';
import {
  deliverHeadInvitation,
  invitationEnvironmentSchema,
} from './headInvitation';
import {parseOptions} from './parseOptions';
import {runCommand} from './runCommand';

const USAGE =
  'npm run clinic:create -- --name NAME --timezone Europe/Berlin --head-email EMAIL [--language en|ar]';

const optionsSchema = z.object({
  name: requiredTextSchema.trim(),
  timezone: timezoneSchema,
  'head-email': emailSchema,
  language: languageSchema,
});

type Options = z.infer<typeof optionsSchema>;

async function storeClinic(
  databaseUrl: string,
  options: Options,
): Promise<Invitation> {
  await migrateDatabase(databaseUrl).catch(
    rethrowAsConfigurationError('DATABASE_URL'),
  );
  const pool = createPool(databaseUrl);
  return withTransaction(pool, async client => {
    const nowMs = systemClock.now();
    const {id: clinicId} = await insertClinic(client, options, nowMs);
    return createInvitation(
      client,
      {clinicId, email: options['head-email'], role: 'head'},
      nowMs,
    );
  }).finally(() => pool.end());
}

async function createClinic(): Promise<void> {
  const options = parseOptions(optionsSchema, USAGE);
  const environment = readConfiguration(invitationEnvironmentSchema);
  const {member, code} = await storeClinic(environment.DATABASE_URL, options);
  console.log(`clinic_id: ${member.clinic_id}`);
  await deliverHeadInvitation(environment, {
    clinicName: options.name,
    email: options['head-email'],
    language: options.language,
    code,
  });
}

runCommand(createClinic);
