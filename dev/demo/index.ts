import { wallClock } from '@talaan/core/common/dates';
import type { Database } from '@talaan/server/db/database';

import { seedSchool } from './school';

const plans = [
  { code: 'SAMPAGUITA', name: 'Sampaguita Academy', partner: true, studentCount: 240, yearCount: 2 },
  { code: 'MALAYA', name: 'Malaya High School', partner: true, studentCount: 40, yearCount: 1 },
  { code: 'ROSAL', name: 'Rosal Learning Center', partner: false, studentCount: 10, yearCount: 1 },
];

/** Fills an empty database. Says whether it was empty. */
export async function seedDemo(database: Database, now: Date): Promise<boolean> {
  if (await database.read(null, (db) => db.selectFrom('schools').select('id').executeTakeFirst()))
    return false;
  const today = wallClock(now, 'Asia/Manila').date;
  for (const plan of plans) await seedSchool(database, { ...plan, today });
  await database.ownerPool.query('analyze');
  return true;
}
