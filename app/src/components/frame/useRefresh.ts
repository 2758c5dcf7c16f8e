import { t } from 'i18next';
import { useState } from 'react';

import { isOffline } from '../../api/api';
import { useSessionStore } from '../../stores/session';
import { showToast } from '../../stores/toast';

/** Reloads all that is on screen: only the focused screen's reads are active. */
export function useRefresh() {
  const queryClient = useSessionStore(({ session }) => session?.queryClient);
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient?.refetchQueries({ type: 'active' }, { throwOnError: true }).catch((failure) => {
      if (isOffline(failure)) showToast(t('common.offlineRefresh'), 'warning');
    });
    setRefreshing(false);
  }
  return { refreshing, refresh };
}
