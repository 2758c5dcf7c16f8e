import { hasEveryWord } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import type { Option } from './Choices';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Input } from './Input';
import { ListRow } from './ListRow';
import { Text } from './Text';

const MOST_SHOWN = 100;

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A long list of choices, narrowed by typing. Enter takes the only one left. */
export function OptionFinder<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = options.filter((option) => hasEveryWord(option.label, search));

  function choose(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={<Button kind="plain" label={t('common.cancel')} onPress={onClose} />}
    >
      <Input
        role="searchbox"
        aria-label={t('common.typeToFind')}
        placeholder={t('common.typeToFind')}
        autoFocus
        autoCorrect={false}
        blurOnSubmit={false}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => found.length === 1 && choose(found[0]!)}
      />
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.list}>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            plain={option.value !== value}
            trailing={option.value === value && <Icon name="check" tone="accent" />}
            onPress={() => choose(option)}
          />
        ))}
        {found.length === 0 && <Text tone="neutral">{t('common.noMatch')}</Text>}
        {found.length > MOST_SHOWN && <Text tone="neutral">{t('common.typeForMore')}</Text>}
      </ScrollView>
    </Dialog>
  );
}

// A fixed height keeps the dialog from jumping as the list narrows. Its half row shows that there is more.
const styles = StyleSheet.create({ list: { height: 286 } });
