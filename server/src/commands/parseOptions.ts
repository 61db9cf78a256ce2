import path from 'node:path';
import {idSchema} from '@chartwren/domain';
import {z} from 'zod';

export const idOptionSchema = z.string().trim().pipe(idSchema);

/** npm runs a script in the project root, and keeps the caller's directory in INIT_CWD. */
export function resolveCallerPath(pathArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', pathArgument);
}

/** Validates the `values` of `parseArgs`, or throws an error that names each bad option. */
export function parseOptions<Options>(
  schema: z.ZodType<Options>,
  values: Record<string, unknown>,
  usage: string,
): Options {
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const names = new Set(
    result.error.issues.map(issue => String(issue.path[0])),
  );
  const problems = [...names].map(name =>
    values[name] === undefined
      ? `--${name} is required`
      : `--${name} ${JSON.stringify(values[name])} is not valid`,
  );
  throw new Error([...problems, `Usage: ${usage}`].join('\n'));
}
