import type { z } from 'zod';
import { Refusal } from '../refusal';

const MAX_REPORTED_PROBLEMS = 10;

export function validate<Value>(schema: z.ZodType<Value>, input: unknown, name?: string): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const problems = result.error.issues
    .slice(0, MAX_REPORTED_PROBLEMS)
    .map(({ path, message }) => ({ field: name ?? path.join('.'), message }));
  const summary = problems.map(({ field, message }) => (field ? `${message} (${field})` : message));
  throw new Refusal('invalid_input', summary.join('. '), { details: { problems } });
}
