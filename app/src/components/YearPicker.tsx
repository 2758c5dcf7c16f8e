import { useTranslation } from 'react-i18next';

import { useMe } from '../hooks/useSession';
import { chooseYear, useYear } from '../hooks/useYear';
import { Select } from './Select';

export function YearPicker({ tone = 'onFill' }: { tone?: 'accent' | 'onFill' }) {
  const { t } = useTranslation();
  const { years } = useMe();
  const { yearId } = useYear();
  if (!yearId) return null;

  return (
    <Select
      pill={tone}
      label={t('common.schoolYear')}
      options={years.map(({ id, label }) => ({ value: id, label }))}
      value={yearId}
      onChange={(chosen) => chooseYear(years.find(({ id }) => id === chosen)!)}
    />
  );
}
