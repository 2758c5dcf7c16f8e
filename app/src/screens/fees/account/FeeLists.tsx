import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { RowAmount } from '../Amounts';
import { feeLists, type FeeItem, type FeeList } from './feeItems';

export function FeeListChoices({ chosen, onChoose }: { chosen: FeeList; onChoose: (list: FeeList) => void }) {
  const { t } = useTranslation();
  const options = feeLists.map((value) => ({ value, label: t(`fees.${value}`) }));
  return <Choices label={t('fees.lists')} options={options} chosen={chosen} onPress={onChoose} />;
}

export function rowOfItem({ title, detail, amount, chip }: FeeItem): ListRowProps {
  return { title, detail, trailing: <RowAmount amount={amount} chip={chip} /> };
}

export function FeeItemList({ items, onOpen }: { items: FeeItem[]; onOpen?: (id: string) => void }) {
  return (
    <ListCard>
      {items.map((item) => (
        <ListRow key={item.id} {...rowOfItem(item)} onPress={onOpen && (() => onOpen(item.id))} />
      ))}
    </ListCard>
  );
}
