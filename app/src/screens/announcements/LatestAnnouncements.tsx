import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function LatestAnnouncements() {
  const { t } = useTranslation();
  return (
    <Section title={t('announcements.title')}>
      <Card>
        <Text tone="neutral">{t('announcements.empty')}</Text>
      </Card>
    </Section>
  );
}
