import { useNavigation } from '@react-navigation/native';
import { libraryApi } from '@talaan/core/library/api';
import { useTranslation } from 'react-i18next';

import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import type { Todo } from '../../navigation/area';

export function useLibraryTodos(): Todo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLibrarian = useMay('library.write');
  const count = useRead(libraryApi.overdue, {}, { enabled: isLibrarian }).data?.length;
  if (!isLibrarian || !count) return [];
  return [
    {
      key: 'overdue books',
      title: t('library.overdueBooks'),
      detail: t('library.bookCount', { count }),
      chip: { tone: 'danger', label: t('library.overdue') },
      onPress: () => navigation.navigate('OverdueBooks'),
    },
  ];
}
