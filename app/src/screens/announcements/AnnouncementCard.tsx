import type { Announcement } from '@talaan/core/announcements/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Initials } from '../../components/Initials';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function AnnouncementCard({
  title,
  body,
  gradeLevel,
  authorName,
  publishedAt,
  readCount,
}: Announcement) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card role="article">
      <Row>
        <Chip
          icon="bullhorn"
          tone="accent"
          label={gradeLevel ? format.level(gradeLevel) : t('announcements.wholeSchool')}
        />
        {readCount !== undefined && (
          <Chip icon="eye" label={t('announcements.readBy', { number: readCount })} />
        )}
      </Row>
      <View>
        <Text variant="title" role="heading" aria-level={2} selectable>
          {title}
        </Text>
        <ListRow
          leading={<Initials name={authorName} />}
          title={authorName}
          detail={format.instant(publishedAt)}
        />
      </View>
      <Text selectable style={styles.body}>
        {body}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { fontSize: 16, lineHeight: 25 } });
