import { randomUUID } from 'node:crypto';

import { issuePassword } from '../accounts/passwords';
import { findAccount, findSchool, loginKeyOf } from '../accounts/queries';
import type { Database } from '../db/database';
import { insertRecord, updateRecord } from '../db/records';
import { SetupError } from '../settings';

async function schoolIdOf(database: Database, code: string): Promise<string> {
  const school = await findSchool(database, code);
  if (!school) throw new SetupError(`No school has the code ${code}.`);
  return school.id;
}

export async function createSchool(
  database: Database,
  { code, name, admin }: { code: string; name: string; admin: string },
  now: Date,
) {
  if (await findSchool(database, code))
    throw new SetupError(`A school with the code ${code} already exists.`);
  const schoolId = randomUUID();
  return database.write(schoolId, null, async (db) => {
    await insertRecord(db, 'schools', { code: code.toUpperCase(), name });
    const user = await insertRecord(db, 'users', {
      login: admin,
      loginKey: loginKeyOf(admin),
      name: admin,
      roles: ['admin'],
    });
    return { schoolId, ...(await issuePassword(db, user.id, null, now)) };
  });
}

export async function setPartner(database: Database, code: string, partner: boolean): Promise<void> {
  const schoolId = await schoolIdOf(database, code);
  await database.write(schoolId, null, async (db) => {
    await updateRecord(db, 'schools', schoolId, { partner });
    if (!partner) await db.deleteFrom('sessions').where('schoolId', '=', schoolId).execute();
  });
}

export async function resetPassword(
  database: Database,
  { code, login }: { code: string; login: string },
  now: Date,
) {
  return database.write(await schoolIdOf(database, code), null, async (db) => {
    const account = await findAccount(db, login);
    if (!account) throw new SetupError(`${code} has no account named ${login}.`);
    return issuePassword(db, account.id, null, now);
  });
}
