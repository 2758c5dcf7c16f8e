import { useTranslation } from 'react-i18next';

import { useMe } from '../hooks/useSession';
import { useYear } from '../hooks/useYear';
import { useSettings } from '../stores/settings';
import { Select } from './Select';

export function YearPicker({ tone = 'onFill' }: { tone?: 'accent' | 'onFill' }) {
  const { t } = useTranslation();
  const { years } = useMe();
  const { yearId } = useYear();
  if (!yearId) return null;

  const isActive = (id: string) => years.some((year) => year.id === id && year.active);
  return (
    <Select
      pill={tone}
      label={t('common.schoolYear')}
      options={years.map(({ id, label }) => ({ value: id, label }))}
      value={yearId}
      onChange={(id) => useSettings.setState({ selectedYearId: isActive(id) ? null : id })}
    />
  );
}
