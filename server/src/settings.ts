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

const settings = z.object({
  DATABASE_URL: z
    .string('Set DATABASE_URL to PostgreSQL’s address, such as postgres://user:password@host/talaan.')
    .regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number('Set PORT to a number from 0 to 65535.').int().min(0).max(65_535).default(3000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'Set SMTP_URL to an address such as smtps://user:password@host.' })
    .default('smtp://localhost:25'),
  MAIL_FROM: z.string().default('Talaan <no-reply@localhost>'),
  TRUST_PROXY: z.string().optional(),
});

export function readSettings(environment: NodeJS.ProcessEnv) {
  const result = settings.safeParse(environment);
  if (!result.success) throw new SetupError(result.error.issues[0]?.message);
  return result.data;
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
