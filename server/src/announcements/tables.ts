import type { AnnouncementFields } from '@talaan/core/announcements/api';

import type { RecordTable } from '../db/tables';

export interface AnnouncementTables {
  announcements: RecordTable<
    AnnouncementFields & { yearId: string | null; authorId: string; publishedAt: string }
  >;
  announcementReads: { announcementId: string; userId: string; readAt: string };
}
