import { useNavigation } from '@react-navigation/native';
import { attendanceApi, type RollCall } from '@talaan/core/attendance/api';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DayPicker } from '../../../components/calendar/DayPicker';
import { Screen } from '../../../components/frame/Screen';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { replaceWith } from '../../../navigation/routes';
import type { AttendanceRoutes } from '../area';
import { dateInAddress } from '../dateInAddress';
import { RollSheet } from './RollSheet';
import { useRollDraft, type RollDraft } from './useRollDraft';

function RollActions({ roll, draft }: { roll: RollCall; draft: RollDraft }) {
  const { t } = useTranslation();
  const hasRest = !roll.ahead && draft.lines.some(({ mark }) => !mark.status);
  const disputed = draft.lines.filter((line) => line.disputed).map(({ row }) => listName(row));
  const count = draft.unsavedCount;
  return (
    <>
      {disputed.length > 0 && (
        <Banner tone="warning" message={t('attendance.disputed')}>
          <Text variant="small" tone="warning" numberOfLines={2}>
            {dotted(...disputed)}
          </Text>
        </Banner>
      )}
      <Row align="end">
        {hasRest && (
          <Button
            label={t('attendance.restPresent')}

            disabled={draft.saving}
            onPress={draft.markRestPresent}
          />
        )}
        <Button
          kind={hasRest ? 'soft' : 'main'}
          label={count && !hasRest ? t('attendance.saveStudents', { count }) : t('common.save')}

          disabled={count === 0}
          onPress={() => draft.save(roll)}
        />
      </Row>
    </>
  );
}

export function RollCallScreen({ sectionId, date: asked }: AttendanceRoutes['RollCall']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  // Kept from then on, so that marks left open overnight don't move to the next day.
  const [date] = useState(() => dateInAddress(asked) ?? format.today());
  const read = useRead(attendanceApi.rollCall, { sectionId, date });
  const roll = read.data;
  const draft = useRollDraft(roll);

  return (
    <Screen
      title={t('attendance.rollCall')}
      subtitle={roll && format.placement(roll)}
      headerAction={
        <DayPicker
          date={date}
          onChange={(other) => navigation.dispatch(replaceWith('RollCall', { sectionId, date: other }))}
        />
      }
      read={read}
      empty={{
        when: ({ rows }) => rows.length === 0,
        icon: 'user-graduate',
        title: t('attendance.nobodyThatDay'),
      }}
      footer={roll?.mayMark && roll.rows.length > 0 && <RollActions roll={roll} draft={draft} />}
    >
      {(loaded) => <RollSheet roll={loaded} draft={draft} />}
    </Screen>
  );
}
