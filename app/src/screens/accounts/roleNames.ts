import type { Role } from '@talaan/core/accounts/permissions';
import { roleNamesIn } from '@talaan/core/accounts/roleNames';

import { useSettings } from '../../stores/settings';

export const roleNames = (roles: readonly Role[]) => roleNamesIn(useSettings.getState().language, roles);
