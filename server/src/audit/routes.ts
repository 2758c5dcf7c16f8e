import { may } from '@talaan/core/accounts/permissions';
import { auditApi } from '@talaan/core/audit/api';
import { recordKinds } from '@talaan/core/audit/kinds';
import { id } from '@talaan/core/common/fields';
import { sql } from 'kysely';

import type { Db } from '../db/tables';
import { route, type Area } from '../http/route';

const PAGE_SIZE = 50;

async function namesOf(db: Db, ids: unknown[]): Promise<Record<string, string>> {
  const { rows } = await sql<{ id: string; name: string }>`
    select * from (
      select id, name from users
      union all select id, name from subjects
      union all select id, name from sections
      union all select id, label from school_years
      union all select id, number from invoices
      union all select id, receipt_no from payments
    ) as named where id = any (${ids})`.execute(db);
  return Object.fromEntries(rows.map((row) => [row.id, row.name]));
}

export const auditArea: Area = {
  routes: [
    route(auditApi.list, async ({ db, caller }, { kind, studentId, before }) => {
      const kinds = Object.entries(recordKinds);
      const readable = kinds.filter(([, { readWith }]) => may(caller.roles, readWith)).map(([name]) => name);
      const concealed = kinds
        .filter(([name, { confidential }]) => confidential && !readable.includes(name))
        .map(([name]) => name);
      const isOpenKind = sql<boolean>`kind <> all (${concealed})`;

      let query = db
        .selectFrom('auditLog')
        .leftJoin('users as actor', 'actor.id', 'auditLog.actorId')
        .leftJoin('users as student', 'student.studentId', 'auditLog.studentId')
        .select(['seq', 'at', 'action', 'kind', 'reason', 'oldValues', 'newValues'])
        .select(['actor.name as actorName', 'student.name as studentName'])
        .where('kind', 'in', Object.keys(recordKinds))
        // A student as the actor would give away whose confidential record it was.
        .where(sql<boolean>`(${isOpenKind} or (actor.id is not null and actor.student_id is null))`)
        .orderBy('seq', 'desc')
        .limit(PAGE_SIZE + 1);
      if (kind) query = query.where('kind', '=', kind);
      if (studentId) query = query.where('auditLog.studentId', '=', studentId).where(isOpenKind);
      if (before) query = query.where('seq', '<', before);
      const rows = await query.execute();

      const entries = rows.slice(0, PAGE_SIZE).map((entry) => ({
        ...entry,
        ...(!readable.includes(entry.kind) && { reason: null, oldValues: null, newValues: null }),
        ...(concealed.includes(entry.kind) && { studentName: null }),
      }));
      const values = entries.flatMap((entry) =>
        [entry.oldValues, entry.newValues].flatMap((side) => Object.values(side ?? {})),
      );
      return {
        entries,
        names: await namesOf(
          db,
          [...new Set(values)].filter((value) => id.safeParse(value).success),
        ),
        next: rows.length > PAGE_SIZE ? (entries.at(-1)?.seq ?? null) : null,
      };
    }),
  ],
};
