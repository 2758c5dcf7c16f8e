import { useNavigation } from '@react-navigation/native';
import { announcementsApi } from '@talaan/core/announcements/api';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/frame/Screen';
import { useRead } from '../../hooks/useRead';
import { AnnouncementCard } from './AnnouncementCard';

/** An announcement as staff see it. */
export function PostScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useRead(announcementsApi.one, { id });
  const edit = read.data?.mayEdit && {
    icon: 'pen',
    label: t('common.edit'),
    onPress: () => navigation.navigate('AnnouncementForm', { id }),
  };
  return (
    <Screen title={t('announcements.one')} read={read} mainAction={edit}>
      {(announcement) => <AnnouncementCard {...announcement} />}
    </Screen>
  );
}
