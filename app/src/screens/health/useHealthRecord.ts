import { healthApi } from '@talaan/core/health/api';

import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';

/** Without a student, the user's own. Every read is logged, so an empty form turns it off. */
export function useHealthRecord(studentId?: string, enabled = true) {
  return useRead(healthApi.record, { studentId, yearId: useYear().yearId }, { enabled });
}
