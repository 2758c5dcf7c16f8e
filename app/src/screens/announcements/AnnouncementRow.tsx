import { useNavigation } from '@react-navigation/native';
import type { Announcement, Headline } from '@talaan/core/announcements/api';
import { daysBetween } from '@talaan/core/common/calendar';
import { wallClock } from '@talaan/core/common/dates';
import { formatTime } from '@talaan/core/common/formats';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { dotted, useFormat } from '../../hooks/useFormat';
import { useMe, useSession } from '../../hooks/useSession';
import { radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';

function usePostedWhen(publishedAt: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, time } = wallClock(new Date(publishedAt), useMe().school.timeZone);
  const daysAgo = daysBetween(date, format.today());
  if (daysAgo === 0) return t('announcements.today', { time: formatTime(time) });
  return daysAgo === 1 ? t('announcements.yesterday') : format.day(date);
}

export function AnnouncementRow({ announcement }: { announcement: Headline & Partial<Announcement> }) {
  const { id, title, authorName, gradeLevel, publishedAt, readCount } = announcement;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const { isStudent, readMarks } = useSession();
  const unread = useStore(readMarks, (marks) => announcement.unread && !marks[id]);
  const dot = <View accessible role="img" aria-label={t('announcements.unread')} style={styles.dot} />;
  const readBy = <Chip icon="eye" label={t('announcements.readBy', { number: readCount })} />;

  return (
    <ListRow
      title={title}
      plain={isStudent && !unread}
      detail={dotted(authorName, gradeLevel && format.level(gradeLevel), usePostedWhen(publishedAt))}
      trailing={isStudent ? unread && dot : readBy}
      onPress={() => navigation.navigate(isStudent ? 'Announcement' : 'Post', { id })}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: theme.accent.text },
}));
