import {emailSchema, languageSchema} from '@chartwren/domain';
import {z} from 'zod';
import {readConfiguration} from '../configuration';
import {createPool} from '../database/pool';
import {withTransaction} from '../database/transaction';
import {systemClock} from '../dependencies';
import {getClinic} from '../staff/clinics';
import {createHeadInvitation} from '../staff/operatorActions';
import {
  deliverHeadInvitation,
  invitationEnvironmentSchema,
} from './headInvitation';
import {idOptionSchema, parseOptions} from './parseOptions';
import {runCommand} from './runCommand';

const USAGE =
  'npm run clinic:invite-head -- --clinic-id ID --head-email EMAIL [--language en|ar]';

const optionsSchema = z.object({
  'clinic-id': idOptionSchema,
  'head-email': emailSchema,
  language: languageSchema,
});

async function inviteHead(): Promise<void> {
  const {
    'clinic-id': clinicId,
    'head-email': email,
    language,
  } = parseOptions(optionsSchema, USAGE);
  const environment = readConfiguration(invitationEnvironmentSchema);
  const pool = createPool(environment.DATABASE_URL);
  const invitation = await withTransaction(pool, async client => {
    const {name: clinicName} = await getClinic(client, clinicId);
    const {code} = await createHeadInvitation(
      client,
      {clinicId, email},
      systemClock.now(),
    );
    return {clinicName, email, language, code};
  }).finally(() => pool.end());
  await deliverHeadInvitation(environment, invitation);
}

runCommand(inviteHead);
