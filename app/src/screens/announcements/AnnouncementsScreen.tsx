import { useNavigation } from '@react-navigation/native';
import { announcementsApi } from '@talaan/core/announcements/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Screen } from '../../components/frame/Screen';
import { Pager } from '../../components/Pager';
import { useRead } from '../../hooks/useRead';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { AnnouncementRow } from './AnnouncementRow';

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayPost = useMay('announcements.post');
  const { yearId } = useYear();
  const [turned, setTurned] = useState({ yearId, page: 1 });
  const page = turned.yearId === yearId ? turned.page : 1;
  const read = useRead(announcementsApi.list, { yearId, page });
  const pager = (
    <Pager page={page} hasMore={!!read.data?.hasMore} onTurn={(next) => setTurned({ yearId, page: next })} />
  );

  return (
    <Screen
      title={t('announcements.title')}
      yearPicker
      read={read}
      page={page}
      empty={{
        icon: 'bullhorn',
        title: t('announcements.empty'),
        when: ({ announcements }) => page === 1 && announcements.length === 0,
      }}
      mainAction={
        mayPost && {
          icon: 'plus',
          label: t('announcements.new'),
          onPress: () => navigation.navigate('AnnouncementForm', {}),
        }
      }
      top={!read.data && read.failure && pager}
    >
      {({ announcements }) => (
        <>
          <ListCard>
            {announcements.map((announcement) => (
              <AnnouncementRow key={announcement.id} announcement={announcement} />
            ))}
          </ListCard>
          {pager}
        </>
      )}
    </Screen>
  );
}
