import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { login, schoolCode } from '@talaan/core/accounts/api';
import { check } from '@talaan/core/api/errors';
import { dateOrders, nameEndings } from '@talaan/core/imports/api';
import { schoolName } from '@talaan/core/school/api';
import * as z from 'zod';

import { openDatabase, type Database } from './db/database';
import { checkRoster } from './imports/checkRoster';
import { createSchool, resetPassword, setPartner } from './school/operator';
import { databaseUrlOrLocal, SetupError, stopOnSetupError } from './settings';

const usage = `Usage: npm run admin -- COMMAND
  create-school --code CODE --name NAME --admin LOGIN
  set-partner --code CODE --partner yes|no
  reset-password --code CODE --login LOGIN
  check-roster FILE [--dates monthFirst|dayFirst] [--names-end-with middleName|givenName]`;

function readOptions<Shape extends z.ZodRawShape>(args: string[], shape: Shape) {
  const options = Object.fromEntries(Object.keys(shape).map((name) => [name, { type: 'string' as const }]));
  const checked = check(
    z.strictObject(shape),
    { ...parseArgs({ args, options, strict: false }).values },
    'en',
  );
  const strayWords = parseArgs({ args, options, strict: false }).positionals.length > 0;
  if (strayWords) throw new SetupError(`Put a value with spaces in quotes.\n${usage}`);
  if (!checked.fields) return checked.value;
  const faults = Object.entries(checked.fields).map(([name, fault]) =>
    name ? `--${name}: ${fault}.` : 'There is no such option.',
  );
  throw new SetupError([...faults, usage].join('\n'));
}

async function withDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
  const database = await openDatabase(databaseUrlOrLocal());
  return work(database).finally(database.close);
}

const commands: Record<string, (args: string[]) => Promise<string>> = {
  async 'create-school'(args) {
    const school = readOptions(args, { code: schoolCode, name: schoolName, admin: login });
    const { password } = await withDatabase((database) => createSchool(database, school, new Date()));
    return `Created ${school.name}. Sign in with school code ${school.code}, username ${school.admin} and this password:\n${password}`;
  },
  async 'set-partner'(args) {
    const { code, partner } = readOptions(args, { code: schoolCode, partner: z.stringbool() });
    await withDatabase((database) => setPartner(database, code, partner));
    return `${code} is ${partner ? 'a partner' : 'no longer a partner'}.`;
  },
  async 'check-roster'([file, ...args]) {
    if (!file) throw new SetupError(usage);
    const { dates: dateOrder, 'names-end-with': nameEnding } = readOptions(args, {
      dates: z.enum(dateOrders).optional(),
      'names-end-with': z.enum(nameEndings).optional(),
    });
    // npm runs a script in the package's folder, and names the caller's in INIT_CWD.
    return checkRoster(resolve(process.env.INIT_CWD ?? '', file), { dateOrder, nameEnding }, new Date());
  },
  async 'reset-password'(args) {
    const account = readOptions(args, { code: schoolCode, login });
    const { password } = await withDatabase((database) => resetPassword(database, account, new Date()));
    return `The new password of ${account.login} is:\n${password}`;
  },
};

async function main([name = '', ...args]: string[]) {
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new SetupError(usage);
  console.log(await command(args));
}

await main(process.argv.slice(2)).catch(stopOnSetupError);
