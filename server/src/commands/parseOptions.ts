import path from 'node:path';
import {parseArgs, type ParseArgsConfig} from 'node:util';
import {idSchema} from '@chartwren/domain';
import {z} from 'zod';

export const idOptionSchema = z.string().trim().pipe(idSchema);

/** An option without a value. */
export const flagOptionSchema = z.boolean().default(false);

/** npm runs a script in the project root, and keeps the caller's directory in INIT_CWD. */
export function resolveCallerPath(pathArgument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', pathArgument);
}

function getOptionTypes(schema: z.ZodObject): ParseArgsConfig['options'] {
  return Object.fromEntries(
    Object.entries(schema.shape).map(([name, optionSchema]) => [
      name,
      {type: optionSchema === flagOptionSchema ? 'boolean' : 'string'},
    ]),
  );
}

function describeInvalidOptions(
  error: z.ZodError,
  values: Record<string, unknown>,
): string {
  const names = new Set(error.issues.map(issue => String(issue.path[0])));
  return [...names]
    .map(name =>
      values[name] === undefined
        ? `--${name} is required`
        : `--${name} ${JSON.stringify(values[name])} is not valid`,
    )
    .join('\n');
}

/** Parses the command line, or throws an error that names each bad option. */
export function parseOptions<Schema extends z.ZodObject>(
  schema: Schema,
  usage: string,
  fileCount = 0,
): z.output<Schema> & {filePaths: string[]} {
  const {values, positionals} = parseArgs({
    options: getOptionTypes(schema),
    allowPositionals: fileCount > 0,
  });
  const result = schema.safeParse(values);
  if (!result.success) {
    const problems = describeInvalidOptions(result.error, values);
    throw new Error(`${problems}\nUsage: ${usage}`);
  }
  if (positionals.length !== fileCount) {
    throw new Error(
      `expected ${fileCount} FILE, received ${positionals.length}\nUsage: ${usage}`,
    );
  }
  return {...result.data, filePaths: positionals.map(resolveCallerPath)};
}
