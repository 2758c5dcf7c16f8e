import type { AuditAction } from '@talaan/core/audit/api';
import { sql, type Insertable } from 'kysely';

import { insertMany } from '../db/bulk';
import type { Db, Tables } from '../db/tables';

/** The database logs every change by itself. This names the rest of the transaction's changes, and says why. */
export async function auditAs(db: Db, action: AuditAction, reason = ''): Promise<void> {
  await sql`select set_config('app.action', ${action}, true), set_config('app.reason', ${reason}, true)`.execute(
    db,
  );
}

/** Logs what changes no audited row, such as a new password or the opening of a confidential record. */
export async function logEvents(db: Db, events: Insertable<Tables['auditLog']>[]): Promise<void> {
  await insertMany(db, 'auditLog', events).execute();
}
