import type { Role } from '@talaan/core/accounts/permissions';
import { t } from 'i18next';

export function roleNames(roles: readonly Role[]): string {
  return roles.map((role) => t(`accounts.role_${role}`)).join(', ');
}
