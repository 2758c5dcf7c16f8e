import { useNavigation } from '@react-navigation/native';
import { NO_VALUE } from '@talaan/core/common/formats';
import type { Dashboard } from '@talaan/core/dashboard/api';
import { formatFinal } from '@talaan/core/grades/rules';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../components/Tile';

export function GradesTile({ glance }: { glance: Dashboard['grades'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gpa, complete, quarterAverages, quarterCount } = glance;
  const done = quarterAverages.filter((average) => average !== null).length;
  return (
    <Tile
      icon="graduation-cap"
      tone="accent"
      title={t(complete || gpa === null ? 'grades.gpa' : 'grades.gpaSoFar')}
      value={gpa === null ? NO_VALUE : formatFinal(gpa, glance)}
      caption={
        gpa === null
          ? t('grades.noneYet')
          : t(quarterCount === 4 ? 'grades.quartersIn' : 'grades.termsIn', { done })
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Grades' })}
    />
  );
}
