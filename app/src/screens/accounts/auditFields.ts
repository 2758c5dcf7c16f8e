import type { Role } from '@talaan/core/accounts/permissions';

import type { AuditFields } from '../audit/auditFields';
import { roleNames } from './roleNames';

export const accountAuditFields: AuditFields = {
  users: {
    name: 'common.name',
    login: 'accounts.username',
    email: 'students.email',
    roles: ['accounts.roles', (roles: Role[]) => roleNames(roles)],
    active: 'school.active',
  },
};
