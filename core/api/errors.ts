import * as z from 'zod';

import { say, type Language, type PhraseValues } from '../common/phrases';
import { problems, type ProblemCode } from '../problems';

/** The one shape of every error reply. */
export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field, by its path'),
  current: z.unknown().optional().describe('What is stored now, when a save met a newer change'),
});
export type ErrorReply = z.infer<typeof errorReply>;

export function explain(code: ProblemCode, language: Language, values?: PhraseValues): string {
  return say(problems[code], language, values);
}

function problemOf(issue: z.core.$ZodIssue): [ProblemCode, PhraseValues?] {
  const typed = issue.input ?? '';
  if (typed === '' && issue.code !== 'custom') return ['required'];
  if (Object.hasOwn(problems, issue.message)) {
    if (typeof typed === 'object') return [issue.message as ProblemCode, { typed: '…' }];
    const tooPrecise = issue.message === 'notANumber' && /^\s*\d*\.\d+\s*$/.test(String(typed));
    return [
      tooPrecise ? 'tooPrecise' : (issue.message as ProblemCode),
      { typed: String(typed).slice(0, 40) },
    ];
  }
  if (issue.code === 'too_big' && issue.origin !== 'number') {
    return [issue.origin === 'string' ? 'tooLong' : 'tooMany', { limit: Number(issue.maximum) }];
  }
  if (issue.code === 'too_small' && issue.origin !== 'number') {
    return [issue.origin === 'string' ? 'tooShort' : 'chooseOne', { limit: Number(issue.minimum) }];
  }
  return ['badValue'];
}

type Checked<Value> = { value: Value; fields?: undefined } | { fields: Record<string, string> };

const MOST_FIELD_MESSAGES = 500;

/** Validates a form or a request, and gives the first message for each bad field. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): Checked<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { value: result.data };

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELD_MESSAGES)) {
    const [code, values] = problemOf(issue);
    fields[issue.path.join('.')] ??= explain(code, language, values);
  }
  return { fields };
}
