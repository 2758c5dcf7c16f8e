import { useNavigation } from '@react-navigation/native';
import { guidanceApi } from '@talaan/core/guidance/api';
import { agendaGroup, agendaGroups, concerns } from '@talaan/core/guidance/rules';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '../../components/Checkbox';
import { RecordList } from '../../components/editor/RecordList';
import { Screen } from '../../components/frame/Screen';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useSessionRow } from './sessionRow';

export function AgendaScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const me = useMe();
  const rowOf = useSessionRow();
  const [showsAll, setShowsAll] = useState(false);
  const read = useRead(guidanceApi.agenda, {});
  const all = read.data ?? [];
  const mine = all.filter((session) => concerns(session, me.id));
  const groups = agendaGroups
    .map((group) => ({
      group,
      sessions: (showsAll ? all : mine).filter((session) => agendaGroup(session, format.today()) === group),
    }))
    .filter(({ group, sessions }) => group !== 'unclosed' || sessions.length > 0);

  return (
    <Screen title={t('guidance.agenda')} subtitle={format.date(format.today())} read={read}>
      {mine.length < all.length && (
        <Checkbox label={t('guidance.showAll')} checked={showsAll} onChange={setShowsAll} />
      )}
      {groups.map(({ group, sessions }) => (
        <RecordList
          key={group}
          title={t(`guidance.group_${group}`)}
          records={sessions}
          emptyText={t('guidance.noneHere')}
          rowOf={({ student, ...session }) => ({
            title: listName(student),
            body: rowOf(session).title,
            detail: dotted(
              student.placement && format.placement(student.placement),
              showsAll && session.counselorName,
            ),
            onPress: () => navigation.navigate('SessionForm', { studentId: student.id, id: session.id }),
          })}
        />
      ))}
    </Screen>
  );
}
