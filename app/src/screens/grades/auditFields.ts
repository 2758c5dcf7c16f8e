import { formatShort } from '@talaan/core/common/numbers';

import type { AuditFields } from '../audit/auditFields';

export const gradeAuditFields: AuditFields = {
  grades: {
    subjectId: 'school.subject',
    quarter: 'grades.quarter',
    score: ['grades.score', formatShort],
    locked: 'grades.state_locked',
  },
};
