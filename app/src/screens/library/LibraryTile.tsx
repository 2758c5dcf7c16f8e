import { useNavigation } from '@react-navigation/native';
import type { Dashboard } from '@talaan/core/dashboard/api';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../components/Tile';

export function LibraryTile({ glance: { onLoan, overdue } }: { glance: Dashboard['library'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tile
      icon="book"
      tone={overdue > 0 ? 'danger' : 'warning'}
      title={t('library.title')}
      value={t('library.overdueCount', { overdue })}
      caption={onLoan > 0 ? t('library.loanCount', { count: onLoan }) : t('library.noneYet')}
      onPress={() => navigation.navigate('Library')}
    />
  );
}
