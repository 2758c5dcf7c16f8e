import { reachOf } from '@talaan/core/accounts/permissions';
import { printingApi } from '@talaan/core/printing/api';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import { useCoveredSections } from '../../hooks/useCoveredSections';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { useDownload } from '../../platform/useDownload';

/** Saves a section's roster, or with no section the whole school's, if the user may read it. */
export function useRosterActions(): (sectionId?: string) => Action[] {
  const { t } = useTranslation();
  const { year, yearId } = useYear();
  const download = useDownload();
  const readsAll = reachOf(useMe().roles, 'students.read') === 'school';
  const covered = useCoveredSections('students.read');
  return (sectionId) => {
    const isOwnNow = year?.active && covered.some(({ id }) => id === sectionId);
    if (!yearId || !(readsAll || isOwnNow)) return [];
    const onPress = () => download(printingApi.roster, { yearId, sectionId });
    return [{ icon: 'file-excel', label: t('printing.roster'), onPress }];
  };
}
