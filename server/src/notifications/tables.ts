import type { News } from '@talaan/core/notifications/api';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    seq: Generated<number>;
    kind: Exclude<News['kind'], 'mixed'>;
    yearId: string | null;
    studentId: string | null;
    announcementId: string | null;
  };
  devices: {
    schoolId: Generated<string>;
    tokenHash: string;
    pushToken: string;
    platform: string;
    since: number;
  };
}
