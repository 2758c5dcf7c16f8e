import type { AuditAction } from '@talaan/core/audit/api';
import type { Generated } from 'kysely';

export interface AuditTables {
  auditLog: {
    seq: Generated<number>;
    at: Generated<string>;
    actorId: string | null;
    action: AuditAction;
    kind: string;
    recordId: string | null;
    studentId: string | null;
    reason: string | null;
    oldValues: Record<string, unknown> | null;
    newValues: Record<string, unknown> | null;
  };
}
