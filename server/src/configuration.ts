import express from 'express';
import {z} from 'zod';

const requiredSchema = z.string('is not set');

function isValidTrustProxy(value: number | string): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

export const configurationSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgresql://',
  ),
  PORT: requiredSchema
    .refine(
      port => /^\d+$/.test(port) && Number(port) <= 65_535,
      'must be an integer from 0 to 65535',
    )
    .transform(Number),
  HOST: z.string().optional(),
  SMTP_URL: requiredSchema.pipe(
    z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must be an smtp:// or smtps:// URL',
    }),
  ),
  MAIL_FROM: requiredSchema.regex(
    /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
    'must be an e-mail address, alone or as Name <address>',
  ),
  ATTACHMENT_DIRECTORY: requiredSchema,
  TRUST_PROXY: z
    .string()
    .transform(value => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(
      isValidTrustProxy,
      'must be the number of proxies, or their addresses or subnets',
    )
    .optional(),
});

/** Parses the variables in `schema`. An empty variable counts as not set. */
export function readConfiguration<Values>(
  schema: z.ZodType<Values>,
  environment: Record<string, string | undefined> = process.env,
): Values {
  const values = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${String(issue.path[0])} ${issue.message}`,
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

/** Returns a rejection handler that attributes a start-up failure to `variable`. */
export function rethrowAsConfigurationError(
  variable: string,
): (error: NodeJS.ErrnoException) => never {
  return error => {
    throw new Error(
      `${variable} is not usable: ${error.message || error.code}`,
    );
  };
}
