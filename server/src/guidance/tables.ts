import type { SessionFields } from '@talaan/core/guidance/api';

import type { RecordTable } from '../db/tables';

export interface GuidanceTables {
  guidanceSessions: RecordTable<SessionFields & { message: string | null }>;
}
