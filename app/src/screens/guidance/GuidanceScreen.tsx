import { useNavigation } from '@react-navigation/native';
import { guidanceApi } from '@talaan/core/guidance/api';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { Screen } from '../../components/frame/Screen';
import { ListRow } from '../../components/ListRow';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { useSessionRow } from './sessionRow';

export function GuidanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowOf = useSessionRow();
  const read = useRead(guidanceApi.sessions, { yearId: useYear().yearId });
  const isWaiting = read.data?.some(({ status }) => status === 'requested');
  return (
    <Screen
      title={t('guidance.title')}
      subtitle={t('guidance.private')}
      yearPicker
      read={read}
      empty={{ icon: 'comments', title: t('guidance.empty'), hint: t('guidance.emptyHint') }}
      top={isWaiting && <Banner tone="info" message={t('guidance.waiting')} />}
      mainAction={
        isWaiting === false && {
          icon: 'calendar-plus',
          label: t('guidance.request'),
          onPress: () => navigation.navigate('AppointmentRequest'),
        }
      }
    >
      {(sessions) => (
        <ListCard>
          {sessions.map((session) => (
            <ListRow
              key={session.id}
              {...rowOf(session)}
              detail={dotted(session.counselorName, session.notes && t('guidance.hasNotes'))}
              onPress={() => navigation.navigate('GuidanceSession', { id: session.id })}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
