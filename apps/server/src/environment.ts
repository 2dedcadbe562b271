import { z } from 'zod';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

/** Throws a StartupError that names each missing or invalid variable. Empty means unset. */
export function parseVariables<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in variables ? `${name} is invalid: ${message}` : `${name} is required`;
  });
  throw new StartupError(problems.join('\n'));
}

export function parseVariable<Output>(
  name: string,
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  return parseVariables(z.object({ [name]: schema }), environment)[name] as Output;
}
