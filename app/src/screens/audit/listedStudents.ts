import { t } from 'i18next';

import type { AuditFields } from './auditFields';

/** The audit field of an opened list of confidential records. */
export const listedStudents: AuditFields[string][string] = [
  'students.records',
  (ids: string[]) => t('students.count', { count: ids.length }),
];
