import { explain } from '@talaan/core/api/errors';
import { statuses, type RollCall } from '@talaan/core/attendance/api';
import { noMark } from '@talaan/core/attendance/marks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { hasMouse } from '../../../platform/page';
import { letterOf, statusLooks } from '../looks';
import { createRollKeys } from './rollKeys';
import { RollLine } from './RollLine';
import type { RollDraft } from './useRollDraft';

export function RollSheet({ roll, draft }: { roll: RollCall; draft: RollDraft }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [keys] = useState(createRollKeys);
  const { mayMark, ahead, noClassReason: reason } = roll;
  const { lines, change } = draft;

  return (
    <>
      {!!reason && <Banner tone="info" message={t('attendance.notCounted', { reason })} />}
      {ahead && mayMark && <Banner tone="info" message={explain('onlyExcusedAhead', language)} />}
      <Row>
        {statuses.map((status) => (
          <Chip
            key={status}
            tone={statusLooks[status].tone}
            label={t(`attendance.${status}Total`, {
              total: lines.filter(({ mark }) => mark.status === status).length,
            })}
          />
        ))}
      </Row>
      {hasMouse && mayMark && !ahead && (
        <Text variant="caption">
          {t('attendance.keyboardHelp', { letters: statuses.map(letterOf).join(' / ') })}
        </Text>
      )}
      <ListCard>
        {lines.map(({ mark, was, ...line }, index) => (
          <RollLine
            key={line.row.studentId}
            {...line}
            index={index}
            startTime={roll.startTime}
            status={mark.status}
            ahead={ahead}
            readOnly={!mayMark || draft.saving}
            keys={keys}
            onChange={change}
          />
        ))}
      </ListCard>
      {mayMark && roll.rows.some(({ status }) => status) && (
        <Row align="end">
          <Button
            kind="plain"
            icon="eraser"
            label={t('attendance.clearMarks')}
            disabled={draft.saving}
            onPress={() => roll.rows.forEach((row) => change(row, noMark))}
          />
        </Row>
      )}
    </>
  );
}
