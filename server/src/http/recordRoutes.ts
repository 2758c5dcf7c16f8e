import type { Endpoint, Received } from '@talaan/core/api/endpoint';
import type { Saved } from '@talaan/core/api/records';
import type { Insertable, Updateable } from 'kysely';

import {
  deleteRecord,
  findRepeat,
  insertRecord,
  lockRecord,
  updateRecord,
  type RecordName,
} from '../db/records';
import type { Row, Tables } from '../db/tables';
import { Refusal } from './refusal';
import { route, type Call, type Route } from './route';

interface RecordRules<Name extends RecordName, Fields> {
  /** Fields that keep the value they were created with. `studentId` always does. */
  fixed?: (keyof Fields & string)[];
  /** Fields that `prepare` fills in when they are left empty. */
  filledIn?: (keyof Fields & string)[];
  /** Checks a save, and gives the row to store. `current` is missing on a create. */
  prepare?(call: Call, fields: Fields, current?: Row<Name>): Promise<Insertable<Tables[Name]>>;
  afterSave?(call: Call, row: Row<Name>, previous?: Row<Name>): Promise<void>;
  beforeDelete?(call: Call, row: Row<Name>): Promise<void>;
  afterDelete?(call: Call, row: Row<Name>): Promise<void>;
}

/** The routes of `recordEndpoints`. They are for permissions that cover the whole school. */
export function recordRoutes<Name extends RecordName, Create extends Endpoint>(
  endpoints: { create: Create; update: Endpoint; remove: Endpoint },
  table: Name,
  rules: RecordRules<Name, Received<Create>> = {},
): Route[] {
  async function save(call: Call, fields: object, current?: Row<Name> & Saved) {
    const values = (await rules.prepare?.(call, fields as Received<Create>, current)) ?? fields;
    const row = current
      ? await updateRecord(call.db, table, current.id, values as Updateable<Tables[Name]>)
      : await insertRecord(call.db, table, values as Insertable<Tables[Name]>);
    await rules.afterSave?.(call, row, current);
    return row;
  }

  const schoolWide = (endpoint: Endpoint, handle: (call: Call, input: Saved) => Promise<unknown>) =>
    route(endpoint, async (call, input) => {
      if (call.reach !== 'school') throw new Refusal(403, 'forbidden');
      return handle(call, input as Saved);
    });

  return [
    schoolWide(
      endpoints.create,
      async (call, input) => (await findRepeat(call.db, table, input, rules.filledIn)) ?? save(call, input),
    ),

    schoolWide(endpoints.update, async (call, { id, version, ...fields }) => {
      const current = await lockRecord(call.db, table, id, version);
      const moved = ['studentId', ...(rules.fixed ?? [])].find(
        (name) => name in fields && Reflect.get(fields, name) !== Reflect.get(current, name),
      );
      if (moved) throw Refusal.at(moved, 'cannotMove');
      return save(call, fields, current);
    }),

    schoolWide(endpoints.remove, async (call, { id }) => {
      const row = await lockRecord(call.db, table, id);
      await rules.beforeDelete?.(call, row);
      await deleteRecord(call.db, table, id);
      await rules.afterDelete?.(call, row);
    }),
  ];
}
