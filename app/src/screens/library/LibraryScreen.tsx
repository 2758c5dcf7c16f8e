import { libraryApi } from '@talaan/core/library/api';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { useRead } from '../../hooks/useRead';
import { useOwnPlacement, useYear } from '../../hooks/useYear';
import { LoanLists } from './LoanLists';

export function LibraryScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('library.title')}
      subtitle={useOwnPlacement()}
      yearPicker
      read={useRead(libraryApi.loans, { yearId: useYear().yearId })}
      empty={{ icon: 'book', title: t('library.empty'), hint: t('library.emptyHint') }}
    >
      {(loans) => <LoanLists loans={loans} />}
    </Screen>
  );
}
