import { formatTime } from '@talaan/core/common/formats';

import type { AuditFields } from '../audit/auditFields';
import { listedStudents } from '../audit/listedStudents';
import { sessionStatusName } from './sessionRow';

export const guidanceAuditFields: AuditFields = {
  guidance_sessions: {
    date: 'common.date',
    time: ['guidance.time', formatTime],
    status: ['common.status', sessionStatusName],
    counselorId: 'guidance.counselor',
    message: 'guidance.message',
    notes: 'guidance.notes',
    sharedWithStudent: 'guidance.notesShared',
    studentIds: listedStudents,
  },
};
