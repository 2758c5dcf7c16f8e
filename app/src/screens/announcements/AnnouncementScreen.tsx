import { announcementsApi, type Announcement } from '@talaan/core/announcements/api';
import type { ReplyOf } from '@talaan/core/api/endpoint';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal, type Answer } from '../../api/api';
import { queryKeyOf } from '../../api/queries';
import { Screen } from '../../components/frame/Screen';
import { useRead, type Read } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { markRead } from '../../stores/readMarks';
import { AnnouncementCard } from './AnnouncementCard';

/** Until the server answers, the copy in any fetched page of the list stands in. */
function useAnnouncement(id: string): Read<Announcement> {
  const read = useRead(announcementsApi.one, { id });
  const { queryClient } = useSession();
  if (read.data || isRefusal(read.failure)) return read;

  for (const { state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeyOf(announcementsApi.list) })) {
    const page = state.data as Answer<ReplyOf<typeof announcementsApi.list>> | undefined;
    const data = page?.reply.announcements.find((one) => one.id === id);
    if (data) return { ...read, data, updatedAt: state.dataUpdatedAt };
  }
  return read;
}

export function AnnouncementScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const { readMarks } = useSession();
  const read = useAnnouncement(id);
  const unread = read.data?.unread;

  useEffect(() => {
    if (unread) markRead(readMarks, id);
  }, [readMarks, id, unread]);

  return (
    <Screen title={t('announcements.one')} read={read}>
      {(announcement) => <AnnouncementCard {...announcement} />}
    </Screen>
  );
}
