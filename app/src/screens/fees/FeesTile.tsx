import { useNavigation } from '@react-navigation/native';
import { NO_VALUE } from '@talaan/core/common/formats';
import type { FeesGlance } from '@talaan/core/fees/api';
import { formatPesos } from '@talaan/core/fees/words';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../components/Tile';
import { useFormat } from '../../hooks/useFormat';
import { OtherYears } from './account/OtherYears';

function useOpenFees() {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Fees' });
}

export function FeesTile({ glance: { balance, invoiced, overdue, nextDue } }: { glance: FeesGlance }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isEmpty = invoiced === 0 && balance === 0;

  function caption() {
    if (overdue > 0) return t('fees.overdueBy', { amount: formatPesos(overdue) });
    if (nextDue) return t('fees.nextDue', { date: format.day(nextDue.dueDate) });
    return t(isEmpty ? 'fees.noneYet' : 'fees.nothingToPay');
  }
  return (
    <Tile
      icon="wallet"
      tone={overdue > 0 ? 'danger' : 'info'}
      title={t(balance < 0 ? 'fees.credit' : 'fees.balance')}
      value={isEmpty ? NO_VALUE : formatPesos(Math.abs(balance))}
      caption={caption()}
      onPress={useOpenFees()}
    />
  );
}

export function FeesOfOtherYears({ glance }: { glance: FeesGlance }) {
  return <OtherYears glance={glance} onView={useOpenFees()} />;
}
