import { auditApi } from '@talaan/core/audit/api';
import { recordKinds } from '@talaan/core/audit/kinds';
import { say } from '@talaan/core/common/phrases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Screen } from '../../components/frame/Screen';
import { Pager } from '../../components/Pager';
import { Row } from '../../components/Row';
import { Select } from '../../components/Select';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { AuditEntryRow } from './AuditEntryRow';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [{ kind, pageStarts }, setView] = useState({ kind: '', pageStarts: [] as number[] });
  const log = useRead(auditApi.list, { kind: kind || undefined, before: pageStarts.at(-1) });
  const kinds = Object.entries(recordKinds)
    .map(([value, { name }]) => ({ value, label: say(name, language) }))
    .sort((one, other) => one.label.localeCompare(other.label));

  const filter = (
    <Row>
      <Select
        pill="accent"
        label={t('audit.kind')}
        options={[{ value: '', label: t('audit.allKinds') }, ...kinds]}
        value={kind}
        onChange={(chosen) => setView({ kind: chosen, pageStarts: [] })}
      />
    </Row>
  );
  return (
    <Screen
      title={t('audit.title')}
      subtitle={t('audit.caption')}
      read={log}
      top={filter}
      page={pageStarts.length}
      empty={{ when: ({ entries }) => entries.length === 0, icon: 'history', title: t('audit.empty') }}
    >
      {({ entries, names, next }) => (
        <>
          <ListCard>
            {entries.map((entry) => (
              <AuditEntryRow key={entry.seq} entry={entry} names={names} />
            ))}
          </ListCard>
          <Pager
            page={pageStarts.length + 1}
            hasMore={next !== null}
            onTurn={(page) => setView({ kind, pageStarts: pageStarts.concat(next ?? []).slice(0, page - 1) })}
          />
        </>
      )}
    </Screen>
  );
}
