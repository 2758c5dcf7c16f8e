import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { areas } from '../../navigation/areas';

const SHOWN_AT_FIRST = 6;

export function TodoList() {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  // The list of areas never changes, so their hooks always run in the same order.
  const todos = areas
    .flatMap((area) => area.useTodos?.() ?? [])
    .sort((one, other) => Number(!one.dueToday) - Number(!other.dueToday));
  if (todos.length === 0) return null;

  const shown = expanded ? todos : todos.slice(0, SHOWN_AT_FIRST);
  const seeAll = shown.length < todos.length && (
    <Button kind="plain" label={t('common.seeAll')} onPress={() => setExpanded(true)} />
  );
  return (
    <Section title={t('home.todo')} action={seeAll}>
      <ListCard>
        {shown.map(({ key, title, detail, chip, onPress }) => (
          <ListRow
            key={key}
            title={title}
            detail={detail}
            trailing={chip && <Chip {...chip} />}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </Section>
  );
}
