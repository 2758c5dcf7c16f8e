import { ListCard } from '../Card';
import { Screen, type ScreenProps } from '../frame/Screen';
import { ListRow, type ListRowProps } from '../ListRow';

interface Props<Item> extends Omit<ScreenProps<Item[]>, 'children' | 'mainAction'> {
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
  return (
    <Screen {...screen} mainAction={onEdit && { icon: 'plus', label: addLabel, onPress: () => onEdit() }}>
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
