import { reachOf, type Permission } from '@talaan/core/accounts/permissions';
import { sectionsApi, type Placement } from '@talaan/core/school/api';

import { useRead } from './useRead';
import { useMe } from './useSession';
import { useYear } from './useYear';

/** The chosen year's sections in which the user has this permission, so that no button leads to a refusal. */
export function useCoveredSections(permission: Permission) {
  const me = useMe();
  const reach = reachOf(me.roles, permission);
  const sections = useRead(sectionsApi.list, { yearId: useYear().yearId }).data ?? [];
  return sections.filter(
    ({ own, adviserId }) =>
      reach === 'school' || (reach === 'sections' && own) || (reach === 'advised' && adviserId === me.id),
  );
}

export function useCoveredSection(permission: Permission, placement: Placement | null | undefined) {
  return useCoveredSections(permission).find(
    ({ gradeLevel, name }) => gradeLevel === placement?.gradeLevel && name === placement.sectionName,
  );
}
