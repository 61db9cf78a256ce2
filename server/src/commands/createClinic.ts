import {parseArgs} from 'node:util';
import {
  emailSchema,
  languageSchema,
  requiredTextSchema,
  timezoneSchema,
} from '@chartwren/domain';
import {z} from 'zod';
import {
  configurationSchema,
  readConfiguration,
  rethrowAsConfigurationError,
} from '../configuration';
import {migrateDatabase} from '../database/migrate';
import {createPool} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {systemClock} from '../dependencies';
import type {Mailer} from '../mail/Mailer';
import {buildInvitationMessage} from '../mail/messages';
import {createSmtpMailer} from '../mail/smtpMailer';
import {insertClinic} from '../staff/clinics';
import {createInvitation, type Invitation} from '../staff/invitations';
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

const environmentSchema = configurationSchema
  .pick({DATABASE_URL: true, SMTP_URL: true, MAIL_FROM: true})
  .partial({SMTP_URL: true, MAIL_FROM: true});

type Options = z.infer<typeof optionsSchema>;

function readOptions(): Options {
  const {values} = parseArgs({
    options: {
      name: {type: 'string'},
      timezone: {type: 'string'},
      'head-email': {type: 'string'},
      language: {type: 'string'},
    },
  });
  return parseOptions(optionsSchema, values, USAGE);
}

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

/** Only warns of a failure: the code is printed, and a retry would add a second clinic. */
async function sendInvitation(
  mailer: Mailer,
  options: Options,
  code: string,
): Promise<void> {
  const {name: clinicName, 'head-email': email, language} = options;
  try {
    await mailer.send(
      buildInvitationMessage({clinicName, email, language, code, role: 'head'}),
    );
    console.error(`The invitation was e-mailed to ${email}.`);
  } catch (error) {
    console.error(`The e-mail failed (${error}). Give the code to the head.`);
  }
}

async function createClinic(): Promise<void> {
  const options = readOptions();
  const {DATABASE_URL, SMTP_URL, MAIL_FROM} =
    readConfiguration(environmentSchema);
  const {member, code} = await storeClinic(DATABASE_URL, options);
  console.log(`clinic_id: ${member.clinic_id}`);
  console.log(`invitation_code: ${code}`);
  if (SMTP_URL && MAIL_FROM) {
    await sendInvitation(createSmtpMailer(SMTP_URL, MAIL_FROM), options, code);
  } else {
    console.error(
      'SMTP_URL or MAIL_FROM is not set. Give the code to the head.',
    );
  }
}

runCommand(createClinic);
