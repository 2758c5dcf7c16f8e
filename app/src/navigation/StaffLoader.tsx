import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Unloaded } from '../components/frame/Unloaded';
import { WelcomeFrame } from '../screens/accounts/WelcomeFrame';

const reload = () => reloadAppAsync();

/** The connection dropped, or the page is of a release that the server no longer has. */
function NotDownloaded() {
  const { t } = useTranslation();
  return (
    <WelcomeFrame>
      <EmptyState icon="wifi" tone="warning" title={t('notifications.notDownloaded')}>
        <Button label={t('notifications.reload')} onPress={reload} />
      </EmptyState>
    </WelcomeFrame>
  );
}

/** On the web, staff screens are a download of their own, which students are spared. */
export function StaffLoader() {
  const [content, setContent] = useState<ReactNode>();
  // Not Suspense, which holds its spinner for 300 ms even when the code is at hand.
  useEffect(() => {
    import('./StaffStack').then(
      ({ StaffStack }) => setContent(<StaffStack />),
      () => setContent(<NotDownloaded />),
    );
  }, []);
  return content ?? <Unloaded failure={null} onRetry={reload} />;
}
