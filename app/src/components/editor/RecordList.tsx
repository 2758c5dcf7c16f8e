import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Card, ListCard } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { Section } from '../Section';
import { Text } from '../Text';

interface Props<Item> {
  title: string;
  records: Item[];
  rowOf: (record: Item) => ListRowProps;
  emptyText: string;
  /** Opens a record's form, or with no id an empty one. Left out where the user may only read. */
  onEdit?: (id?: string) => void;
}

export function RecordList<Item extends { id: string }>({
  title,
  records,
  rowOf,
  emptyText,
  onEdit,
}: Props<Item>) {
  const { t } = useTranslation();
  const add = onEdit && (
    <Button
      kind="plain"
      icon="plus"
      label={t('common.add')}
      spokenLabel={`${t('common.add')}: ${title}`}
      onPress={() => onEdit()}
    />
  );
  return (
    <Section title={title} action={add}>
      {records.length === 0 ? (
        <Card>
          <Text tone="neutral">{emptyText}</Text>
        </Card>
      ) : (
        <ListCard>
          {records.map((record) => (
            <ListRow key={record.id} onPress={onEdit && (() => onEdit(record.id))} {...rowOf(record)} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
