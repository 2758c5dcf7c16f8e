import { Button } from '../Button';
import { ListCard } from '../Card';
import { Screen, type ScreenProps } from '../frame/Screen';
import { ListRow, type ListRowProps } from '../ListRow';
import { Row } from '../Row';

interface Props<Item> extends Omit<ScreenProps<Item[]>, 'children' | 'top'> {
  addLabel: string;
  rowOf: (record: Item) => ListRowProps;
  /** Opens a record's form, or with no id an empty one. Left out where the user may only read. */
  onEdit?: (id?: string) => void;
}

/** A list of the school's own records, which belong to no student. */
export function RecordListScreen<Item extends { id: string }>({
  addLabel,
  rowOf,
  onEdit,
  ...screen
}: Props<Item>) {
  const add = onEdit && (
    <Row align="end">
      <Button icon="plus" label={addLabel} onPress={() => onEdit()} />
    </Row>
  );
  return (
    <Screen {...screen} top={add}>
      {(records) => (
        <ListCard>
          {records.map((record) => (
            <ListRow key={record.id} onPress={onEdit && (() => onEdit(record.id))} {...rowOf(record)} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
