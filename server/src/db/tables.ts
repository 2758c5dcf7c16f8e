import type { Saved } from '@talaan/core/api/records';
import type { Generated, Kysely, Selectable } from 'kysely';

import type { AccountTables } from '../accounts/tables';
import type { AnnouncementTables } from '../announcements/tables';
import type { AttendanceTables } from '../attendance/tables';
import type { AuditTables } from '../audit/tables';
import type { FeeTables } from '../fees/tables';
import type { GradeTables } from '../grades/tables';
import type { GuidanceTables } from '../guidance/tables';
import type { HealthTables } from '../health/tables';
import type { ImportTables } from '../imports/tables';
import type { LibraryTables } from '../library/tables';
import type { NotificationTables } from '../notifications/tables';
import type { SchoolTables } from '../school/tables';
import type { StudentTables } from '../students/tables';

/** An audited table. The database fills in the school, the id and the version. */
export type RecordTable<Fields> = Omit<Fields, keyof Saved> & {
  schoolId: Generated<string>;
  id: Generated<string>;
  version: Generated<number>;
};

export interface Tables
  extends
    AccountTables,
    AnnouncementTables,
    AttendanceTables,
    AuditTables,
    FeeTables,
    GradeTables,
    ImportTables,
    GuidanceTables,
    HealthTables,
    LibraryTables,
    NotificationTables,
    SchoolTables,
    StudentTables {}

/** A connection that sees one school's rows. */
export type Db = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
