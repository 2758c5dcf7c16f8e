import { DISMISSED_NOTICE_DAYS } from '@talaan/core/accounts/rules';
import { subDays } from 'date-fns/subDays';

import type { Services } from '../services';
import { sessionEnd } from './sessions';

export async function clearExpired({ database, clock }: Services): Promise<void> {
  const now = clock().toISOString();
  const longAgo = subDays(now, DISMISSED_NOTICE_DAYS).toISOString();
  const schools = await database.write(null, null, async (db) => {
    await db.deleteFrom('throttles').where('expiresAt', '<', now).execute();
    return db.selectFrom('schools').select('id').execute();
  });
  for (const school of schools) {
    await database.write(school.id, null, async (db) => {
      await db.deleteFrom('sessions').where(sessionEnd, '<', now).execute();
      await db.deleteFrom('resetCodes').where('expiresAt', '<', now).execute();
      await db.deleteFrom('accountNotices').where('dismissedAt', '<', longAgo).execute();
    });
  }
}
