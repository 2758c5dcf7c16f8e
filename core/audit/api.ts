import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, text } from '../common/fields';

const auditAction = z.enum([
  'create',
  'update',
  'delete',
  'open',
  'lock',
  'unlock',
  'void',
  'passwordIssue',
  'passwordReset',
  'passwordChange',
]);
export type AuditAction = z.infer<typeof auditAction>;

const values = z.record(z.string(), z.unknown()).nullable();

const auditEntry = z.object({
  seq: z.int(),
  at: instant,
  actorName: z.string().nullable().describe('Null for the operator'),
  action: auditAction,
  kind: z.string(),
  studentName: z.string().nullable(),
  reason: z.string().nullable(),
  oldValues: values,
  newValues: values,
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditApi = {
  list: endpoint('GET', '/audit', {
    summary: 'Read the audit log, newest first',
    needs: 'audit.read',
    input: z.object({
      kind: text(60).optional(),
      studentId: id.optional(),
      before: z.coerce.number<number>().int().min(1).optional(),
    }),
    reply: z.object({
      entries: z.array(auditEntry),
      names: z.record(z.string(), z.string()).describe('What the ids in the values stand for'),
      next: z.int().nullable().describe('The `before` of the next page'),
    }),
  }),
};
