import type { AuditAction, AuditEntry } from '@talaan/core/audit/api';
import { recordKinds } from '@talaan/core/audit/kinds';
import { NO_VALUE } from '@talaan/core/common/formats';
import { say } from '@talaan/core/common/phrases';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { dotted, useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { auditFields } from './auditFields';

const tones: Partial<Record<AuditAction, Tone>> = {
  create: 'success',
  update: 'info',
  delete: 'danger',
  void: 'danger',
  unlock: 'warning',
};

export function AuditEntryRow({ entry, names }: { entry: AuditEntry; names: Record<string, string> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, action, oldValues, newValues } = entry;
  const kindName = recordKinds[kind]?.name;

  function plainly(name: string, value: unknown): string {
    const text = String(value);
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (name.endsWith('Id')) return names[text] ?? t('common.deleted');
    if (name.endsWith('At') && text.includes('T')) return format.instant(text);
    return /^\d{4}-\d\d-\d\d$/.test(text) ? format.date(text) : text;
  }

  const lines = Object.entries(auditFields[kind] ?? {}).flatMap(([name, field], position) => {
    const [label, describe = (value: never) => plainly(name, value)] =
      typeof field === 'string' ? [field] : field;
    const sides = [oldValues, newValues].flatMap((values) => (values ? [values[name] ?? null] : []));
    const words = [...new Set(sides.map((value) => (value === null ? NO_VALUE : describe(value as never))))];
    const unchanged = words.length < sides.length;
    if (sides.every((value) => value === null) || (unchanged && position > 1)) return [];
    return `${t(label)}: ${words.join(' → ')}`;
  });
  if (entry.reason) lines.push(`${t('common.reason')}: ${entry.reason}`);

  return (
    <View>
      <ListRow
        title={dotted(kindName && say(kindName, format.language), entry.studentName)}
        detail={dotted(entry.actorName ?? t('accounts.operator'), format.instant(entry.at))}
        trailing={<Chip label={t(`audit.action_${action}`)} tone={tones[action]} />}
      />
      {lines.length > 0 && <Text style={styles.values}>{dotted(...lines)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  values: { marginTop: -spacing.sm, marginBottom: spacing.md, fontSize: 13, lineHeight: 19 },
});
