import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { IconButton } from '../components/IconButton';
import { useInputStyles } from '../components/Input';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:MM */
  value: string | null;
  shown: string;
  onChange: (value: string | null) => void;
  invalid?: boolean;
  readOnly?: boolean;
  onSubmit?: () => void;
  inputRef?: Ref<HTMLInputElement>;
}

export function DateTimeInput({
  mode,
  label,
  value,
  shown,
  onChange,
  invalid,
  readOnly,
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const input = useInputStyles();
  const [draft, setDraft] = useState<Date | null>(null);

  const close = () => setDraft(null);
  function choose(picked: Date) {
    close();
    onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  function open() {
    const start = value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : new Date();
    if (Platform.OS === 'ios') return setDraft(start);
    // As a component, Android's picker jumps back to its first value whenever the form redraws.
    DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, picked) => choose(picked) });
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${label}, ${value ? shown : t('common.choose')}`}
        disabled={readOnly}
        onPress={open}
        style={[input.box, styles.box, invalid && input.invalid]}
      >
        <Text tone={value ? undefined : 'neutral'}>{value ? shown : t('common.choose')}</Text>
      </Touchable>
      {!!value && !readOnly && (
        <IconButton icon="times" label={t('common.clear')} onPress={() => onChange(null)} />
      )}

      {draft && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  box: { flex: 1, justifyContent: 'center' },
});
