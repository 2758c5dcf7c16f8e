import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/frame/Screen';
import { mapRead } from '../../hooks/useRead';
import { StatementButton } from '../printing/StatementButton';
import { BalanceCard } from './account/BalanceCard';
import { useFeeItems, type FeeList } from './account/feeItems';
import { FeeItemList, FeeListChoices } from './account/FeeLists';
import { OtherYears } from './account/OtherYears';
import { useFeeAccount } from './useFeeAccount';

export function FeesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemsOf = useFeeItems();
  const read = mapRead(useFeeAccount(), (account) => ({ account, items: itemsOf(account) }));
  const [list, setList] = useState<FeeList>('invoices');

  return (
    <Screen
      title={t('fees.title')}
      subtitle={t('fees.payAtCashier')}
      yearPicker
      read={read}
      top={read.data && <OtherYears glance={read.data.account} />}
      empty={{
        when: ({ items }) => Object.values(items).flat().length === 0,
        icon: 'wallet',
        title: t('fees.empty'),
        hint: t('fees.emptyHint'),
      }}
    >
      {({ account, items }) => (
        <>
          <BalanceCard account={account} />
          <FeeListChoices chosen={list} onChoose={setList} />
          {items[list].length > 0 ? (
            <FeeItemList items={items[list]} onOpen={(id) => navigation.navigate('FeeDetail', { id })} />
          ) : (
            <EmptyState icon="receipt" title={t(`fees.none_${list}`)} />
          )}
          <StatementButton />
        </>
      )}
    </Screen>
  );
}
