import type { AuditFields } from '../accounts/auditFields';

export const announcementAuditFields: AuditFields = {
  announcements: {
    title: 'announcements.headline',
    gradeLevel: 'announcements.audience',
    body: 'announcements.body',
  },
};
