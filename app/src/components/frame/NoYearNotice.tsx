import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMay, useMe } from '../../hooks/useSession';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Tells a new school's staff why there is nothing to work on yet, and who can change that. */
export function NoYearNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { years, student } = useMe();
  const mayAdd = useMay('school.write');
  if (years.length > 0 || student) return null;

  const add = (
    <Button kind="plain" label={t('common.add')} onPress={() => navigation.navigate('YearForm', {})} />
  );
  return (
    <Banner
      tone="info"
      message={t(mayAdd ? 'school.addYearFirst' : 'school.askForYear')}
      trailing={mayAdd && add}
    />
  );
}
