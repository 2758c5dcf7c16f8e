import { yearsApi, type GradingScheme, type SchoolYear } from '@talaan/core/school/api';
import { sql } from 'kysely';

import { takeTurn, updateRecord } from '../db/records';
import type { Db } from '../db/tables';
import { recordRoutes } from '../http/recordRoutes';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';

const listYears = (db: Db) => db.selectFrom('schoolYears').selectAll().orderBy('startsOn', 'desc').execute();

async function changeScheme(db: Db, year: SchoolYear, scheme: GradingScheme): Promise<void> {
  const changed = (['quarterCount', 'finalDecimals'] as const).find((name) => scheme[name] !== year[name]);
  if (!changed) return;

  const anyGrade = db
    .selectFrom('grades')
    .innerJoin('enrollments', 'enrollments.id', 'grades.enrollmentId')
    .select('grades.id')
    .where('yearId', '=', year.id)
    .limit(1);
  if (await anyGrade.where('locked', '=', true).executeTakeFirst())
    throw Refusal.at(changed, 'yearSettingFixed');
  if (changed !== 'quarterCount') return;

  const ofYear = sql<boolean>`section_id in (select id from sections where year_id = ${year.id})`;
  const classes = db.updateTable('classes').where(ofYear);
  if (scheme.quarterCount === 4) {
    await classes
      .set({ quarters: [1, 2, 3, 4] })
      .where(sql<boolean>`quarters = '{1,2,3}'`)
      .execute();
    return;
  }
  const inFourthQuarter = await Promise.all([
    anyGrade.where('quarter', '=', 4).executeTakeFirst(),
    db
      .selectFrom('classes')
      .select('id')
      .where(ofYear)
      .where(sql<boolean>`quarters = '{4}'`)
      .executeTakeFirst(),
  ]);
  if (inFourthQuarter.some(Boolean)) throw Refusal.at('quarterCount', 'fourthQuarterInUse');
  await classes.set({ quarters: sql`array_remove(quarters, 4::smallint)` }).execute();
}

export const yearRoutes = [
  route(yearsApi.list, ({ db }) => listYears(db)),

  ...recordRoutes(yearsApi, 'schoolYears', {
    async prepare({ db }, fields, current) {
      await takeTurn(db, 'year dates');
      const others = (await listYears(db)).filter((year) => year.id !== current?.id);
      if (others.some((year) => year.startsOn <= fields.endsOn && fields.startsOn <= year.endsOn)) {
        throw Refusal.at('startsOn', 'yearsOverlap');
      }
      if (current) await changeScheme(db, current, fields);
      return { ...fields, active: current?.active ?? others.length === 0 };
    },
    async beforeDelete({ db }, year) {
      await takeTurn(db, 'year dates');
      if (year.active && (await listYears(db)).length > 1) throw new Refusal(409, 'activeYearKept');
    },
  }),

  route(yearsApi.activate, async ({ db }, { id }) => {
    await takeTurn(db, 'active year');
    await db
      .updateTable('schoolYears')
      .set({ active: false })
      .where('active', '=', true)
      .where('id', '<>', id)
      .execute();
    await updateRecord(db, 'schoolYears', id, { active: true });
  }),
];
