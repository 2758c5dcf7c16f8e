import { reachOf } from '@talaan/core/accounts/permissions';
import { printingApi } from '@talaan/core/printing/api';
import { useTranslation } from 'react-i18next';

import { DownloadButton } from '../../components/DownloadButton';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

/** Without a section, it is the whole school's. */
export function RosterButton({ sectionId }: { sectionId?: string }) {
  const { t } = useTranslation();
  const { yearId } = useYear();
  const readsAll = reachOf(useMe().roles, 'students.read') === 'school';
  if (!yearId || !(sectionId || readsAll)) return null;
  return (
    <DownloadButton label={t('printing.roster')} endpoint={printingApi.roster} sent={{ yearId, sectionId }} />
  );
}
