import type { StaffFields } from '@talaan/core/accounts/api';
import { roles, type Role } from '@talaan/core/accounts/permissions';
import { roleNamesIn } from '@talaan/core/accounts/roleNames';
import { gainsPrivateRole } from '@talaan/core/accounts/rules';
import { explain } from '@talaan/core/api/errors';
import { BATCH_ROWS, batchesOf } from '@talaan/core/imports/limits';
import { badCell } from '@talaan/core/imports/rowReader';
import { importWordsIn } from '@talaan/core/imports/words';

import { afterEmailChange, loginKeyOf } from '../accounts/queries';
import { insertRecord, lockRecord, updateRecord } from '../db/records';
import type { Row } from '../db/tables';
import type { Call } from '../http/route';
import { changeOf, previewRow, type Plan } from './plan';
import type { ReadingOf } from './readImport';

function planAccount({ db, caller, language }: Call, typed: StaffFields, stored?: Row<'users'>) {
  const t = importWordsIn(language);
  const inWords = (held: Role[]) => roleNamesIn(language, held);
  if (!stored) {
    return {
      row: previewRow(typed.name, [typed.login, inWords(typed.roles), typed.email], null),
      save: () => insertRecord(db, 'users', { ...typed, loginKey: loginKeyOf(typed.login) }),
    };
  }

  // A list of positions doesn't know who is also an admin, so a file takes no role away.
  const held = roles.filter((role) => [...stored.roles, ...typed.roles].includes(role));
  const account = { name: typed.name, email: typed.email ?? stored.email, roles: held };
  const changes = [
    ...changeOf(t('name'), stored.name, account.name),
    ...changeOf(t('email'), stored.email, account.email),
    ...(held.length > stored.roles.length ? changeOf(t('roles'), inWords(stored.roles), inWords(held)) : []),
  ];
  return {
    row: previewRow(account.name, [stored.login, inWords(held), account.email], changes),
    async save() {
      if (changes.length === 0) return;
      await lockRecord(db, 'users', stored.id, stored.version);
      await updateRecord(db, 'users', stored.id, account);
      if (account.email !== stored.email) await afterEmailChange(db, [stored.id], caller);
    },
  };
}

export async function planStaff(call: Call, { entries }: ReadingOf<'staff'>): Promise<Plan> {
  const plan: Plan = { batches: [], badCells: [], notes: [] };
  for (const batch of batchesOf(entries, BATCH_ROWS)) {
    const keys = batch.map(({ login }) => loginKeyOf(login));
    const users = await call.db.selectFrom('users').selectAll().where('loginKey', 'in', keys).execute();

    const accounts = batch.flatMap(({ place, ...typed }, index) => {
      const stored = users.find(({ loginKey }) => loginKey === keys[index]);
      if (stored?.studentId)
        plan.badCells.push(badCell(place, ['login'], explain('loginTaken', call.language)));
      else if (stored?.id === call.caller.id && gainsPrivateRole(stored.roles, typed.roles))
        plan.badCells.push(badCell(place, ['roles'], explain('ownPrivateRole', call.language)));
      else return planAccount(call, typed, stored);
      return [];
    });
    plan.batches.push({
      rows: accounts.map(({ row }) => row),
      async save() {
        for (const account of accounts) await account.save();
      },
    });
  }
  return plan;
}
