import * as v from 'valibot';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { UserError } from './errors';
import { countCharacters } from './text';

export const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name.'),
  v.check(
    name => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  ),
);

/** Parses `input` with the schema that its form also uses. Throws the first issue as a UserError. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    throw new UserError(result.issues[0].message);
  }
  return result.output;
}
