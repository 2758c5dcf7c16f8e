import { creditMovesApi } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../../components/editor/RecordScreen';
import { Facts } from '../../../components/Facts';
import { SelectField } from '../../../components/form/pickedFields';
import { NumberField } from '../../../components/form/typedFields';
import { mapRead } from '../../../hooks/useRead';
import { useMe } from '../../../hooks/useSession';
import { useFeeAccount, type FeeFormParams } from '../useFeeAccount';

export function CreditMoveFormScreen({ studentId, yearId, id }: FeeFormParams) {
  const { t } = useTranslation();
  const { years } = useMe();
  const account = useFeeAccount({ studentId, yearId });
  const moves = mapRead(account, ({ creditMoves }) => creditMoves.map((move) => ({ ...move, studentId })));
  const { fromYearId = yearId } = moves.data?.find((move) => move.id === id) ?? {};
  const from = years.find((year) => year.id === fromYearId);
  const others = years.filter((year) => year !== from);
  const { balance = 0, otherYears = [] } = account.data ?? {};
  const toYearId =
    otherYears.find((year) => year.balance > 0)?.yearId ?? others.find(({ active }) => active)?.id;

  return (
    <RecordScreen
      api={creditMovesApi}
      title={t('fees.moveCredit')}
      id={id}
      records={moves}
      blank={{ studentId, fromYearId, toYearId, amount: balance < 0 ? -balance : undefined }}
      blankNeedsRecords
    >
      <Facts facts={[[t('fees.fromYear'), from?.label ?? t('fees.openingBalance')]]} />
      <SelectField
        name="toYearId"
        label={t('fees.toYear')}
        options={others.map((year) => ({ value: year.id, label: year.label }))}
      />
      <NumberField name="amount" label={t('fees.amount')} hint={t('fees.moveHint')} />
    </RecordScreen>
  );
}
