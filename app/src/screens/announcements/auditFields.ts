import type { AuditFields } from '../audit/auditFields';

export const announcementAuditFields: AuditFields = {
  announcements: {
    title: 'announcements.headline',
    gradeLevel: 'announcements.audience',
    body: 'announcements.body',
  },
};
