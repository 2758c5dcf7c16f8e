import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import * as z from 'zod';

/** A fault that the operator can mend. Entry points print its message alone. */
export class SetupError extends Error {}

export function stopOnSetupError(error: unknown): never {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}

/** An error's own words, to quote inside a sentence. A failure to reach each of a name's addresses has only a code. */
export function causeOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return (message || String(code)).replace(/\s+/g, ' ');
}

const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith('/0'));

/** Each description finishes the sentence "Set NAME to …". */
const settings = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('PostgreSQL’s address, such as postgres://user:password@host/talaan'),
  HOST: z
    .union([z.ipv4(), z.ipv6()])
    .default('0.0.0.0')
    .describe('an IP address of this machine, such as 127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a number from 0 to 65535'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .default('smtp://localhost:25')
    .describe('an address such as smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .regex(/\w@\w/)
    .default('Talaan <no-reply@localhost>')
    .describe('a sender such as Talaan <no-reply@school.example>'),
  TRUST_PROXY: z
    .string()
    .refine((list) => list.split(',').every((address) => proxyAddress.safeParse(address.trim()).success))
    .optional()
    .describe('your proxies’ addresses, such as 127.0.0.1,10.0.0.0/24'),
});

/** An empty setting counts as a missing one. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim())),
  );
  if (result.success) return result.data;
  const name = result.error.issues[0]?.path[0] as keyof typeof settings.shape;
  throw new SetupError(`Set ${name} to ${settings.shape[name].description}.`);
}

/** DATABASE_URL, or else the database "talaan" on this machine's PostgreSQL, as the current user. */
export function databaseUrlOrLocal({ DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = process.env): string {
  if (DATABASE_URL) return DATABASE_URL;
  // Over its socket, a stock PostgreSQL asks for no password.
  const socketFolder = ['/var/run/postgresql', '/tmp'].find((folder) =>
    existsSync(`${folder}/.s.PGSQL.${PGPORT}`),
  );
  const host = encodeURIComponent(PGHOST ?? socketFolder ?? 'localhost');
  return `postgres://${encodeURIComponent(PGUSER ?? userInfo().username)}@${host}:${PGPORT}/talaan`;
}
