import {timezoneSchema} from '@chartwren/domain';
import {z} from 'zod';
import {configurationSchema} from '../../server/src/configuration';

const portSchema = configurationSchema.shape.PORT;

export const developmentConfigurationSchema = z.object({
  // Loopback by default, because the test logins' password is public.
  DEV_HOST: z.string().default('127.0.0.1'),
  DEV_API_PORT: portSchema.default(3000),
  DEV_METRO_PORT: portSchema.default(8081),
  DEV_DATABASE_NAME: z
    .string()
    .regex(/^\w{1,63}$/, 'must be 1 to 63 letters, digits or underscores')
    .default('chartwren_dev'),
  DEV_CLINIC_TIMEZONE: timezoneSchema.default(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  ),
  DEV_CLOCK_OFFSET_MS: z.coerce.number().int().default(0),
});

export type DevelopmentConfiguration = z.infer<
  typeof developmentConfigurationSchema
>;
