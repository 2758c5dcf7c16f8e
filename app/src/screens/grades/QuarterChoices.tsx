import { quarterName, quartersOf } from '@talaan/core/grades/rules';
import type { GradingScheme } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';

interface Props {
  scheme: GradingScheme;
  quarters?: number[];
  chosen: number;
  onPress: (quarter: number) => void;
}

export function QuarterChoices({ scheme, quarters = quartersOf(scheme), chosen, onPress }: Props) {
  const { t } = useTranslation();
  const options = quarters.map((value) => ({ value, label: quarterName(value, scheme) }));
  return <Choices label={t('grades.quarter')} options={options} chosen={chosen} onPress={onPress} />;
}
