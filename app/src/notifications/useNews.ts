import { useLinkBuilder, useNavigation } from '@react-navigation/native';
import { announcementsApi } from '@talaan/core/announcements/api';
import type { Endpoint } from '@talaan/core/api/endpoint';
import { dashboardApi } from '@talaan/core/dashboard/api';
import { feesApi } from '@talaan/core/fees/api';
import { gradesApi } from '@talaan/core/grades/api';
import type { News } from '@talaan/core/notifications/api';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';

import { prefetchYear } from '../api/prefetch';
import { queryKeyOf } from '../api/queries';
import { dotted } from '../hooks/useFormat';
import { useMe, useSession } from '../hooks/useSession';
import { useYear } from '../hooks/useYear';
import { isInView } from '../platform/appState';
import { useServices } from '../services';
import { useSettings } from '../stores/settings';
import { showToast } from '../stores/toast';
import { describeNews } from './describeNews';

const changedBy: Record<Exclude<News['kind'], 'mixed'>, Endpoint> = {
  announcement: announcementsApi.list,
  grades: gradesApi.report,
  payment: feesApi.account,
};

/** Opens a tapped notification's screen, and reloads what a piece of news has changed. */
export function useNews(): void {
  const session = useSession();
  const { push } = useServices();
  const { years } = useMe();
  const { yearId } = useYear();
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();

  const open = useEffectEvent((news: News) => {
    const pastYear = years.find(({ id, active }) => id === news.yearId && !active);
    useSettings.setState({ selectedYearId: pastYear?.id ?? null });
    navigation.dispatch(buildAction(describeNews(news).path));
  });

  const reload = useEffectEvent(async ({ kind }: News) => {
    const { queryClient } = session;
    const changed = [dashboardApi.read, ...(kind === 'mixed' ? Object.values(changedBy) : [changedBy[kind]])];
    const filters = changed.map((endpoint) => ({ queryKey: queryKeyOf(endpoint) }));
    // A first read that is under way could bring the state from before the news, and isn't asked again.
    await Promise.all(filters.map((filter) => queryClient.cancelQueries(filter)));
    await session.unattended(() =>
      Promise.all(filters.map((filter) => queryClient.invalidateQueries(filter))),
    );
    await prefetchYear(session, yearId);
  });

  useEffect(() => push.onOpen((news) => open(news)), [push]);

  useEffect(() => {
    const reloads: ReturnType<typeof setTimeout>[] = [];
    const stop = push.onReceive((news) => {
      reloads.push(setTimeout(() => reload(news), Math.random() * news.spreadMs));
      if (!isInView() || !useSettings.getState().notifications) return;
      const { title, body } = describeNews(news);
      showToast(dotted(title, body), 'info', { label: t('notifications.open'), onPress: () => open(news) });
    });
    return () => {
      stop();
      reloads.forEach(clearTimeout);
    };
  }, [push, session]);
}
