import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useUnsentCount } from './scanStore';

/** For the screens that a guard lands on with scans still waiting. */
export function UnsentScansNotice() {
  const { t } = useTranslation();
  const count = useUnsentCount();
  if (count === 0) return null;
  return (
    <Banner tone="danger" message={`${t('attendance.unsent', { count })}. ${t('attendance.unsentHint')}`} />
  );
}
