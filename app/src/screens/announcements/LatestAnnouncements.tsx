import { useNavigation } from '@react-navigation/native';
import type { Headline } from '@talaan/core/announcements/api';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { AnnouncementRow } from './AnnouncementRow';

export function LatestAnnouncements({ glance }: { glance: Headline[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = glance.length > 0 && (
    <Button kind="plain" label={t('common.seeAll')} onPress={() => navigation.navigate('Announcements')} />
  );
  return (
    <Section title={t('announcements.title')} action={seeAll}>
      {glance.length === 0 ? (
        <Card>
          <Text tone="neutral">{t('announcements.empty')}</Text>
        </Card>
      ) : (
        <ListCard>
          {glance.map((announcement) => (
            <AnnouncementRow key={announcement.id} announcement={announcement} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
