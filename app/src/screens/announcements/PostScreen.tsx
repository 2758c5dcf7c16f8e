import { useNavigation } from '@react-navigation/native';
import { announcementsApi } from '@talaan/core/announcements/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen } from '../../components/frame/Screen';
import { Row } from '../../components/Row';
import { useRead } from '../../hooks/useRead';
import { AnnouncementCard } from './AnnouncementCard';

/** An announcement as staff see it. */
export function PostScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useRead(announcementsApi.one, { id });
  const edit = read.data?.mayEdit && (
    <Row align="end">
      <Button
        kind="soft"
        icon="pen"
        label={t('common.edit')}
        onPress={() => navigation.navigate('AnnouncementForm', { id })}
      />
    </Row>
  );
  return (
    <Screen title={t('announcements.one')} read={read} top={edit}>
      {(announcement) => <AnnouncementCard {...announcement} />}
    </Screen>
  );
}
