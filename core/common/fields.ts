import * as z from 'zod';

import type { ProblemCode } from '../problems';

/** Names the message of a failed check. With a field, the message shows there. */
export function failsWith(code: ProblemCode, field?: string) {
  return { error: code, ...(field && { path: [field] }) };
}

export const id = z.uuid().toLowerCase();
export const version = z.int32().min(1);
export const instant = z.string().meta({ format: 'date-time' });

export const date = z.iso
  .date(failsWith('badDate'))
  .refine((day) => day >= '1900' && day < '2200', failsWith('badDate'));

/** HH:MM on the school's clock. */
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, failsWith('badTime'));

// PostgreSQL stores neither NUL nor half a surrogate pair.
const unstorable = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

export function anyText(maxLength: number) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength)
    .refine((value) => !unstorable.test(value), failsWith('badCharacters'));
}

export function text(maxLength: number) {
  return anyText(maxLength).min(1);
}

/** A field that may be left out. It is then null. */
export function optional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export const email = text(254).regex(z.regexes.email, failsWith('badEmail'));
export const phone = text(40).regex(/^(?=(?:\D*\d){7})[\d\s()+./,;-]+$/, failsWith('badPhone'));
export const reason = text(300);

/** A whole count of a number's smallest unit, such as centavos. Anything outside the range gets `outOfRange`. */
export function wholeNumber(min: number, max: number, outOfRange: ProblemCode) {
  return z.int(failsWith('notANumber')).min(min, failsWith(outOfRange)).max(max, failsWith(outOfRange));
}

/** Without `yearId`, a read means the active year. */
export const yearFilter = z.object({ yearId: id.optional() });

/** A student reads their own records; staff name the student. */
export const studentYearFilter = yearFilter.extend({ studentId: id.optional() });
