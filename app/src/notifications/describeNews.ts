import type { News } from '@talaan/core/notifications/api';
import { t } from 'i18next';

const paths = { grades: '/grades', payment: '/fees', mixed: '/' };

/** A notification's words, and the address of the screen that it opens. */
export function describeNews({ kind, count, announcementId, title }: News) {
  if (kind !== 'announcement')
    return {
      title: t(`notifications.title_${kind}`),
      body: t(`notifications.body_${kind}`),
      path: paths[kind],
    };

  const body = title ?? '';
  return count === 1
    ? { title: t('announcements.new'), body, path: `/announcements/${announcementId}` }
    : { title: t('notifications.announcements', { number: count }), body, path: '/announcements' };
}
