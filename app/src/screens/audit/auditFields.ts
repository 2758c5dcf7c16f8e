import type { ParseKeys } from 'i18next';

import { accountAuditFields } from '../accounts/auditFields';
import { announcementAuditFields } from '../announcements/auditFields';
import { attendanceAuditFields } from '../attendance/auditFields';
import { feeAuditFields } from '../fees/auditFields';
import { gradeAuditFields } from '../grades/auditFields';
import { guidanceAuditFields } from '../guidance/auditFields';
import { healthAuditFields } from '../health/auditFields';
import { libraryAuditFields } from '../library/auditFields';
import { schoolAuditFields } from '../school/auditFields';
import { studentAuditFields } from '../students/auditFields';

/** A field's label, and how to put its value into words where it isn't text, a date, an id or a yes or no. */
type AuditField = ParseKeys | [label: ParseKeys, describe: (value: never) => string];

/** The fields that the audit log shows, by table. The first two say which record it is. */
export type AuditFields = Record<string, Record<string, AuditField>>;

export const auditFields: AuditFields = {
  ...accountAuditFields,
  ...announcementAuditFields,
  ...attendanceAuditFields,
  ...feeAuditFields,
  ...gradeAuditFields,
  ...guidanceAuditFields,
  ...healthAuditFields,
  ...libraryAuditFields,
  ...schoolAuditFields,
  ...studentAuditFields,
};
