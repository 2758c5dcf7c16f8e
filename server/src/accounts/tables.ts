import type { Notice } from '@talaan/core/accounts/api';
import type { Role } from '@talaan/core/accounts/permissions';
import type { Generated } from 'kysely';

import type { RecordTable } from '../db/tables';

interface OfUser {
  schoolId: Generated<string>;
  userId: string;
}

export interface AccountTables {
  users: RecordTable<{
    studentId: string | null;
    login: string;
    loginKey: string;
    name: string;
    email: string | null;
    roles: Role[];
    active: Generated<boolean>;
  }>;
  credentials: OfUser & { passwordHash: string; issuedAt: string | null; firstUsedAt: string | null };
  sessions: OfUser & { tokenHash: string; idleSeconds: number; lastSeenAt: string };
  resetCodes: OfUser & { codeHash: string; expiresAt: string };
  accountNotices: OfUser & {
    id: Generated<string>;
    kind: Notice['kind'];
    byName: string | null;
    at: Generated<string>;
    dismissedAt: string | null;
  };
  throttles: { key: string; expiresAt: string };
}
